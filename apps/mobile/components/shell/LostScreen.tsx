import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AuthPage } from '@/components/auth/AuthPage';
import { Button } from '@/components/ui/Button';

export function LostScreen(): ReactElement {
  return (
    <AuthPage title="No encontramos esta página" intro="Puede que el enlace esté incompleto o que ya no exista.">
      <Button label="Ir al inicio" onPress={() => router.replace('/')} />
    </AuthPage>
  );
}
