import { useEffect, useRef, type CSSProperties } from 'react';
import type { DragSurfaceProps, Point } from './dragEvents';
import { LiftedTask } from './LiftedTask';
import { useHeldPointer } from './useHeldPointer';
import { watchPointerDrags } from './watchPointerDrags';

/** On pointer events: gesture-handler and Reanimated would add 200 kB to the first download. */
export function DragSurface({ events, lifted, children }: DragSurfaceProps) {
  const surface = useRef<HTMLDivElement>(null);
  const follower = useRef<HTMLDivElement>(null);
  useHeldPointer(lifted !== undefined);

  useEffect(() => {
    if (!surface.current) return;
    function onMove(point: Point) {
      follower.current?.style.setProperty('translate', `${point.x}px ${point.y}px`);
      events.onMove(point);
    }
    return watchPointerDrags(surface.current, { ...events, onMove });
  }, [events]);

  return (
    <div ref={surface} style={styles.surface}>
      {children}
      <div ref={follower} style={styles.follower}>
        {lifted && (
          <LiftedTask task={lifted} isStill={matchMedia('(prefers-reduced-motion)').matches} />
        )}
      </div>
    </div>
  );
}

const styles = {
  surface: {
    position: 'relative',
    display: 'flex',
    flex: 1,
    minHeight: 0,
    userSelect: 'none',
    WebkitUserSelect: 'none',
    WebkitTouchCallout: 'none',
  },
  follower: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
} satisfies Record<string, CSSProperties>;
