import { useState, type ReactElement } from 'react';
import { Button } from './Button';

interface ExpandableListProps<Item> {
  items: Item[];
  initialCount: number;
  /** The label of the button that doubles the number of rendered items. */
  moreLabel: string;
  renderItem: (item: Item) => ReactElement;
}

/** A list inside a page, of which only the first items are rendered until the user asks for more. */
export function ExpandableList<Item>({
  items,
  initialCount,
  moreLabel,
  renderItem,
}: ExpandableListProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button kind="outlined" label={moreLabel} onPress={() => setVisibleCount(visibleCount * 2)} />
      )}
    </>
  );
}
