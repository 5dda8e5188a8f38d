import type { NoteDraft } from '@fourmost/core/drafts';
import { useEffect } from 'react';

/**
 * Saves when the tab is hidden or closed. A browser need not finish a write that starts that late,
 * so the user is asked too, and the typing is left where a reload of the tab finds it.
 */
export function useLastChance(draft: NoteDraft) {
  useEffect(() => {
    const key = `typing:${draft.state.id}`;
    const forget = () => sessionStorage.removeItem(key);
    const cutOff = sessionStorage.getItem(key);
    if (cutOff) draft.resume(JSON.parse(cutOff) as NoteDraft['typing']);
    forget();

    function beforeUnload(event: BeforeUnloadEvent) {
      if (!draft.isUnsaved) return forget();
      const { typing } = draft;
      event.preventDefault();
      draft.save();
      sessionStorage.setItem(key, JSON.stringify(typing));
    }

    const listening = new AbortController();
    const { signal } = listening;
    document.addEventListener('visibilitychange', () => draft.save(), { signal });
    document.addEventListener('input', forget, { signal });
    window.addEventListener('beforeunload', beforeUnload, { signal });
    return () => {
      listening.abort();
      forget();
    };
  }, [draft]);
}
