import { useVirtualizer } from '@tanstack/react-virtual';
import {
  memo,
  useCallback,
  useEffect,
  useRef,
  useState,
  type KeyboardEvent,
  type PointerEvent,
  type ReactElement,
} from 'react';
import useLatestCallback from 'use-latest-callback';
import { TOUCH } from '@/constants/Layout';
import { useColors } from '@/hooks/appearance';
import { Icon } from './Icon';
import type { SortableListProps } from './sortable';

interface RowProps<Item> extends Pick<SortableListProps<Item>, 'renderItem'> {
  item: Item;
  above: Item | undefined;
  onGrab?: (id: string, event: PointerEvent | KeyboardEvent) => void;
}

const EDGE = 56;
const SCROLL_STEP = 12;
const handleStyle = {
  display: 'grid',
  placeItems: 'center',
  flex: 'none',
  width: TOUCH - 4,
  height: TOUCH,
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'grab',
  touchAction: 'none',
};

function Row<Item extends { id: string }>({ item, above, renderItem, onGrab }: RowProps<Item>): ReactElement {
  const grab = (event: PointerEvent | KeyboardEvent): void => onGrab?.(item.id, event);
  const handle = (
    <button
      aria-label="Mover"
      title="Arrastre, o use las flechas"
      onPointerDown={grab}
      onKeyDown={grab}
      style={handleStyle}
    >
      <Icon name="grip" size={18} />
    </button>
  );
  return renderItem(item, above, onGrab ? handle : null);
}

const SteadyRow = memo(Row) as typeof Row;

/** Draws only the rows in view. A row moves by its handle, with a mouse, a finger or the arrow keys. */
export function SortableList<Item extends { id: string }>({
  items,
  renderItem,
  onMove,
  shownId,
  usualHeight,
}: SortableListProps<Item>): ReactElement {
  const { primary } = useColors();
  const scroller = useRef<HTMLDivElement>(null);
  const [drag, setDrag] = useState<{ id: string; offset: number }>();
  const list = useVirtualizer({
    count: items.length,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback((index: number) => items[index]?.id ?? index, [items]),
    estimateSize: () => usualHeight,
    // A screen that is hidden behind another measures as nothing, and would then draw every row.
    measureElement: (element) => (element as HTMLElement).offsetHeight || usualHeight,
    overscan: 4,
  });
  const show = useLatestCallback((id?: string) => {
    const index = items.findIndex((item) => item.id === id);
    if (index >= 0) list.scrollToIndex(index);
  });
  useEffect(() => show(shownId), [shownId, show]);

  function startDrag(id: string, startY: number, box: HTMLElement): void {
    const ended = new AbortController();
    let pointerY = startY;
    let afterId: string | null = id;
    const follow = (): void => {
      const y = pointerY - box.getBoundingClientRect().top + box.scrollTop;
      const under = list.getVirtualItemForOffset(y);
      if (!under || pointerY === startY) return;
      const lowerHalf = y > under.start + under.size / 2;
      afterId = items[lowerHalf ? under.index : under.index - 1]?.id ?? null;
      setDrag({ id, offset: lowerHalf ? under.end : under.start });
    };
    const edgeScroll = setInterval(() => {
      const { top, bottom } = box.getBoundingClientRect();
      if (pointerY === startY || (pointerY > top + EDGE && pointerY < bottom - EDGE)) return;
      box.scrollTop += pointerY < top + EDGE ? -SCROLL_STEP : SCROLL_STEP;
      follow();
    }, 16);
    const end = ({ type }: Event): void => {
      ended.abort();
      clearInterval(edgeScroll);
      setDrag(undefined);
      const wasAfter = items[items.findIndex((item) => item.id === id) - 1]?.id ?? null;
      if (type === 'pointerup' && afterId !== id && afterId !== wasAfter) onMove?.(id, afterId);
    };
    window.addEventListener(
      'pointermove',
      (event) => {
        pointerY = event.clientY;
        follow();
      },
      ended,
    );
    window.addEventListener('pointerup', end, ended);
    window.addEventListener('pointercancel', end, ended);
  }

  const onGrab = useLatestCallback((id: string, event: PointerEvent | KeyboardEvent) => {
    if (!('key' in event)) return startDrag(id, event.clientY, scroller.current as HTMLElement);
    const step = { ArrowUp: -1, ArrowDown: 1 }[event.key];
    const to = items.findIndex((item) => item.id === id) + (step ?? 0);
    if (!step || !items[to]) return;
    event.preventDefault();
    onMove?.(id, items[step < 0 ? to - 1 : to]?.id ?? null);
    list.scrollToIndex(to);
  });

  return (
    <div ref={scroller} tabIndex={onMove ? undefined : 0} style={{ flex: '0 1 auto', minHeight: 0, overflowY: 'auto' }}>
      <div style={{ position: 'relative', height: list.getTotalSize() }}>
        {list.getVirtualItems().map(({ key, index, start }) => (
          <div
            key={key}
            ref={list.measureElement}
            data-index={index}
            style={{ position: 'absolute', top: start, width: '100%', opacity: key === drag?.id ? 0.4 : 1 }}
          >
            <SteadyRow
              item={items[index] as Item}
              above={items[index - 1]}
              renderItem={renderItem}
              onGrab={onMove && onGrab}
            />
          </div>
        ))}
        {drag && (
          <div
            style={{
              position: 'absolute',
              top: Math.max(0, drag.offset - 3),
              width: '100%',
              height: 3,
              background: primary,
            }}
          />
        )}
      </div>
    </div>
  );
}
