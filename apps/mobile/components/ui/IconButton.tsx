import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Tone } from '@/constants/Colors';
import type { IconName } from '@/constants/Icons';
import { RADIUS, TOUCH } from '@/constants/Layout';
import { useTask } from '@/hooks/form';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: IconName;
  size?: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  label,
  icon,
  onPress,
  destructive,
  size = 22,
  tone,
  style,
}: IconButtonProps): ReactElement {
  const [busy, run] = useTask();
  return (
    <Touchable aria-label={label} aria-busy={busy} onPress={() => run(onPress)} style={[styles.button, style]}>
      <Icon name={icon} size={size} tone={destructive ? 'danger' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
});
