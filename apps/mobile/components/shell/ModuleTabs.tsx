import { selectionAsync } from 'expo-haptics';
import { Redirect, Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { BAR_FONT_SCALE } from '@/constants/Layout';
import { appModules } from '@/constants/Modules';
import { useModules, useTabModules } from '@/hooks/account';
import { useUnattendedAlerts } from '@/hooks/alerts';
import { useColors, useDesktop } from '@/hooks/appearance';
import { useCompanyId } from '@/hooks/companies';

/** Holds every module's first screen. Only a phone shows the bar. */
export function ModuleTabs(): ReactElement {
  const allowed = useModules();
  const tabModules = useTabModules();
  const { muted, onStrong, tones } = useColors();
  const unattended = useUnattendedAlerts();
  const desktop = useDesktop();
  const { bottom } = useSafeAreaInsets();
  if (!useCompanyId()) return <Redirect href="/companies" />;
  return (
    <Tabs
      backBehavior="fullHistory"
      screenListeners={{ tabPress: () => Platform.OS !== 'web' && void selectionAsync() }}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: muted,
        tabBarBadgeStyle: { backgroundColor: tones.danger.strong, color: onStrong },
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: desktop ? { display: 'none' } : { height: 60 + bottom },
      }}
    >
      {appModules.map((module) => (
        <Tabs.Protected key={module.route} guard={allowed.includes(module)}>
          <Tabs.Screen
            name={module.route}
            options={{
              title: module.label,
              ...(!tabModules.includes(module) && { href: null }),
              tabBarAccessibilityLabel: module.label,
              ...(module.route === 'alerts' &&
                unattended > 0 && {
                  tabBarBadge: unattended,
                  tabBarAccessibilityLabel: `Alertas, ${unattended} sin atender`,
                }),
              tabBarIcon: ({ color }) => <Icon name={module.icon} size={24} color={color} />,
              tabBarLabel: ({ color, focused }) => (
                <AppText
                  variant={focused ? 'label' : 'small'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={BAR_FONT_SCALE}
                  style={{ color }}
                >
                  {module.label}
                </AppText>
              ),
            }}
          />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
