import { measureSchema, type Measure, type WorkProgramme } from '@treile/domain';
import type { ReactElement } from 'react';
import { AssignmentFields } from '@/components/findings/AssignmentFields';
import { Button } from '@/components/ui/Button';
import { FormDialog } from '@/components/ui/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { useForm, withEntry } from '@/hooks/form';
import { createOrEdit } from '@/services/saveOnline';

interface MeasureDialogProps {
  programme: WorkProgramme;
  measure: Measure;
  onClose: () => void;
}

export function MeasureDialog({ programme: { id, measures }, measure, onClose }: MeasureDialogProps): ReactElement {
  const save = (entry: Measure | null): Promise<void> =>
    createOrEdit('work-programmes', id, { measures: withEntry(measures, measure.id, entry) }).then(onClose);
  const form = useForm({ schema: measureSchema, initial: measure, save });
  return (
    <FormDialog title="Medida del programa" form={form} onClose={onClose}>
      <TextField label="Medida" hint={measure.about || undefined} multiline {...form.field('text')} />
      <AssignmentFields field={form.field} />
      {measure.text !== '' && (
        <Button kind="plain" label="Quitar del programa" destructive onPress={() => save(null)} />
      )}
    </FormDialog>
  );
}
