import { riskSchema, type IperRow, type Scale } from '@treile/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ActionMenu } from '@/components/ui/ActionMenu';
import type { Actions } from '@/components/ui/Button';
import { useDesktop } from '@/hooks/appearance';
import type { MatrixEditor } from '@/hooks/iperEditor';
import type { GridControl } from './grid';
import { GridRow } from './GridRow';
import { RiskCard } from './RiskCard';
import { TaskHeading } from './TaskHeading';

export type RowDialog = { type: 'edit' | 'task' | 'history'; row: IperRow } | { type: 'add'; row?: IperRow };

interface EditableRiskProps {
  row: IperRow;
  above: IperRow | undefined;
  handle: ReactNode;
  scale: Scale;
  editor: MatrixEditor;
  grid: GridControl;
  onOpen: (dialog: RowDialog) => void;
}

function problemsOf(row: IperRow): string | undefined {
  try {
    riskSchema.validateSync(row, { abortEarly: false });
    return undefined;
  } catch (error) {
    return (error as { errors: string[] }).errors.join(' ');
  }
}

export function EditableRisk({ row, above, handle, scale, editor, grid, onOpen }: EditableRiskProps): ReactElement {
  const unsaved = useStore(editor.store, (state) => state.unsaved.some((each) => each.row.id === row.id));
  const openField = useStore(editor.store, ({ cell }) => (cell?.id === row.id ? cell.field : undefined));
  const moveAfter = (offset: number) => (): unknown => {
    const rows = editor.rows();
    const at = rows.findIndex(({ id }) => id === row.id) + offset;
    return at < rows.length && editor.move(row.id, rows[at]?.id ?? null);
  };
  const actions: Actions = [
    { label: 'Editar todo', icon: 'edit', onPress: () => onOpen({ type: 'edit', row }) },
    { label: 'Agregar debajo', icon: 'add', onPress: () => onOpen({ type: 'add', row }) },
    { label: 'Duplicar', icon: 'version', onPress: () => editor.insert([row], row.id) },
    { label: 'Subir', icon: 'up', onPress: moveAfter(-2) },
    { label: 'Bajar', icon: 'down', onPress: moveAfter(1) },
    { label: 'Historial', icon: 'history', onPress: () => onOpen({ type: 'history', row }) },
    { label: 'Eliminar', icon: 'delete', destructive: true, onPress: () => editor.remove(row.id) },
  ];
  const view = {
    row,
    scale,
    handle,
    problem: unsaved ? problemsOf(row) : undefined,
    menu: <ActionMenu label="Acciones del riesgo" actions={actions} />,
  };
  return (
    <View>
      <TaskHeading row={row} above={above} onPress={() => onOpen({ type: 'task', row })} />
      {useDesktop() ? (
        <GridRow {...view} grid={grid} openField={openField} />
      ) : (
        <RiskCard {...view} onPress={() => onOpen({ type: 'edit', row })} />
      )}
    </View>
  );
}
