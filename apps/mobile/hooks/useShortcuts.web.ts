import { useEffect, useEffectEvent } from 'react';

function isMeantAsShortcut(event: KeyboardEvent) {
  const { key, type, ctrlKey, metaKey, altKey, isComposing, repeat } = event;
  if (ctrlKey || metaKey || altKey || isComposing || repeat) return false;
  if (document.querySelector('[aria-modal]')) return false;
  // A dialog closes when Escape is let go, so one opened on the way down would close at once.
  if (key === 'Escape') return type === 'keyup';
  return (
    type === 'keydown' && !document.activeElement?.matches('input:not([type=checkbox]), textarea')
  );
}

/** Runs an action when its key is pressed, unless the user is typing or a dialog is open. */
export function useShortcuts(actions: Record<string, () => void>) {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const action = actions[event.key];
    if (!action || !isMeantAsShortcut(event)) return;
    event.preventDefault();
    event.stopPropagation();
    action();
  });

  useEffect(() => {
    const listening = new AbortController();
    for (const type of ['keydown', 'keyup'] as const) {
      window.addEventListener(type, (event) => onKey(event), {
        capture: true,
        signal: listening.signal,
      });
    }
    return () => listening.abort();
  }, []);
}
