import { counted, riskSchema, type IperRow } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { FormDialog } from '@/components/ui/FormDialog';
import { textValues, useForm } from '@/hooks/form';
import type { MatrixEditor } from '@/hooks/iperEditor';
import { RiskTextField } from './RiskDialog';
import { sameTask } from './TaskHeading';

interface TaskDialogProps {
  row: IperRow;
  editor: MatrixEditor;
  onClose: () => void;
}

export function TaskDialog({ row, editor, onClose }: TaskDialogProps): ReactElement {
  const [ids] = useState(() =>
    editor
      .rows()
      .filter((other) => sameTask(row, other))
      .map(({ id }) => id),
  );
  const form = useForm({
    schema: riskSchema.pick(['process', 'task']),
    initial: textValues(row, ['process', 'task']),
    save: (names) => editor.change(ids, names).then(onClose),
  });
  return (
    <FormDialog title="Proceso y tarea" form={form} onClose={onClose}>
      <AppText muted>{`El cambio vale para ${counted(ids.length, 'riesgo')}.`}</AppText>
      <RiskTextField name="process" {...form.field('process')} />
      <RiskTextField name="task" {...form.field('task')} />
    </FormDialog>
  );
}
