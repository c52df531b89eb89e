import type { Answer, ChecklistItem } from '@treile/domain';
import { memo, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Column';
import { Section } from '@/components/ui/Section';
import { useDesktop, useGutter } from '@/hooks/appearance';
import { AnswerCard } from './AnswerCard';
import { LockedAnswerCard } from './LockedAnswerCard';

export interface ChecklistHandle {
  /** Scrolls to the next item that is wanted after the last one shown, going round at the end. */
  showNext: (wanted: (item: ChecklistItem) => boolean) => void;
}

interface ChecklistProps {
  auditId: string;
  items: ChecklistItem[];
  header?: ReactElement;
  locked?: { answers: Answer[]; onPress?: () => void };
  ref?: Ref<ChecklistHandle>;
}

const MEASURE_MS = 60;

/** Memoized, and each editable card reads its own answer, so a tap costs the same however long the list is. */
export const Checklist = memo(function Checklist({
  auditId,
  items,
  header,
  locked,
  ref,
}: ChecklistProps): ReactElement {
  const list = useRef<FlatList<ChecklistItem>>(null);
  const lastShown = useRef(-1);
  const padding = { paddingHorizontal: useGutter(), paddingTop: useDesktop() ? 0 : 16 };
  const scrollTo = (index: number): void => list.current?.scrollToIndex({ index, viewOffset: 8, animated: false });

  useImperativeHandle(ref, () => ({
    showNext(wanted) {
      const ahead = items.findIndex((item, index) => index > lastShown.current && wanted(item));
      lastShown.current = ahead >= 0 ? ahead : items.findIndex(wanted);
      if (lastShown.current >= 0) scrollTo(lastShown.current);
    },
  }));

  return (
    <FlatList
      ref={list}
      data={items}
      windowSize={9}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.row}
      // Cards differ in height, so one that has not been drawn yet is approached until it has.
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
        setTimeout(() => index === lastShown.current && scrollTo(index), MEASURE_MS);
      }}
      renderItem={({ item, index }) => (
        <Column gap={8} style={styles.row}>
          {item.section !== '' && item.section !== items[index - 1]?.section && <Section title={item.section} />}
          {locked ? (
            <LockedAnswerCard
              item={item}
              number={index + 1}
              answer={locked.answers.find(({ itemId }) => itemId === item.id)}
              onPress={locked.onPress}
            />
          ) : (
            <AnswerCard auditId={auditId} item={item} number={index + 1} />
          )}
        </Column>
      )}
    />
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: 12 },
});
