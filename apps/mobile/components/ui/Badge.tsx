import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/Colors';
import type { IconName } from '@/constants/Icons';
import { useColors } from '@/hooks/appearance';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: useColors().tones[tone].soft }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="label" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3, borderRadius: 12 },
  label: { flexShrink: 1 },
});
