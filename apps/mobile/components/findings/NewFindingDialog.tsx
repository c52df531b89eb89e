import { findingFormSchema, type FindingInput } from '@treile/domain';
import type { ReactElement } from 'react';
import { FormDialog } from '@/components/ui/FormDialog';
import { SearchSelectField } from '@/components/ui/SearchSelectField';
import { TextField } from '@/components/ui/TextField';
import type { Option } from '@/components/ui/options';
import { raiseFinding, useDefaultAssignment } from '@/hooks/findings';
import { useForm } from '@/hooks/form';
import { AssignmentFields } from './AssignmentFields';

interface NewFindingDialogProps {
  title: string;
  source: Pick<FindingInput, 'sourceType' | 'sourceId'>;
  initial?: { description?: string; causeNodeId?: string };
  /** The facts that it may answer. */
  causes?: Option[];
  onClose: () => void;
}

export function NewFindingDialog({
  title,
  source,
  initial,
  causes = [],
  onClose,
}: NewFindingDialogProps): ReactElement {
  const form = useForm({
    schema: findingFormSchema,
    draft: `finding/${initial?.causeNodeId ?? source.sourceId}`,
    initial: {
      description: '',
      causeNodeId: '',
      ...useDefaultAssignment(),
      ...initial,
    },
    save: (input) => raiseFinding({ ...input, ...source }).then(onClose),
  });
  return (
    <FormDialog title={title} form={form} onClose={onClose}>
      <TextField label="Qué hay que hacer" multiline {...form.field('description')} />
      {causes.length > 0 && (
        <SearchSelectField label="Causa que corrige" options={causes} {...form.field('causeNodeId')} />
      )}
      <AssignmentFields field={form.field} />
    </FormDialog>
  );
}
