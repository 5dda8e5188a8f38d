import { useEffect, useLayoutEffect, useRef } from 'react';
import { useIsInFront } from './useIsInFront';

const APP_NAME = 'Fourmost';

function focusHeading(screen: HTMLElement) {
  const heading = screen.querySelector<HTMLElement>('[aria-level="1"]');
  if (!heading) return;
  heading.tabIndex = -1;
  heading.style.outline = 'none';
  heading.focus({ preventScroll: true });
}

/** Returns the way to call it off. */
function afterPaint(work: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const request = requestAnimationFrame(() => (timer = setTimeout(work)));
  return () => {
    cancelAnimationFrame(request);
    clearTimeout(timer);
  };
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
    // Moving the focus takes a while, and the screen can be seen without it.
    return afterPaint(() => {
      const hasFocus = () => screen.contains(document.activeElement);
      if (hasFocus() || document.querySelector('[aria-modal]')) return;
      lastFocused.current?.focus({ preventScroll: true });
      if (!hasFocus()) focusHeading(screen);
    });
  }, [isInFront]);

  useLayoutEffect(() => {
    const screen = frame.current;
    // Chrome searches the whole page for a place for a caret that has lost its field.
    return () => {
      if (screen?.contains(document.activeElement)) getSelection()?.removeAllRanges();
    };
  }, []);

  return frame;
}
