import { field, urgentStepLabels, type Accident, type Instant, type UrgentStep } from '@treile/domain';
import type { ReactElement } from 'react';
import { object } from 'yup';
import { Button } from '@/components/ui/Button';
import { FormDialog } from '@/components/ui/FormDialog';
import { InstantField } from '@/components/ui/InstantField';
import { editAccident } from '@/hooks/accidents';
import { useForm } from '@/hooks/form';
import { now } from '@/services/clock';

interface StepDialogProps {
  accident: Accident;
  step: UrgentStep;
  onClose: () => void;
}

const schema = object({ at: field.instant().required() });

export function StepDialog({ accident, step, onClose }: StepDialogProps): ReactElement {
  const record = (at: Instant | null): Promise<void> => editAccident(accident, { steps: { [step]: at } }).then(onClose);
  const form = useForm({ schema, initial: { at: accident.steps[step] ?? now() }, save: ({ at }) => record(at) });
  return (
    <FormDialog title={urgentStepLabels[step]} form={form} onClose={onClose}>
      <InstantField label="Se hizo el" {...form.field('at')} />
      <Button kind="plain" label="Aún no se hace" destructive onPress={() => record(null)} />
    </FormDialog>
  );
}
