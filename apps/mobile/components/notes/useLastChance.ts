import { useEffect } from 'react';
import { AppState } from 'react-native';

export interface Savable {
  isUnsaved: boolean;
  save(): void;
}

/** Saves when the app leaves the screen, after which the phone may end it without a word. */
export function useLastChance(draft: Savable) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => draft.save());
    return () => subscription.remove();
  }, [draft]);
}
