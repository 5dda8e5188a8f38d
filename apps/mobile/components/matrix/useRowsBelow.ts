import { startTransition, useCallback, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** A row whose text is all in sight counts as seen, even if its padding is cut. */
const PADDING = 6;

/** Counts the rows of a scrolling list that lie below its visible part, or under its foot. */
export function useRowsBelow(drawn: readonly { id: string }[], total: number, footHeight: number) {
  const measured = useRef({ heights: new Map<string, number>(), viewport: 0, offset: 0 });
  const [below, setBelow] = useState(0);
  const [footReach, setFootReach] = useState(footHeight);

  const recount = useCallback(() => {
    const { heights, viewport, offset } = measured.current;
    // A covered screen measures nothing.
    if (viewport === 0) return;
    let bottom = -offset - PADDING;
    const bottoms = drawn.map(({ id }) => (bottom += heights.get(id) ?? footHeight));
    const allFit = drawn.length === total && bottom <= viewport;
    const whole = bottoms.filter((edge) => edge <= viewport - footHeight);
    // At rest the foot reaches up to the last whole row, so that no row shows cut in half.
    const lastEdge = offset < 1 ? whole.at(-1) : undefined;
    startTransition(() => {
      setBelow(allFit ? 0 : total - whole.length);
      setFootReach(Math.max(footHeight, lastEdge ? viewport - lastEdge - PADDING + 1 : 0));
    });
  }, [drawn, footHeight, total]);

  const latestRecount = useRef(recount);
  useEffect(() => {
    latestRecount.current = recount;
    recount();
  }, [recount]);

  // The same function for as long as the list lives, so that an edit draws no other row again.
  const onRowMeasured = useCallback((id: string, height: number) => {
    measured.current.heights.set(id, height);
    latestRecount.current();
  }, []);

  return {
    below,
    footReach,
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      measured.current.viewport = nativeEvent.layout.height;
      recount();
    },
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      measured.current.offset = nativeEvent.contentOffset.y;
      recount();
    },
    onRowMeasured,
  };
}
