import { roleLabels } from '@treile/domain';
import { router, type Href } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppModal } from '@/components/ui/AppModal';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { TwoLines } from '@/components/ui/TwoLines';
import { askToSignOut, useModules, useTabModules, useUser } from '@/hooks/account';
import { useColors, useDesktop } from '@/hooks/appearance';
import { useCompanyId } from '@/hooks/companies';
import { toast } from '@/services/toast';
import { MenuEntry } from './MenuEntry';
import { ModuleMenu } from './ModuleMenu';

interface AccountDrawerProps {
  onClose: () => void;
}

const WIDTH = 304;

function DrawerPanel({ onClose }: AccountDrawerProps): ReactElement {
  const user = useUser();
  const desktop = useDesktop();
  const hasCompany = useCompanyId() !== '';
  const tabModules = useTabModules();
  const modules = useModules().filter((module) => hasCompany && !desktop && !tabModules.includes(module));
  const { top, bottom, right } = useSafeAreaInsets();
  const [translateX] = useState(() => new Animated.Value(WIDTH + right));
  useEffect(
    () => Animated.timing(translateX, { toValue: 0, duration: 180, useNativeDriver: Platform.OS !== 'web' }).start(),
    [translateX],
  );
  const open = (href: Href): void => {
    onClose();
    router.navigate(href);
  };
  const look = {
    backgroundColor: useColors().surface,
    paddingTop: top,
    paddingBottom: bottom,
    paddingRight: right,
    width: WIDTH + right,
    transform: [{ translateX }],
  };
  return (
    <Animated.View style={[styles.drawer, look]}>
      <Row style={styles.user}>
        <TwoLines title={user.name} detail={`${roleLabels[user.role]}\n${user.email}`} />
        <IconButton icon="close" label="Cerrar el menú" onPress={onClose} />
      </Row>
      <Divider />
      <ModuleMenu modules={modules} onChoose={onClose} />
      <Divider />
      <View style={styles.foot}>
        <MenuEntry icon="synced" label="Sincronización" onPress={() => open('/sync')} />
        <MenuEntry icon="settings" label="Ajustes" onPress={() => open('/settings')} />
        <MenuEntry
          role="button"
          icon="signOut"
          label="Cerrar sesión"
          onPress={() => void askToSignOut().catch(toast.failure)}
        />
      </View>
    </Animated.View>
  );
}

/** Slides in from the right: the user, the modules that have no other way in, and sign-out last. */
export function AccountDrawer({ onClose }: AccountDrawerProps): ReactElement {
  return (
    <AppModal label="Menú" onClose={onClose}>
      <DrawerPanel onClose={onClose} />
    </AppModal>
  );
}

const styles = StyleSheet.create({
  drawer: { flex: 1, alignSelf: 'flex-end', maxWidth: '88%' },
  user: { paddingLeft: 20, paddingRight: 4, paddingVertical: 12 },
  foot: { padding: 8 },
});
