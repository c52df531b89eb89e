import { assignmentSchema, severityLabels, type Assignment } from '@treile/domain';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { DateField } from '@/components/ui/DateField';
import { FormDialog } from '@/components/ui/FormDialog';
import { namedOptions, optionsOf } from '@/components/ui/options';
import { SearchSelectField } from '@/components/ui/SearchSelectField';
import { severityTones } from '@/constants/Tones';
import { useActivePeople } from '@/hooks/companies';
import { useForm } from '@/hooks/form';

interface AssignmentDialogProps {
  title: string;
  assignment: Assignment;
  onSave: (assignment: Assignment) => Promise<unknown>;
  onClose: () => void;
}

export function AssignmentDialog({ title, assignment, onSave, onClose }: AssignmentDialogProps): ReactElement {
  const form = useForm({ schema: assignmentSchema, initial: assignment, save: (input) => onSave(input).then(onClose) });
  return (
    <FormDialog title={title} form={form} onClose={onClose}>
      <ChoiceField label="Gravedad" options={optionsOf(severityLabels, severityTones)} {...form.field('severity')} />
      <SearchSelectField label="Responsable" options={namedOptions(useActivePeople())} {...form.field('ownerId')} />
      <DateField label="Plazo" {...form.field('dueDate')} />
    </FormDialog>
  );
}
