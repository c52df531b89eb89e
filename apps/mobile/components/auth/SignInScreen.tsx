import { loginSchema } from '@treile/domain';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/form';
import { enter } from '@/services/account';
import { useSession } from '@/stores/session';
import { AuthForm } from './AuthForm';

export function SignInScreen(): ReactElement {
  const expiredEmail = useSession((state) => state.expiredEmail);
  const form = useForm({
    schema: loginSchema,
    initial: { email: expiredEmail ?? '', password: '' },
    save: (input) => enter('/auth/login', input),
  });
  return (
    <AuthForm
      title="Ingrese a su cuenta"
      intro="Seguridad y salud en el trabajo, también sin señal."
      form={form}
      submitLabel="Ingresar"
      links={{ 'Olvidé mi contraseña': '/recover', 'Crear una cuenta': '/register' }}
    >
      {expiredEmail && (
        <Notice text="Su sesión terminó. Lo que tenía por enviar sigue en este equipo y se enviará al ingresar." />
      )}
      <TextField label="Correo" kind="email" autoComplete="email" {...form.field('email')} />
      <TextField label="Contraseña" kind="password" autoComplete="current-password" {...form.field('password')} />
    </AuthForm>
  );
}
