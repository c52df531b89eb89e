import { assignmentSchema, type Assignment } from '@treile/domain';
import type { ReactElement } from 'react';
import { FormDialog } from '@/components/ui/FormDialog';
import { useForm } from '@/hooks/form';
import { AssignmentFields } from './AssignmentFields';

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
      <AssignmentFields field={form.field} />
    </FormDialog>
  );
}
