import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useModules } from '@/hooks/account';
import { useColors } from '@/hooks/appearance';
import { Brand } from './Brand';
import { ModuleMenu } from './ModuleMenu';

export function SideMenu(): ReactElement {
  const { surface, border } = useColors();
  return (
    <View style={[styles.menu, { backgroundColor: surface, borderColor: border }]}>
      <View style={styles.brand}>
        <Brand />
      </View>
      <ModuleMenu modules={useModules()} />
    </View>
  );
}

const styles = StyleSheet.create({
  menu: { width: 232, borderRightWidth: 1 },
  brand: { height: 64, justifyContent: 'center', paddingHorizontal: 16 },
});
