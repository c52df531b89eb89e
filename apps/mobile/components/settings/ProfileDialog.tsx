import { profileFormSchema } from '@treile/domain';
import type { ReactElement } from 'react';
import { FormDialog } from '@/components/ui/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { saveProfile, useUser } from '@/hooks/account';
import { useForm } from '@/hooks/form';

interface ProfileDialogProps {
  onClose: () => void;
}

export function ProfileDialog({ onClose }: ProfileDialogProps): ReactElement {
  const { name, rut } = useUser();
  const form = useForm({
    schema: profileFormSchema,
    initial: { name, rut: rut ?? '' },
    save: (input) => saveProfile(input).then(onClose),
  });
  return (
    <FormDialog title="Su perfil" form={form} onClose={onClose}>
      <TextField label="Nombre completo" kind="name" {...form.field('name')} />
      <TextField label="RUT" kind="rut" hint="Se imprime junto a su firma." {...form.field('rut')} />
    </FormDialog>
  );
}
