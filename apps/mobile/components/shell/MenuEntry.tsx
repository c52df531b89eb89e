import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/Icons';
import { RADIUS, TOUCH } from '@/constants/Layout';
import { useColors, useDesktop } from '@/hooks/appearance';

interface MenuEntryProps {
  label: string;
  icon: IconName;
  current?: boolean;
  role?: 'link' | 'button';
  onPress: () => void;
}

export function MenuEntry({ label, icon, current, role = 'link', onPress }: MenuEntryProps): ReactElement {
  const { soft } = useColors().tones.info;
  const tone = current ? 'info' : 'neutral';
  return (
    <Touchable
      role={role}
      aria-current={current ? 'page' : undefined}
      onPress={onPress}
      style={[styles.entry, { minHeight: useDesktop() ? 40 : TOUCH }, current && { backgroundColor: soft }]}
    >
      <Icon name={icon} tone={tone} />
      <AppText variant={current ? 'strong' : 'body'} tone={tone} grow>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12, borderRadius: RADIUS },
});
