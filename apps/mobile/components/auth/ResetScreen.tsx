import { resetPasswordSchema } from '@treile/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from '@/hooks/form';
import { enter } from '@/services/account';
import { AuthForm } from './AuthForm';
import { NewPasswordField } from './NewPasswordField';

export function ResetScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  const form = useForm({
    schema: resetPasswordSchema,
    initial: { code, password: '' },
    // A second link changes `code` without remounting the form.
    save: (input) => enter('/auth/reset', { ...input, code }).then(() => router.replace('/')),
  });
  return (
    <AuthForm
      title="Cree una contraseña nueva"
      intro="Se cerrará la sesión en sus otros equipos."
      form={form}
      submitLabel="Guardar e ingresar"
      links={{ 'Pedir otro enlace': '/recover', 'Ahora no': '/sign-in' }}
    >
      <NewPasswordField label="Contraseña nueva" {...form.field('password')} />
    </AuthForm>
  );
}
