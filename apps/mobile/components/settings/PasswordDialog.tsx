import { changePasswordSchema } from '@treile/domain';
import type { ReactElement } from 'react';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { FormDialog } from '@/components/ui/FormDialog';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/form';
import { api } from '@/services/api';
import { toast } from '@/services/toast';

interface PasswordDialogProps {
  onClose: () => void;
}

export function PasswordDialog({ onClose }: PasswordDialogProps): ReactElement {
  const form = useForm({
    schema: changePasswordSchema,
    initial: { currentPassword: '', password: '' },
    async save(input) {
      await api.post('/auth/password', input);
      onClose();
      toast.success('Contraseña cambiada. Se cerró la sesión en sus otros equipos.');
    },
  });
  return (
    <FormDialog title="Cambiar la contraseña" form={form} onClose={onClose}>
      <TextField
        label="Contraseña actual"
        kind="password"
        autoComplete="current-password"
        {...form.field('currentPassword')}
      />
      <NewPasswordField label="Contraseña nueva" {...form.field('password')} />
    </FormDialog>
  );
}
