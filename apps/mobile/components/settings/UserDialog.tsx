import { userEditSchema, type Person } from '@treile/domain';
import type { ReactElement } from 'react';
import { FormDialog } from '@/components/ui/FormDialog';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useForm } from '@/hooks/form';
import { createOrEdit } from '@/services/saveOnline';
import { RoleField } from './RoleField';

interface UserDialogProps {
  person: Person;
  onClose: () => void;
}

export function UserDialog({ person, onClose }: UserDialogProps): ReactElement {
  const form = useForm({
    schema: userEditSchema,
    initial: person,
    save: (input) => createOrEdit('users', person.id, input).then(onClose),
  });
  return (
    <FormDialog title={person.name} form={form} onClose={onClose}>
      <RoleField {...form.field('role')} />
      <SwitchRow label="Puede ingresar a Treile" {...form.field('active')} />
    </FormDialog>
  );
}
