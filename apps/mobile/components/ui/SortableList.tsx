import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TOUCH } from '@/constants/Layout';
import { Icon } from './Icon';
import type { SortableListProps } from './sortable';

export function SortableList<Item extends { id: string }>({
  items,
  renderItem,
  onMove,
}: SortableListProps<Item>): ReactElement {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <DraggableFlatList
        data={items}
        keyExtractor={({ id }) => id}
        containerStyle={styles.fill}
        windowSize={7}
        activationDistance={12}
        keyboardShouldPersistTaps="handled"
        onDragEnd={({ data, from, to }) => from !== to && onMove?.(data[to]?.id ?? '', data[to - 1]?.id ?? null)}
        renderItem={({ item, getIndex, drag }) =>
          renderItem(
            item,
            items[(getIndex() ?? 0) - 1],
            onMove ? (
              <Pressable aria-label="Mover" delayLongPress={120} onLongPress={drag} style={styles.handle}>
                <Icon name="grip" />
              </Pressable>
            ) : null,
          )
        }
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  handle: { alignItems: 'center', justifyContent: 'center', width: TOUCH - 4, minHeight: TOUCH },
});
