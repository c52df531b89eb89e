import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { TOUCH } from '@/constants/Layout';
import { useDesktop } from '@/hooks/appearance';
import { gridColumns } from './grid';

interface GridFrameProps {
  children: ReactNode;
}

/** The table around the rows on a desktop. A phone's cards need none. */
export function GridFrame({ children }: GridFrameProps): ReactElement {
  if (!useDesktop()) return <>{children}</>;
  return (
    <Card style={styles.table}>
      <Row gap={0} style={styles.header}>
        {Object.values(gridColumns).map(({ title, style }) => (
          <View key={title} style={[style, styles.title]}>
            <AppText variant="small" muted>
              {title}
            </AppText>
          </View>
        ))}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: {
    flexGrow: Platform.OS === 'web' ? 0 : 1,
    flexShrink: 1,
    gap: 0,
    padding: 0,
    marginHorizontal: 24,
    marginBottom: 16,
    overflow: 'hidden',
  },
  header: { paddingLeft: TOUCH - 4, paddingRight: TOUCH },
  title: { paddingHorizontal: 8, paddingVertical: 10 },
});
