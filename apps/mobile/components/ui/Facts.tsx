import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDesktop } from '@/hooks/appearance';
import { AppText } from './AppText';
import { Column } from './Column';
import { Row } from './Row';

interface FactsProps {
  /** Label to value. Those with no value are left out. */
  facts: Record<string, string | false | null | undefined>;
  /** On a desktop; a phone has two. A value that is wider than its column takes more of the row. */
  columns?: number;
}

export function Facts({ facts, columns = 3 }: FactsProps): ReactElement {
  const minWidth = `${100 / (useDesktop() ? columns : 2)}%` as const;
  return (
    <Row wrap top gap={0} style={styles.grid}>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Column key={label} gap={0} style={[styles.fact, { minWidth }]}>
            <AppText variant="small" muted>
              {label}
            </AppText>
            <AppText selectable>{value}</AppText>
          </Column>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { marginVertical: -6 },
  fact: { maxWidth: '100%', paddingRight: 12, paddingVertical: 6 },
});
