import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH } from '@/constants/Layout';
import { useUrlFilters } from '@/hooks/lists';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { columnStyle, type TableColumn } from './TableRow';
import { Touchable } from './Touchable';

interface TableHeaderProps {
  columns: TableColumn<never>[];
}

export function TableHeader({ columns }: TableHeaderProps): ReactElement {
  const [{ sort }, choose] = useUrlFilters();
  return (
    <Row gap={0} style={styles.header}>
      {columns.map((column) => {
        const ascending = sort === column.sort;
        const sorted = column.sort !== undefined && (ascending || sort === `-${column.sort}`);
        const style = [styles.cell, columnStyle(column)];
        const title = (
          <AppText variant={sorted ? 'label' : 'small'} muted={!sorted}>
            {column.title}
          </AppText>
        );
        return column.sort ? (
          <Touchable
            key={column.title}
            aria-label={`Ordenar por ${column.title}`}
            onPress={() => choose({ sort: ascending ? `-${sort}` : column.sort })}
            style={style}
          >
            {title}
            <Icon name={sorted ? (ascending ? 'up' : 'down') : 'sort'} size={14} />
          </Touchable>
        ) : (
          <Row key={column.title} style={style}>
            {title}
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 8 },
  cell: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: TOUCH },
});
