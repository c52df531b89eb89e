import type { ChecklistItem } from '@treile/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';

export interface NumberedItem {
  item: ChecklistItem;
  number: number;
}

interface ItemCardProps extends NumberedItem {
  corner: ReactNode;
  children: ReactNode;
}

export function ItemCard({ item, number, corner, children }: ItemCardProps): ReactElement {
  return (
    <Card role="group" aria-label={`Ítem ${number}`} style={styles.card}>
      <Row top>
        <Column gap={2} grow>
          <AppText variant="lead">{`${number}. ${item.text}`}</AppText>
          {item.reference ? (
            <AppText variant="small" muted>
              {item.reference}
            </AppText>
          ) : null}
        </Column>
        {corner}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingHorizontal: 12 },
});
