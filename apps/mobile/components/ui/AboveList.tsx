import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useDesktop, useGutter } from '@/hooks/appearance';
import { Column } from './Column';

interface AboveListProps {
  children: ReactNode;
}

/** Cards between a screen's heading and its filters. It takes no room when there are none. */
export function AboveList({ children }: AboveListProps): ReactElement | null {
  const desktop = useDesktop();
  // The empty view draws a gap only beside children that show something.
  return (
    <Column gap={12} style={{ paddingHorizontal: useGutter() }}>
      {!desktop && <View />}
      {children}
      {desktop && <View />}
    </Column>
  );
}
