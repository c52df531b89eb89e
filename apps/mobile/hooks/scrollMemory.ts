import type { RefObject } from 'react';
import type { FlatList, ScrollViewProps } from 'react-native';

export type ScrollMemory = (
  list: RefObject<FlatList | null>,
) => Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange'>;

/** Keeps the place in a list across a reload. A phone has none, and its lists stay mounted behind a record. */
export const useScrollMemory: ScrollMemory = () => ({});
