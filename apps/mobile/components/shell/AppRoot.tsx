import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Slot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { ConfirmHost } from '@/components/ui/ConfirmHost';
import { fontFiles } from '@/constants/FontFiles';
import { AppearanceProvider } from '@/contexts/AppearanceContext';
import { queryClient } from '@/services/queryClient';
import { startSync } from '@/services/sync';
import { useSession } from '@/stores/session';

void SplashScreen.preventAutoHideAsync();

export function AppRoot(): ReactElement | null {
  const [fontsLoaded, fontsFailed] = useFonts(fontFiles);
  const ready = useSession((state) => state.restored) && (fontsLoaded || fontsFailed !== null);
  useEffect(() => startSync(), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <AppearanceProvider>
        <StatusBar style="auto" />
        <Slot />
        <ConfirmHost />
      </AppearanceProvider>
    </QueryClientProvider>
  );
}
