import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '@/components/ui/Row';
import { useColors } from '@/hooks/appearance';

interface HeaderBarProps {
  children: ReactNode;
}

export function HeaderBar({ children }: HeaderBarProps): ReactElement {
  const { surface, border } = useColors();
  return (
    <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top, backgroundColor: surface, borderColor: border }]}>
      <Row gap={0} style={styles.content}>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  content: { minHeight: 60, paddingHorizontal: 4 },
});
