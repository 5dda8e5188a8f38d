import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { isInFront } from './useIsInFront';

const APP_NAME = 'Fourmost';

function focusHeading(screen: HTMLElement) {
  const heading = screen.querySelector<HTMLElement>('[aria-level="1"]');
  if (!heading) return;
  heading.tabIndex = -1;
  heading.style.outline = 'none';
  heading.focus({ preventScroll: true });
}

function takeFocus(screen: HTMLElement, lastFocused: HTMLElement | undefined) {
  const hasFocus = () => screen.contains(document.activeElement);
  if (!screen.isConnected || hasFocus() || document.querySelector('[aria-modal]')) return;
  // At each layout, Chrome searches the whole page for a place for a caret that has lost its field.
  getSelection()?.removeAllRanges();
  lastFocused?.focus({ preventScroll: true });
  if (!hasFocus()) focusHeading(screen);
}

const afterPaint = (work: () => void) => requestAnimationFrame(() => setTimeout(work));

/**
 * Does for a screen that comes to the front what a browser does for a page: names the window, and
 * moves the focus to its start, or back to where it was left. Returns the ref for its frame.
 */
export function useArrival(title: string | undefined) {
  const frame = useRef<HTMLElement>(null);
  const navigation = use(NavigationContext);

  useEffect(() => {
    const nameWindow = () => (document.title = title ? `${title} · ${APP_NAME}` : APP_NAME);
    if (isInFront(navigation)) nameWindow();
    return navigation?.addListener('focus', nameWindow);
  }, [navigation, title]);

  useEffect(() => {
    const screen = frame.current;
    if (!screen) return;
    let lastFocused: HTMLElement | undefined;
    screen.addEventListener('focusin', ({ target }) => (lastFocused = target as HTMLElement));
    // Moving the focus takes a while, and the screen can be seen without it.
    const arrive = () => afterPaint(() => isInFront(navigation) && takeFocus(screen, lastFocused));
    arrive();
    return navigation?.addListener('focus', arrive);
  }, [navigation]);

  return frame;
}
