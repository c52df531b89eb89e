import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/Icons';
import { RADIUS, TOUCH } from '@/constants/Layout';
import { useColors, useDesktop } from '@/hooks/appearance';

interface MenuEntryProps {
  label: string;
  icon: IconName;
  current?: boolean;
  unattended?: number;
  role?: 'link' | 'button';
  onPress: () => void;
}

export function MenuEntry({
  label,
  icon,
  current,
  unattended = 0,
  role = 'link',
  onPress,
}: MenuEntryProps): ReactElement {
  const { soft } = useColors().tones.info;
  const tone = current ? 'info' : 'neutral';
  return (
    <Touchable
      role={role}
      aria-label={unattended > 0 ? `${label}, ${unattended} sin atender` : undefined}
      aria-current={current ? 'page' : undefined}
      onPress={onPress}
      style={[styles.entry, { minHeight: useDesktop() ? 40 : TOUCH }, current && { backgroundColor: soft }]}
    >
      <Icon name={icon} tone={tone} />
      <AppText variant={current ? 'strong' : 'body'} tone={tone} grow>
        {label}
      </AppText>
      {unattended > 0 && <Badge label={String(unattended)} tone="danger" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12, borderRadius: RADIUS },
});
