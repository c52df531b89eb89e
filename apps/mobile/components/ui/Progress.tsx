import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/Colors';
import { useColors } from '@/hooks/appearance';

interface ProgressProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function Progress({ label, value, tone = 'info' }: ProgressProps): ReactElement {
  const { border, tones } = useColors();
  const percent = Math.round(value * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ backgroundColor: border }}
    >
      <View style={[styles.done, { width: `${percent}%`, backgroundColor: tones[tone].strong }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  done: { height: 4 },
});
