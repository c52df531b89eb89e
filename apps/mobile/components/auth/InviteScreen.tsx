import { useQuery } from '@tanstack/react-query';
import { acceptInviteSchema, dotted, roleLabels, type InvitePreview } from '@treile/domain';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { Waiting } from '@/components/ui/Waiting';
import { useDesktop } from '@/hooks/appearance';
import { useForm } from '@/hooks/form';
import { enter } from '@/services/account';
import { api } from '@/services/api';
import { ApiError } from '@/services/errors';
import { AuthForm } from './AuthForm';
import { AuthPage } from './AuthPage';
import { NewPasswordField } from './NewPasswordField';

export function InviteScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  const inPhoneBrowser = !useDesktop() && Platform.OS === 'web';
  const {
    data: invite,
    error,
    refetch,
  } = useQuery({
    queryKey: ['invite', code],
    queryFn: () => api.post<InvitePreview>('/auth/invite/preview', { code }),
    staleTime: 'static',
  });
  const form = useForm({
    schema: acceptInviteSchema,
    initial: { code, name: '', email: '', password: '' },
    // A second link changes `code` without remounting the form.
    save: (input) => enter('/auth/invite/accept', { ...input, code }).then(() => router.replace('/')),
  });
  if (!invite) {
    const unusable = error instanceof ApiError && error.status === 410;
    return (
      <AuthPage title="Invitación a Treile" intro={unusable ? error.message : ''}>
        {!unusable && <Waiting error={error} retry={refetch} />}
        <Button kind={unusable ? 'filled' : 'plain'} label="Ir a ingresar" onPress={() => router.replace('/sign-in')} />
      </AuthPage>
    );
  }
  return (
    <AuthForm
      title={`Únase a ${invite.organizationName}`}
      intro={dotted(roleLabels[invite.role], invite.email)}
      form={form}
      submitLabel="Aceptar la invitación"
      links={{ 'Ahora no': '/sign-in' }}
    >
      {inPhoneBrowser && (
        <Button
          kind="outlined"
          label="Abrir en la aplicación"
          onPress={() => openURL(`${Constants.expoConfig?.scheme}://invite/${encodeURIComponent(code)}`)}
        />
      )}
      <TextField label="Nombre completo" kind="name" autoComplete="name" {...form.field('name')} />
      {!invite.email && (
        <TextField
          label="Correo"
          kind="email"
          autoComplete="email"
          hint="Con él ingresará a Treile."
          {...form.field('email')}
        />
      )}
      <NewPasswordField label="Contraseña" {...form.field('password')} />
    </AuthForm>
  );
}
