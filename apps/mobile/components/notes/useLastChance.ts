import type { NoteDraft } from '@fourmost/core/drafts';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Saves when the app leaves the screen, after which the phone may end it without a word. */
export function useLastChance(draft: NoteDraft) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => draft.save());
    return () => subscription.remove();
  }, [draft]);
}
