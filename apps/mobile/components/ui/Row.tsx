import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface RowProps extends ViewProps {
  gap?: number;
  wrap?: boolean;
  /** Aligns the children at the top instead of the middle. */
  top?: boolean;
}

export function Row({ gap = 8, wrap, top, style, ...props }: RowProps): ReactElement {
  return <View {...props} style={[styles.row, { gap }, wrap && styles.wrap, top && styles.top, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
