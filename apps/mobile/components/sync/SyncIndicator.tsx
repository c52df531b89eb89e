import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useDesktop } from '@/hooks/appearance';
import { useSyncStatus } from '@/hooks/sync';

/** Routine sending, in the header. Anything else gets the banner. */
export function SyncIndicator(): ReactElement | null {
  const { icon, tone, text, pending, needsBanner } = useSyncStatus();
  const desktop = useDesktop();
  if (needsBanner || (!desktop && pending === 0)) return null;
  return (
    <Row role="status" aria-label={text} gap={4} style={styles.indicator}>
      <Icon name={icon} size={18} tone={tone} />
      <AppText variant="small" tone={tone}>
        {desktop ? text : pending}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  indicator: { paddingHorizontal: 8 },
});
