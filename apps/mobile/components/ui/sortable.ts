import type { ReactElement } from 'react';

export interface SortableListProps<Item> {
  items: Item[];
  /** `handle` is the grip to place in the row. There is none without `onMove`. */
  renderItem: (item: Item, above: Item | undefined, handle: ReactElement | null) => ReactElement;
  /** `afterId` is the item that it now follows, or null at the top. */
  onMove?: (id: string, afterId: string | null) => void;
  /** Brought into view when it changes. */
  shownId?: string;
  usualHeight: number;
}
