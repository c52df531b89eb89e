import type { IperMatrix, IperRow, Risk, TimelineEntry } from '@treile/domain';
import type { ReactElement } from 'react';
import { TimelineDialog } from '@/components/timeline/TimelineDialog';
import type { Action } from '@/components/ui/Button';
import { blankRisk, type MatrixEditor } from '@/hooks/iperEditor';
import type { RowDialog } from './EditableRisk';
import { RiskDialog } from './RiskDialog';
import { TaskDialog } from './TaskDialog';

interface RowDialogsProps {
  dialog: RowDialog;
  matrix: IperMatrix;
  editor: MatrixEditor;
  onAdded: (id?: string) => void;
  onClose: () => void;
}

/** Brings back the values that an entry of a row's or a matrix's history holds. */
export function restoreAction(
  editor: MatrixEditor,
  { entityType, entityId, data }: TimelineEntry,
  onDone: () => void,
): Action | undefined {
  const row = (entityType === 'iper_row' ? data.after && { ...data.after, id: entityId } : data.row) as
    IperRow | undefined;
  return row && { label: 'Restaurar estos valores', onPress: () => editor.restore(row.id, row).then(onDone) };
}

export function RowDialogs({ dialog, matrix: { id, scale }, editor, onAdded, onClose }: RowDialogsProps): ReactElement {
  if (dialog.type === 'add') {
    const add = (risk: Risk): Promise<void> =>
      editor.insert([risk], dialog.row?.id ?? null).then(([added]) => onAdded(added));
    return (
      <RiskDialog
        title="Nuevo riesgo"
        risk={blankRisk(dialog.row)}
        scale={scale}
        draft={`risk/${id}`}
        onSave={add}
        onClose={onClose}
      />
    );
  }
  const { type, row } = dialog;
  if (type === 'task') return <TaskDialog row={row} editor={editor} onClose={onClose} />;
  if (type === 'history')
    return (
      <TimelineDialog
        entityId={row.id}
        actionFor={(entry) => restoreAction(editor, entry, onClose)}
        onClose={onClose}
      />
    );
  return (
    <RiskDialog
      title="Editar el riesgo"
      risk={row}
      scale={scale}
      draft={`risk/${row.id}`}
      onSave={(risk) => editor.change([row.id], risk)}
      onClose={onClose}
    />
  );
}
