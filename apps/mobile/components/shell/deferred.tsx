import { useEffect, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { Waiting } from '@/components/ui/Waiting';
import { Unreachable } from '@/services/errors';

type Screens = typeof import('./signedInScreens');

const useScreens = create<{ screens?: Screens; error?: Error }>(() => ({}));

function loadScreens(): Promise<void> {
  return import('./signedInScreens').then(
    (screens) => useScreens.setState({ screens }),
    (error: Error) => useScreens.setState({ error: Platform.OS === 'web' ? new Unreachable() : error }),
  );
}

/** Everything behind Sign in is one download of its own. Once it is here, no screen waits again. */
export function deferred(name: keyof Screens): ComponentType {
  return function Deferred(): ReactElement {
    const { screens, error } = useScreens();
    useEffect(() => {
      if (!screens) void loadScreens();
    }, [screens]);
    const Loaded = screens?.[name];
    return Loaded ? <Loaded /> : <Waiting error={error} retry={loadScreens} />;
  };
}
