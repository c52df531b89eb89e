import { recoverSchema } from '@treile/domain';
import { useState, type ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/hooks/form';
import { api } from '@/services/api';
import { AuthForm } from './AuthForm';

export function RecoverScreen(): ReactElement {
  const [sentTo, setSentTo] = useState<string>();
  const form = useForm({
    schema: recoverSchema,
    initial: { email: '' },
    save: (input) => api.post('/auth/recover', input).then(() => setSentTo(input.email)),
  });
  return (
    <AuthForm
      title="Recupere su contraseña"
      intro="Le enviaremos un enlace para crear una nueva."
      form={form}
      submitLabel="Enviar enlace"
      links={{ 'Volver a ingresar': '/sign-in' }}
    >
      <TextField label="Correo" kind="email" autoComplete="email" {...form.field('email')} />
      <Notice
        tone="success"
        icon="check"
        text={sentTo && `Si ${sentTo} tiene una cuenta, el enlace va en camino. Vence en una hora.`}
      />
    </AuthForm>
  );
}
