import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH } from '@/constants/Layout';
import { useDesktop } from '@/hooks/appearance';
import { useSyncStatus } from '@/hooks/sync';

/** Routine sending, in the header. Anything else gets the banner. */
export function SyncIndicator(): ReactElement | null {
  const { icon, tone, text, pending, needsBanner } = useSyncStatus();
  const desktop = useDesktop();
  if (needsBanner || (!desktop && pending === 0)) return null;
  return (
    <Touchable role="link" aria-label={text} onPress={() => router.navigate('/sync')} style={styles.indicator}>
      <Icon name={icon} size={18} tone={tone} />
      <AppText variant="small" tone={tone}>
        {desktop ? text : pending}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: TOUCH, paddingHorizontal: 8 },
});
