import { useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet } from 'react-native';
import { useDesktop } from '@/hooks/appearance';
import { useTask } from '@/hooks/form';
import { isFiltered, useUrlFilters, type LoadedList } from '@/hooks/lists';
import { useScrollMemory } from '@/hooks/scrollMemory';
import { AppText } from './AppText';
import { Card } from './Card';
import { PAGE_END_SPACE } from './Page';
import { Placeholder, type PlaceholderProps } from './Placeholder';
import { TableHeader } from './TableHeader';
import { TableRow, type TableColumn } from './TableRow';
import { Waiting } from './Waiting';

interface RecordListProps<Item> {
  list: LoadedList<Item>;
  columns: TableColumn<Item>[];
  card: (item: Item) => ReactNode;
  onOpen: (item: Item) => void;
  empty: PlaceholderProps;
}

/** Cards on a phone and a sortable table on a desktop, with the loading, empty, error and offline states. */
export function RecordList<Item extends { id: string }>({
  list,
  columns,
  card,
  onOpen,
  empty,
}: RecordListProps<Item>): ReactElement {
  const desktop = useDesktop();
  const [filters, choose] = useUrlFilters();
  const [refreshing, refresh] = useTask();
  const ref = useRef<FlatList>(null);
  const scrollMemory = useScrollMemory(ref);
  const failed = list.error !== null && !list.offline;

  if (list.items.length === 0) {
    if (list.loading || failed) return <Waiting {...list} />;
    if (!isFiltered(filters))
      return (
        <Placeholder
          {...empty}
          {...(list.offline && { icon: 'offline', text: 'Sin conexión, y sin registros guardados en este equipo.' })}
        />
      );
    const clear = (): void => choose(Object.fromEntries(Object.keys(filters).map((name) => [name, undefined])));
    return (
      <Placeholder
        icon="search"
        text="Nada coincide con estos filtros."
        action={{ label: 'Quitar filtros', onPress: clear }}
      />
    );
  }

  const offlineNote = (
    <AppText variant="small" muted center style={styles.note}>
      Sin conexión: se muestra lo guardado en este equipo.
    </AppText>
  );
  const rows = (
    <FlatList
      ref={ref}
      {...scrollMemory}
      {...(Platform.OS !== 'web' && { refreshing, onRefresh: () => refresh(list.retry) })}
      data={list.items}
      initialNumToRender={16}
      onEndReached={list.error ? undefined : list.loadMore}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={!desktop && styles.cards}
      ListFooterComponent={failed ? <Waiting {...list} /> : list.offline ? offlineNote : null}
      renderItem={({ item }) =>
        desktop ? (
          <TableRow item={item} columns={columns} onPress={() => onOpen(item)} />
        ) : (
          <Card role="link" onPress={() => onOpen(item)}>
            {card(item)}
          </Card>
        )
      }
    />
  );
  if (!desktop) return rows;
  return (
    <Card style={styles.table}>
      <TableHeader columns={columns} />
      {rows}
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8, paddingHorizontal: 16, paddingTop: 12, paddingBottom: PAGE_END_SPACE },
  table: { flexShrink: 1, gap: 0, padding: 0, marginHorizontal: 24, marginBottom: 24, overflow: 'hidden' },
  note: { padding: 12 },
});
