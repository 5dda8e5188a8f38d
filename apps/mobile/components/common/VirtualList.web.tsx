import { memo, useEffect, useRef, type CSSProperties, type KeyboardEvent } from 'react';
import { useRowsInSight } from './useRowsInSight';
import { View } from './View';
import type { VirtualListProps } from './VirtualList';

const Row = memo(function Row({
  renderItem,
  ...place
}: Pick<VirtualListProps<unknown>, 'renderItem'> & { item: unknown; index: number }) {
  return renderItem(place);
});

/**
 * The rows lie in the page's own flow, so the first frame is right before any is measured.
 * FlashList would lay the page out four or five times first.
 */
export function VirtualList<T extends { id: string }>({
  items,
  renderItem,
  header,
  footer,
  contentStyle,
  query,
}: VirtualListProps<T>) {
  const scroller = useRef<HTMLDivElement>(null);
  const { rows, measureRow, goToEnd, room } = useRowsInSight(scroller, items, !!header);
  useEffect(() => {
    const list = scroller.current;
    return () => list?.scrollTo({ top: 0 });
  }, [query]);

  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== 'End') return;
    event.preventDefault();
    goToEnd();
  }

  return (
    <div ref={scroller} tabIndex={-1} onKeyDown={onKeyDown} style={SCROLLER}>
      <View style={contentStyle}>
        <div ref={measureRow} data-index={0} className="view">
          {header}
        </div>
        <div style={{ ...room, boxSizing: 'border-box' }}>
          {rows.map(({ key, place }) => (
            <div key={key} ref={measureRow} data-index={place} style={ROW}>
              <Row item={items[place - 1]} index={place - 1} renderItem={renderItem} />
            </div>
          ))}
        </div>
        {footer}
      </View>
    </div>
  );
}

/** Lets the browser keep a row's painting while others come and go. */
const ROW: CSSProperties = { contain: 'content' };

const SCROLLER: CSSProperties = {
  flex: 1,
  overflow: 'hidden auto',
  contain: 'strict',
  willChange: 'scroll-position',
  // The virtualizer itself keeps the rows in place when one above them changes height.
  overflowAnchor: 'none',
};
