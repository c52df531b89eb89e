import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { IncomingAlert } from '@/components/alerts/IncomingAlert';
import { HandOverScreen } from '@/components/signing/HandOverScreen';
import { KeyboardAvoider } from '@/components/ui/KeyboardAvoider';
import { ToastLayer } from '@/components/ui/ToastLayer';
import { useColors, useDesktop } from '@/hooks/appearance';
import { useCompanyId, useFieldPack } from '@/hooks/companies';
import { useInterruptedPhoto } from '@/hooks/interruptedPhoto';
import { useSession } from '@/stores/session';
import { NewReleaseNotice } from './NewReleaseNotice';
import { SideMenu } from './SideMenu';
import { TopBar } from './TopBar';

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
    </View>
  );
}

export function Workspace(): ReactElement {
  const handOver = useSession((state) => state.handOver);
  const { background } = useColors();
  return (
    <KeyboardAvoider style={[styles.main, { backgroundColor: background }]}>
      <View collapsable={false} aria-hidden={handOver !== null} style={handOver ? styles.hidden : styles.main}>
        <Desk />
      </View>
      {handOver && <HandOverScreen {...handOver} />}
      <ToastLayer />
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  hidden: Platform.select({
    web: { display: 'none' },
    // On iOS, `display: 'none'` destroys the stack's native views, which report their screens as dismissed.
    default: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
  }),
});
