import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS } from '@/constants/Layout';
import { useColors } from '@/hooks/appearance';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  /** More space between its parts. */
  roomy?: boolean;
  children: ReactNode;
}

export function Card({ onPress, roomy, style, ...props }: CardProps): ReactElement {
  const { surface, border } = useColors();
  const look = [styles.card, roomy && styles.roomy, { backgroundColor: surface, borderColor: border }, style];
  return onPress ? <Touchable {...props} onPress={onPress} style={look} /> : <View {...props} style={look} />;
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 16, borderWidth: 1, borderRadius: RADIUS },
  roomy: { gap: 12 },
});
