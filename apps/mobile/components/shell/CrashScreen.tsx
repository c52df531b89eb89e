import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { AuthPage } from '@/components/auth/AuthPage';
import { Button } from '@/components/ui/Button';
import { AppearanceProvider } from '@/contexts/AppearanceContext';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppearanceProvider>
      <AuthPage title="Algo falló en la aplicación" intro="Su trabajo sigue guardado en este equipo.">
        <Button label="Volver a abrir" onPress={retry} />
      </AuthPage>
    </AppearanceProvider>
  );
}
