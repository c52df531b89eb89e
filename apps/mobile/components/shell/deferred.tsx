import { can, type Permission } from '@treile/domain';
import { Redirect } from 'expo-router';
import { use, useEffect, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { Waiting } from '@/components/ui/Waiting';
import { UserContext } from '@/contexts/UserContext';
import { Unreachable } from '@/services/errors';

type Screens = typeof import('./signedInScreens');

const useScreens = create<{ screens?: Screens; error?: Error }>(() => ({}));

function loadScreens(): Promise<void> {
  return import('./signedInScreens').then(
    (screens) => useScreens.setState({ screens }),
    (error: Error) => useScreens.setState({ error: Platform.OS === 'web' ? new Unreachable() : error }),
  );
}

/**
 * Everything behind Sign in is one download of its own. Once it is here, no screen waits again. A role that lacks
 * `permission` is redirected to its first screen.
 */
export function deferred(name: keyof Screens, permission: Permission = 'account.use'): ComponentType {
  return function Deferred(): ReactElement {
    const { screens, error } = useScreens();
    const role = use(UserContext)?.role;
    const isPermitted = role !== undefined && can(role, permission);
    useEffect(() => {
      if (!screens) void loadScreens();
    }, [screens]);
    if (!isPermitted) return <Redirect href="/" />;
    const Loaded = screens?.[name];
    return Loaded ? <Loaded /> : <Waiting error={error} retry={loadScreens} />;
  };
}
