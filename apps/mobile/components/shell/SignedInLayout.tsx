import { Redirect, Stack, usePathname } from 'expo-router';
import { lazy, Suspense, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UserContext } from '@/contexts/UserContext';
import { useDesktop } from '@/hooks/appearance';
import { useCompanyId, useFieldPack } from '@/hooks/companies';
import { useSession } from '@/stores/session';
import { SideMenu } from './SideMenu';
import { TopBar } from './TopBar';

// The toast library brings ten icon tables with it, so it stays out of the first load.
const ToastHost = lazy(() => import('@/components/ui/ToastHost').catch(() => ({ default: () => <></> })));

function ToSignIn(): ReactElement {
  const next = usePathname();
  return <Redirect href={{ pathname: '/sign-in', params: next === '/' || next === '/sign-in' ? {} : { next } }} />;
}

function Workspace(): ReactElement {
  const desktop = useDesktop();
  const hasCompany = useCompanyId() !== '';
  useFieldPack();
  return (
    <View style={styles.workspace}>
      {desktop && hasCompany && <SideMenu />}
      <View style={styles.main}>
        {desktop && <TopBar />}
        <Stack screenOptions={{ headerShown: false }} />
      </View>
      <Suspense>
        <ToastHost />
      </Suspense>
    </View>
  );
}

export function SignedInLayout(): ReactElement {
  const user = useSession((state) => state.signIn?.user);
  if (!user) return <ToSignIn />;
  return (
    <UserContext value={user}>
      <Workspace key={user.id} />
    </UserContext>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
