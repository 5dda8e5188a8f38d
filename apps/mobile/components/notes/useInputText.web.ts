import type { NoteDraft } from '@fourmost/core/drafts';
import { useLayoutEffect, useRef } from 'react';

/**
 * The field keeps its own text, and is told only of text from elsewhere. Given a `value`, React
 * would write the whole note into the page again at every key.
 */
export function useInputText(draft: NoteDraft) {
  const ref = useRef<HTMLTextAreaElement>(null);
  useLayoutEffect(() => {
    function show() {
      const { text } = draft.state;
      if (ref.current && ref.current.value !== text) ref.current.value = text;
    }
    show();
    return draft.subscribe(show);
  }, [draft]);
  return { ref };
}
