import { Redirect, Stack, usePathname, useSegments } from 'expo-router';
import { lazy, Suspense, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IncomingAlert } from '@/components/alerts/IncomingAlert';
import { HandOverScreen } from '@/components/signing/HandOverScreen';
import { UserContext } from '@/contexts/UserContext';
import { useDesktop } from '@/hooks/appearance';
import { useCompanyId, useFieldPack } from '@/hooks/companies';
import { useInterruptedPhoto } from '@/hooks/interruptedPhoto';
import { useSession } from '@/stores/session';
import { NewReleaseNotice } from './NewReleaseNotice';
import { SideMenu } from './SideMenu';
import { TopBar } from './TopBar';

// The toast library brings ten icon tables with it, so it stays out of the first load.
const ToastHost = lazy(() => import('@/components/ui/ToastHost').catch(() => ({ default: () => <></> })));

function Workspace(): ReactElement {
  const desktop = useDesktop();
  const hasCompany = useCompanyId() !== '';
  useFieldPack();
  useInterruptedPhoto();
  return (
    <View style={styles.workspace}>
      {desktop && hasCompany && <SideMenu />}
      <View style={styles.main}>
        {desktop && <TopBar />}
        <Stack screenOptions={{ headerShown: false }} />
        <NewReleaseNotice />
      </View>
      <IncomingAlert />
      <Suspense>
        <ToastHost />
      </Suspense>
    </View>
  );
}

export function SignedInLayout(): ReactElement {
  const user = useSession((state) => state.signIn?.user);
  const pathname = usePathname();
  // Losing the user unmounts the screens, and the path then falls back to the root for a moment.
  const inside = useSegments()[0] === '(app)' && (user !== undefined || pathname !== '/');
  useEffect(() => {
    if (inside) useSession.setState({ returnTo: pathname });
  }, [inside, pathname]);
  const handOver = useSession((state) => state.handOver);
  if (!user) return <Redirect href="/sign-in" />;
  return (
    <UserContext value={user}>
      <View style={handOver ? styles.hidden : styles.main}>
        <Workspace key={user.id} />
      </View>
      {handOver && <HandOverScreen {...handOver} />}
    </UserContext>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  hidden: { display: 'none' },
});
