import { useEffect } from 'react';
import { ROUTES } from './routes';
import { TABS } from './tabs';

/** By then the first screen has been drawn. */
const DELAY_MS = 300;

const LIKELY = ['NewTask', 'TaskDetail', 'EditTask', 'Search', 'Quadrant', 'Due', 'Review'];
const LESS_LIKELY = ['Project', 'Note', 'Contact', 'Insights'];

async function preload() {
  const named = (names: string[]) => names.map((name) => ROUTES[name]);
  for (const route of [...named(LIKELY), ...Object.values(TABS), ...named(LESS_LIKELY)]) {
    await route?.screen.preload?.();
  }
}

/** Loads the everyday screens ahead of their first tap, one at a time so that none holds up input. */
export function usePreloading(isSignedIn: boolean) {
  useEffect(() => {
    if (!isSignedIn) return;
    // A screen that fails to load says so when it is opened.
    const timer = setTimeout(() => preload().catch(() => {}), DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSignedIn]);
}
