import { Redirect, Slot, useSegments, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession } from '@/stores/session';

/** Leads on once someone is signed in, to the screen that they had asked for. */
export function AuthLayout(): ReactElement {
  const signedIn = useSession((state) => state.signIn !== null);
  const returnTo = useSession((state) => state.returnTo);
  // A link with a code opens even if somebody is signed in on this device.
  const hasCode = (useSegments() as string[]).includes('[code]');
  return signedIn && !hasCode ? <Redirect href={returnTo as Href} /> : <Slot />;
}
