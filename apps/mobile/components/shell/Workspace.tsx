import { Stack } from 'expo-router';
import { lazy, Suspense, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IncomingAlert } from '@/components/alerts/IncomingAlert';
import { HandOverScreen } from '@/components/signing/HandOverScreen';
import { useDesktop } from '@/hooks/appearance';
import { useCompanyId, useFieldPack } from '@/hooks/companies';
import { useInterruptedPhoto } from '@/hooks/interruptedPhoto';
import { useSession } from '@/stores/session';
import { NewReleaseNotice } from './NewReleaseNotice';
import { SideMenu } from './SideMenu';
import { TopBar } from './TopBar';

// The toast library brings ten icon tables with it, so it stays out of the first load.
const ToastHost = lazy(() => import('@/components/ui/ToastHost').catch(() => ({ default: () => <></> })));

function Desk(): ReactElement {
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

export function Workspace(): ReactElement {
  const handOver = useSession((state) => state.handOver);
  return (
    <>
      <View style={handOver ? styles.hidden : styles.main}>
        <Desk />
      </View>
      {handOver && <HandOverScreen {...handOver} />}
    </>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  hidden: { display: 'none' },
});
