import { Redirect, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { UserContext } from '@/contexts/UserContext';
import { useSession } from '@/stores/session';
import { deferred } from './deferred';

const Workspace = deferred('Workspace');

export function SignedInLayout(): ReactElement {
  const user = useSession((state) => state.signIn?.user);
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const queryEntries = Object.entries(useGlobalSearchParams<Record<string, string>>()).filter(
    ([name, value]) => value && !segments.includes(`[${name}]`),
  );
  const href = queryEntries.length > 0 ? `${pathname}?${new URLSearchParams(queryEntries)}` : pathname;
  // Losing the user unmounts the screens, and the path then falls back to the root for a moment.
  const inside = segments[0] === '(app)' && (user !== undefined || pathname !== '/');
  useEffect(() => {
    // The company picker is a step on the way to another screen.
    if (inside && href !== '/companies') useSession.setState({ returnTo: href });
  }, [inside, href]);
  if (!user) return <Redirect href="/sign-in" />;
  return (
    <UserContext value={user}>
      <Workspace key={user.id} />
    </UserContext>
  );
}
