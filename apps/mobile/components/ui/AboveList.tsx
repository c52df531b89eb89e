import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDesktop } from '@/hooks/appearance';
import { Column } from './Column';

interface AboveListProps {
  children: ReactNode;
}

/** Cards between a screen's heading and its filters. It takes no room when there are none. */
export function AboveList({ children }: AboveListProps): ReactElement | null {
  const style = useDesktop() ? styles.desktop : styles.phone;
  return Children.toArray(children).length === 0 ? null : (
    <Column gap={8} style={style}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  desktop: { paddingHorizontal: 24, paddingBottom: 16 },
  phone: { paddingHorizontal: 16, paddingTop: 12 },
});
