import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useColors } from '@/hooks/appearance';
import { AppText } from './AppText';
import { Row } from './Row';
import { Touchable } from './Touchable';

export interface TableColumn<Item> {
  title: string;
  /** A fixed width in pixels. Without one, the column takes `flex` shares of the rest. */
  width?: number;
  flex?: number;
  /** The list's sort key for this column. */
  sort?: string;
  cell: (item: Item) => ReactNode;
}

interface TableRowProps<Item> {
  item: Item;
  columns: TableColumn<Item>[];
  onPress: () => void;
}

export function columnStyle({ width, flex = 1 }: Pick<TableColumn<never>, 'width' | 'flex'>): ViewStyle {
  return { ...(width ? { width } : { flex }), paddingHorizontal: 8 };
}

export function TableRow<Item>({ item, columns, onPress }: TableRowProps<Item>): ReactElement {
  return (
    <Touchable role="link" onPress={onPress} style={[styles.row, { borderColor: useColors().border }]}>
      {columns.map((column) => {
        const content = column.cell(item);
        return (
          <Row key={column.title} wrap gap={4} style={columnStyle(column)}>
            {typeof content === 'string' ? (
              <AppText numberOfLines={2} grow>
                {content}
              </AppText>
            ) : (
              content
            )}
          </Row>
        );
      })}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: 8, borderTopWidth: 1 },
});
