import type { ViewStyle } from 'react-native';

export const GRID_FIELDS = ['hazard', 'risk', 'probability', 'consequence', 'controls'] as const;
export type GridField = (typeof GRID_FIELDS)[number];

export const gridColumns: Record<GridField | 'level', { title: string; style: ViewStyle }> = {
  hazard: { title: 'Peligro', style: { flex: 3 } },
  risk: { title: 'Riesgo', style: { flex: 3 } },
  probability: { title: 'Probabilidad', style: { width: 108 } },
  consequence: { title: 'Consecuencia', style: { width: 148 } },
  level: { title: 'Nivel', style: { width: 132 } },
  controls: { title: 'Controles', style: { flex: 4 } },
};

/** How an open cell reaches the rest of the grid. */
export interface GridControl {
  open: (id: string, field: GridField) => void;
  close: () => void;
  /** Opens the cell that lies so many rows down and cells to the right. Past the end it adds a row. */
  step: (down: number, right: number) => void;
  save: (id: string, field: GridField, value: string | number) => void;
  paste: (id: string, text: string) => void;
}
