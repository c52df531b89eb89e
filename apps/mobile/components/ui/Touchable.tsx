import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be pressed and shows it. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed, hovered }) => [style, hovered && styles.hovered, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { boxShadow: 'inset 0 0 0 999px rgba(110, 140, 160, 0.1)' },
  pressed: { opacity: 0.7 },
});
