import { useEffect, useRef } from 'react';
import { useIsInFront } from './useIsInFront';

const APP_NAME = 'Fourmost';

function focusHeading(screen: HTMLElement) {
  const heading = screen.querySelector<HTMLElement>('[aria-level="1"]');
  if (!heading) return;
  heading.tabIndex = -1;
  heading.style.outline = 'none';
  heading.focus({ preventScroll: true });
}

/**
 * Does for a screen that comes to the front what a browser does for a page: names the window, and
 * moves the focus to its start, or back to where it was left. Returns the ref for its frame.
 */
export function useArrival(title: string | undefined) {
  const frame = useRef<HTMLElement>(null);
  const lastFocused = useRef<HTMLElement>(null);
  const isInFront = useIsInFront();

  useEffect(() => {
    if (isInFront) document.title = title ? `${title} · ${APP_NAME}` : APP_NAME;
  }, [isInFront, title]);

  useEffect(() => {
    const screen = frame.current;
    const remember = ({ target }: FocusEvent) => (lastFocused.current = target as HTMLElement);
    screen?.addEventListener('focusin', remember);
    return () => screen?.removeEventListener('focusin', remember);
  }, []);

  useEffect(() => {
    const screen = frame.current;
    if (!isInFront || !screen) return;
    // A frame later, the navigator has uncovered the screen.
    const request = requestAnimationFrame(() => {
      const hasFocus = () => screen.contains(document.activeElement);
      if (hasFocus() || document.querySelector('[aria-modal]')) return;
      lastFocused.current?.focus({ preventScroll: true });
      if (!hasFocus()) focusHeading(screen);
    });
    return () => cancelAnimationFrame(request);
  }, [isInFront]);

  return frame;
}
