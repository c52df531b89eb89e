import { registerSchema } from '@treile/domain';
import type { ReactElement } from 'react';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/form';
import { enter } from '@/services/account';
import { AuthForm } from './AuthForm';
import { NewPasswordField } from './NewPasswordField';

export function RegisterScreen(): ReactElement {
  const form = useForm({
    schema: registerSchema,
    initial: { organizationName: '', name: '', email: '', password: '' },
    save: (input) => enter('/auth/register', input),
  });
  return (
    <AuthForm
      title="Cree su cuenta"
      intro="Usted administrará su organización en Treile."
      form={form}
      submitLabel="Crear cuenta"
      links={{ 'Ya tengo una cuenta': '/sign-in' }}
    >
      <TextField
        label="Organización"
        kind="name"
        hint="Su empresa o su consultora."
        {...form.field('organizationName')}
      />
      <TextField
        label="Nombre completo"
        kind="name"
        autoComplete="name"
        hint="Aparecerá junto a su firma."
        {...form.field('name')}
      />
      <TextField label="Correo" kind="email" autoComplete="email" {...form.field('email')} />
      <NewPasswordField label="Contraseña" {...form.field('password')} />
    </AuthForm>
  );
}
