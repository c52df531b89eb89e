import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useColors, useGutter } from '@/hooks/appearance';
import { useSyncStatus } from '@/hooks/sync';

export function SyncBanner(): ReactElement | null {
  const { icon, tone, text, needsBanner } = useSyncStatus();
  const look = { backgroundColor: useColors().tones[tone].soft, paddingHorizontal: useGutter() };
  if (!needsBanner) return null;
  return (
    <Row role="status" style={[styles.banner, look]}>
      <Icon name={icon} size={18} tone={tone} />
      <AppText variant="small" tone={tone} grow>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 40, paddingVertical: 4 },
});
