import { defaultRangeExtractor, useVirtualizer, type Range } from '@tanstack/react-virtual';
import { memo, useCallback, useDeferredValue, useEffect, useRef, type CSSProperties } from 'react';
import { Dimensions } from 'react-native';
import { View } from './View';
import type { VirtualListProps } from './VirtualList';

const USUAL_ROW_HEIGHT = 72;
const USUAL_SHARE_OF_WINDOW = 0.75;
const ROWS_AHEAD = 4;

/** The header is place 0. It is always drawn, so that it keeps its state. */
const withHeader = (range: Range) => [...new Set([0, ...defaultRangeExtractor(range)])];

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
  'use no memo';
  const scroller = useRef<HTMLDivElement>(null);
  const list = useVirtualizer({
    count: items.length + 1,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback((place: number) => items[place - 1]?.id ?? place, [items]),
    estimateSize: (place) => (place > 0 || header ? USUAL_ROW_HEIGHT : 0),
    initialRect: { width: 0, height: Dimensions.get('window').height * USUAL_SHARE_OF_WINDOW },
    overscan: useDeferredValue(ROWS_AHEAD, 0),
    rangeExtractor: withHeader,
  });
  useEffect(() => {
    if (list.scrollOffset) list.scrollToOffset(0);
  }, [list, query]);

  const [head, ...rows] = list.getVirtualItems();
  const undrawn = {
    paddingTop: rows[0] && head && rows[0].start - head.end,
    paddingBottom: list.getTotalSize() - ((rows.at(-1) ?? head)?.end ?? 0),
  };

  return (
    <div ref={scroller} style={SCROLLER}>
      <View style={contentStyle}>
        <div ref={list.measureElement} data-index={0} className="view">
          {header}
        </div>
        <div style={undrawn}>
          {rows.map(({ key, index }) => (
            <div key={key} ref={list.measureElement} data-index={index}>
              <Row item={items[index - 1]} index={index - 1} renderItem={renderItem} />
            </div>
          ))}
        </div>
        {footer}
      </View>
    </div>
  );
}

const SCROLLER: CSSProperties = {
  flex: 1,
  overflow: 'hidden auto',
  contain: 'strict',
  // The virtualizer itself keeps the rows in place when one above them changes height.
  overflowAnchor: 'none',
};
