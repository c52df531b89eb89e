import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/Colors';
import type { IconName } from '@/constants/Icons';
import { Card } from './Card';
import { Icon } from './Icon';
import { TwoLines } from './TwoLines';

interface LinkCardProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
  /** Badges or buttons at the end of the row. */
  children?: ReactNode;
}

/** One line of a short list inside a page. */
export function LinkCard({ title, detail, icon, tone = 'info', onPress, children }: LinkCardProps): ReactElement {
  return (
    <Card
      role={onPress ? 'link' : 'group'}
      aria-label={onPress ? undefined : title}
      onPress={onPress}
      style={styles.card}
    >
      {icon && <Icon name={icon} size={22} tone={tone} />}
      <TwoLines title={title} detail={detail} />
      {children}
      {onPress && <Icon name="next" size={18} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 60, paddingVertical: 8, paddingRight: 8 },
});
