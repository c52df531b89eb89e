import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface ColumnProps extends ViewProps {
  gap?: number;
  grow?: boolean;
}

export function Column({ gap = 12, grow, style, ...props }: ColumnProps): ReactElement {
  return <View {...props} style={[{ gap }, grow && { flex: 1 }, style]} />;
}
