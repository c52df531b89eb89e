import { counted, readPastedRisks, type IperRow, type Scale } from '@treile/domain';
import Papa from 'papaparse';
import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import { blankRisk, type MatrixEditor } from '@/hooks/iperEditor';
import { toast } from '@/services/toast';
import { GRID_FIELDS, type GridControl, type GridField } from './grid';

const isUntouched = ({ hazard, risk, controls, value }: IperRow): boolean => !hazard && !risk && !controls && !value;

/** `shown` is the rows that the filters leave. */
export function useGridControl(editor: MatrixEditor, shown: IperRow[], scale: Scale): GridControl {
  const { store } = editor;
  const step = useLatestCallback((down: number, right: number) => {
    const { cell } = store.getState();
    if (!cell) return;
    const width = GRID_FIELDS.length;
    const place =
      (shown.findIndex(({ id }) => id === cell.id) + down) * width +
      GRID_FIELDS.indexOf(cell.field as GridField) +
      right;
    const row = shown[Math.floor(place / width)];
    const last = shown.at(-1);
    if (row) store.setState({ cell: { id: row.id, field: GRID_FIELDS[place % width] ?? 'hazard' } });
    else if (place < 0 || !last || isUntouched(last)) store.setState({ cell: null });
    else
      editor
        .insert([blankRisk(last)], last.id)
        .then(([id = '']) => store.setState({ cell: { id, field: 'hazard' } }), toast.failure);
  });
  const paste = useLatestCallback(async (id: string, text: string) => {
    const row = shown.find((each) => each.id === id);
    const risks = readPastedRisks(Papa.parse<string[]>(text, { delimiter: '\t' }).data, scale, blankRisk(row));
    await editor.insert(risks, id);
    if (row && isUntouched(row)) await editor.remove(id);
    toast.success(`${counted(risks.length, 'fila pegada', 'filas pegadas')}.`);
  });
  return useMemo(
    () => ({
      open: (id, field) => store.setState({ cell: { id, field } }),
      close: () => store.setState({ cell: null }),
      step,
      save: (id, field, value) => void editor.change([id], { [field]: value }).catch(toast.failure),
      paste: (id, text) => void paste(id, text).catch(toast.failure),
    }),
    [editor, store, step, paste],
  );
}
