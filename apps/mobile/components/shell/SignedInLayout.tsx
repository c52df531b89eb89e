import { Redirect, usePathname, useSegments } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { UserContext } from '@/contexts/UserContext';
import { useSession } from '@/stores/session';
import { deferred } from './deferred';

const Workspace = deferred('Workspace');

export function SignedInLayout(): ReactElement {
  const user = useSession((state) => state.signIn?.user);
  const pathname = usePathname();
  // Losing the user unmounts the screens, and the path then falls back to the root for a moment.
  const inside = useSegments()[0] === '(app)' && (user !== undefined || pathname !== '/');
  useEffect(() => {
    if (inside) useSession.setState({ returnTo: pathname });
  }, [inside, pathname]);
  if (!user) return <Redirect href="/sign-in" />;
  return (
    <UserContext value={user}>
      <Workspace key={user.id} />
    </UserContext>
  );
}
