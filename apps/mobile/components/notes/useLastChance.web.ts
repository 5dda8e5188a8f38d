import { useEffect } from 'react';
import type { Savable } from './useLastChance';

/** Saves when the tab is hidden or closed. */
export function useLastChance(draft: Savable) {
  useEffect(() => {
    const listening = new AbortController();
    const { signal } = listening;
    document.addEventListener('visibilitychange', () => draft.save(), { signal });
    window.addEventListener(
      'beforeunload',
      (event) => {
        // A browser need not finish a write that starts this late, so the user is asked as well.
        if (draft.isUnsaved) event.preventDefault();
        draft.save();
      },
      { signal },
    );
    return () => listening.abort();
  }, [draft]);
}
