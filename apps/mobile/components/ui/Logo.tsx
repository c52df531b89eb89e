import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { palettes } from '@/constants/Colors';

interface LogoProps {
  size?: number;
}

const LAPWING =
  'M6 11c7 3 12 3 18 2 6-1 11 2 12 8l8 3-9 2c-2 4-2 8 0 13 1 3 1 6 0 9H11c2-8 7-12 7-20 0-4 0-7 1-10-5 0-10-3-13-7z';

export function Logo({ size = 32 }: LogoProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden style={{ flexShrink: 0 }}>
      <Rect width={48} height={48} rx={11} fill={palettes.light.primary} />
      <Path d={LAPWING} fill={palettes.light.surface} />
      <Circle cx={29} cy={20.5} r={2.3} fill="#D9381E" />
    </Svg>
  );
}
