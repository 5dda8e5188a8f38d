import { defaultRangeExtractor, useVirtualizer, type Range } from '@tanstack/react-virtual';
import { useCallback, useDeferredValue, useEffect, useRef, type RefObject } from 'react';
import { Dimensions } from 'react-native';

const USUAL_ROW_HEIGHT = 72;
const USUAL_SHARE_OF_WINDOW = 0.6;
const ROWS_AHEAD = 8;

/** The header is place 0. It is always drawn, so that it keeps its state. */
const withHeader = (range: Range) => [...new Set([0, ...defaultRangeExtractor(range)])];

/** Which of a browser's long list to draw, and the room that the rest takes. */
export function useRowsInSight(
  scroller: RefObject<HTMLElement | null>,
  items: readonly { id: string }[],
  hasHeader: boolean,
) {
  'use no memo';
  const hasShownRows = useDeferredValue(items.length > 0, false);
  const rowHeight = useRef(USUAL_ROW_HEIGHT);
  const scrolled = useRef({ top: 0, step: 0 });
  // eslint-disable-next-line react-hooks/incompatible-library -- hence the directive
  const list = useVirtualizer({
    count: items.length + 1,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback((place: number) => items[place - 1]?.id ?? place, [items]),
    estimateSize: (place) => (place > 0 || hasHeader ? rowHeight.current : 0),
    initialRect: { width: 0, height: Dimensions.get('window').height * USUAL_SHARE_OF_WINDOW },
    overscan: hasShownRows ? ROWS_AHEAD : 0,
    rangeExtractor: withHeader,
    onChange({ scrollOffset }) {
      const step = (scrollOffset ?? 0) - scrolled.current.top;
      if (step !== 0) scrolled.current = { top: scrollOffset ?? 0, step };
    },
  });

  // The first rows stand for all that have not been measured.
  useEffect(() => {
    const rows = list.getVirtualItems().slice(1);
    if (!hasShownRows || rows.length === 0) return;
    rowHeight.current = Math.round(rows.reduce((sum, { size }) => sum + size, 0) / rows.length);
    list.measure({ keepMeasured: true });
  }, [hasShownRows, list]);

  // Making up for a row's real height cuts short the browser's own glide to the top, so it is
  // done only at reading speed.
  list.shouldAdjustScrollPositionOnItemSizeChange = ({ start }) => {
    const { top, step } = scrolled.current;
    return start < top && Math.abs(step) < (list.scrollRect?.height ?? 0);
  };

  // A scroll bar's thumb falls behind the mouse if the height changes while it is dragged.
  const restingHeight = useRef(0);
  const isDragged = list.isScrolling && scroller.current?.matches(':active');
  if (!isDragged) restingHeight.current = list.getTotalSize();

  const measureRow = useCallback(
    (row: HTMLDivElement) => {
      list.measureElement(row);
      return () => {
        // Or the keys would stop scrolling once the focused row is out of sight.
        if (list.isScrolling && row.contains(document.activeElement)) {
          scroller.current?.focus({ preventScroll: true });
        }
        list.measureElement(null);
      };
    },
    [list, scroller],
  );

  const [head, ...rows] = list.getVirtualItems();
  const headHeight = head?.end ?? 0;
  return {
    rows: rows.map(({ key, index }) => ({ key, place: index })),
    measureRow,
    /** The browser itself would stop where the estimate had put the end. */
    goToEnd: () => list.scrollToIndex(items.length, { align: 'end' }),
    room: {
      paddingTop: (rows[0]?.start ?? headHeight) - headHeight,
      minHeight: restingHeight.current - headHeight,
    },
  };
}
