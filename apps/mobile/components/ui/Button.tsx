import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { IconName } from '@/constants/Icons';
import { RADIUS, TOUCH } from '@/constants/Layout';
import { useColors } from '@/hooks/appearance';
import { useTask } from '@/hooks/form';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  icon?: IconName;
  /** While a promise that it returns is pending the control is busy, and a rejection is shown to the user. */
  onPress: () => unknown;
  destructive?: boolean;
}

/** An entry may be switched off with `condition && action`. */
export type Actions = (Action | false | null | undefined)[];

interface ButtonProps extends Action {
  kind?: 'filled' | 'outlined' | 'plain';
  busy?: boolean;
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  destructive,
  kind = 'filled',
  busy,
  grow,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const [running, run] = useTask();
  const accent = destructive ? colors.tones.danger.strong : colors.primary;
  const color = kind === 'filled' ? colors.onStrong : accent;
  const looks = {
    filled: { backgroundColor: accent },
    outlined: { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 },
    plain: styles.plain,
  };
  const waiting = Boolean(busy) || running;
  return (
    <Touchable
      aria-label={label}
      aria-busy={waiting}
      onPress={() => !waiting && run(onPress)}
      style={[styles.button, looks[kind], grow && styles.grow, style]}
    >
      {waiting ? (
        <ActivityIndicator size={18} color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText variant="strong" center style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: TOUCH,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADIUS,
  },
  plain: { paddingHorizontal: 8 },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 12 },
  label: { flexShrink: 1 },
});
