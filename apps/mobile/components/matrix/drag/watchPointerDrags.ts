import { HOLD_MS, type DragEvents, type Point } from './dragEvents';

/** A mouse that moves further lifts at once. A finger that does is scrolling. */
const SLACK = 8;

/** Reports the drags that begin in `surface`, until the returned function is called. */
export function watchPointerDrags(surface: HTMLElement, { onLift, onMove, onRelease }: DragEvents) {
  let press: PointerEvent | undefined;
  let holding: ReturnType<typeof setTimeout> | undefined;
  let isDragging = false;

  function pointOf(event: PointerEvent) {
    const { x, y } = surface.getBoundingClientRect();
    return { x: event.x - x, y: event.y - y };
  }

  function begin(event: PointerEvent) {
    if (!event.isPrimary || event.button !== 0) return;
    end(null);
    press = event;
    holding = setTimeout(() => lift(event), HOLD_MS);
  }

  function lift(event: PointerEvent) {
    clearTimeout(holding);
    isDragging = true;
    onLift();
    onMove(pointOf(event));
  }

  function move(event: PointerEvent) {
    if (event.pointerId !== press?.pointerId) return;
    if (isDragging) return onMove(pointOf(event));
    if (Math.hypot(event.x - press.x, event.y - press.y) < SLACK) return;
    if (event.pointerType === 'mouse') lift(event);
    else end(null);
  }

  function release(event: PointerEvent) {
    if (event.pointerId === press?.pointerId) end(isDragging ? pointOf(event) : null);
  }

  function end(point: Point | null) {
    clearTimeout(holding);
    if (isDragging) onRelease(point);
    isDragging = false;
    press = undefined;
  }

  const listening = new AbortController();
  const { signal } = listening;
  surface.addEventListener('pointerdown', begin, { signal });
  window.addEventListener('pointermove', move, { signal });
  window.addEventListener('pointerup', release, { signal });
  window.addEventListener('pointercancel', () => end(null), { signal });
  return () => {
    listening.abort();
    end(null);
  };
}
