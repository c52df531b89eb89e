import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { Tone } from '@/constants/Colors';
import { typography } from '@/constants/Theme';
import { useColors } from '@/hooks/appearance';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  muted?: boolean;
  center?: boolean;
  /** Takes the free width of its row, and wraps in it. */
  grow?: boolean;
}

export function AppText({ variant = 'body', tone, muted, center, grow, style, ...props }: AppTextProps): ReactElement {
  const colors = useColors();
  const color = tone ? colors.tones[tone].strong : colors[muted ? 'muted' : 'text'];
  return (
    <Text
      {...props}
      style={[typography[variant], { color }, center && { textAlign: 'center' }, grow && { flex: 1 }, style]}
    />
  );
}
