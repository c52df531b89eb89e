import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModules } from '@/hooks/account';
import { useColors } from '@/hooks/appearance';
import { Brand } from './Brand';
import { ModuleMenu } from './ModuleMenu';

export function SideMenu(): ReactElement {
  const { surface, border } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      style={[styles.menu, { paddingTop: top, paddingBottom: bottom, backgroundColor: surface, borderColor: border }]}
    >
      <View style={styles.brand}>
        <Brand />
      </View>
      <ModuleMenu modules={useModules()} />
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { width: 248, borderRightWidth: 1 },
  brand: { height: 64, justifyContent: 'center', paddingHorizontal: 16 },
});
