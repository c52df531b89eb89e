import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH } from '@/constants/Layout';
import { useColors, useGutter } from '@/hooks/appearance';
import { useSyncStatus } from '@/hooks/sync';

export function SyncBanner(): ReactElement | null {
  const { icon, tone, text, needsBanner } = useSyncStatus();
  const look = { backgroundColor: useColors().tones[tone].soft, paddingHorizontal: useGutter() };
  if (usePathname() === '/sync' || !needsBanner) return null;
  return (
    <Touchable role="link" aria-live="polite" onPress={() => router.navigate('/sync')} style={[styles.banner, look]}>
      <Icon name={icon} size={18} tone={tone} />
      <AppText variant="small" tone={tone} grow>
        {text}
      </AppText>
      <Icon name="next" size={18} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TOUCH, paddingVertical: 4 },
});
