import { useEffect } from 'react';

/** By name, because a long list hands the same element to another row. */
const controlAt = ({ target }: MouseEvent) =>
  (target as Element).closest('[aria-label]')?.getAttribute('aria-label');

/**
 * Drops the second half of a double click if the first put something else under the pointer: the
 * next task's ring, or the screen beneath a saved form.
 */
export function useDoubleClickGuard() {
  useEffect(() => {
    const listening = new AbortController();
    let first: ReturnType<typeof controlAt>;
    function guard(event: MouseEvent) {
      if (event.detail === 1) first = controlAt(event);
      if (event.detail !== 2 || controlAt(event) === first) return;
      event.preventDefault();
      event.stopPropagation();
    }
    for (const type of ['mousedown', 'click'] as const) {
      window.addEventListener(type, guard, { capture: true, signal: listening.signal });
    }
    return () => listening.abort();
  }, []);
}
