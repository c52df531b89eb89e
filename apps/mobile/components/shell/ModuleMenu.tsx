import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Section } from '@/components/ui/Section';
import type { AppModule } from '@/constants/Modules';
import { useUnattendedAlerts } from '@/hooks/alerts';
import { openModule } from '@/hooks/navigation';
import { MenuEntry } from './MenuEntry';

interface ModuleMenuProps {
  modules: AppModule[];
  onChoose?: () => void;
}

export function ModuleMenu({ modules, onChoose }: ModuleMenuProps): ReactElement {
  const section = usePathname().split('/', 2).join('/');
  const unattended = useUnattendedAlerts();
  return (
    <ScrollView role="navigation" contentContainerStyle={styles.menu}>
      {modules.map(({ href, relatedPaths, label, icon, group }, index) => (
        <View key={href}>
          {group !== modules[index - 1]?.group && (
            <View style={styles.group}>
              <Section title={group} />
            </View>
          )}
          <MenuEntry
            label={label}
            icon={icon}
            current={href === section || relatedPaths?.includes(section)}
            unattended={href === '/alerts' ? unattended : 0}
            onPress={() => {
              onChoose?.();
              openModule(href);
            }}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  menu: { paddingHorizontal: 8, paddingBottom: 8 },
  group: { paddingHorizontal: 12, paddingTop: 8, paddingBottom: 4 },
});
