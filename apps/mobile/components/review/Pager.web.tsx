import { useLayoutEffect, useRef, useState, type CSSProperties, type UIEvent } from 'react';
import type { PagerProps } from './Pager';

/** The browser's own scroll snapping. Neighbouring pages are drawn only during a swipe. */
export function Pager({ position, onTurn, children }: PagerProps) {
  const strip = useRef<HTMLDivElement>(null);
  const [isSwiping, setSwiping] = useState(false);
  useLayoutEffect(() => {
    strip.current?.scrollTo({ left: position * strip.current.clientWidth });
  }, [position]);

  function follow({ currentTarget: { scrollLeft, clientWidth } }: UIEvent<HTMLDivElement>) {
    const offset = scrollLeft / clientWidth;
    const nearest = Math.round(offset);
    const hasLanded = Math.abs(offset - nearest) < 0.02;
    setSwiping(!hasLanded);
    if (hasLanded && nearest !== position) onTurn(nearest);
  }

  return (
    <div ref={strip} onScroll={follow} style={styles.strip}>
      {children.map((page, index) => (
        <div key={page.key} inert={index !== position} style={styles.page}>
          {Math.abs(index - position) <= Number(isSwiping) && page}
        </div>
      ))}
    </div>
  );
}

const styles = {
  strip: {
    flex: 1,
    minHeight: 0,
    display: 'flex',
    overflowX: 'auto',
    overscrollBehaviorX: 'contain',
    scrollSnapType: 'x mandatory',
    scrollbarWidth: 'none',
  },
  page: {
    flex: '0 0 100%',
    minWidth: 0,
    display: 'flex',
    flexDirection: 'column',
    scrollSnapAlign: 'start',
    scrollSnapStop: 'always',
  },
} satisfies Record<string, CSSProperties>;
