import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/Colors';
import { icons, type IconName } from '@/constants/Icons';
import { useColors } from '@/hooks/appearance';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

export function Icon({ name, size = 20, tone = 'neutral', color }: IconProps): ReactElement {
  const Glyph = icons[name];
  const { strong } = useColors().tones[tone];
  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? strong} />
    </View>
  );
}
