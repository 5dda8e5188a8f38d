import { useEffect, useRef } from 'react';

/** Keeps the browser from scrolling under a dragging finger, and from taking the drop as a click. */
export function useHeldPointer(isDragging: boolean) {
  const isHeld = useRef(false);

  useEffect(() => {
    if (isDragging) isHeld.current = true;
    // The click comes right after the release that ended the drag.
    const timer = setTimeout(() => (isHeld.current = isDragging));
    return () => clearTimeout(timer);
  }, [isDragging]);

  // A browser lets a listener stop scrolling only if it was there before the touch began.
  useEffect(() => {
    const listening = new AbortController();
    const swallow = (event: Event) => {
      if (!isHeld.current) return;
      event.preventDefault();
      event.stopPropagation();
    };
    for (const type of ['touchmove', 'click', 'contextmenu']) {
      window.addEventListener(type, swallow, {
        capture: true,
        passive: false,
        signal: listening.signal,
      });
    }
    return () => listening.abort();
  }, []);
}
