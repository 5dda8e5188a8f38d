import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/** False for a moment after `isShown` turns true, which is when a double tap's second half lands. */
export function useIsSettled(isShown = true) {
  const [isSettled, setSettled] = useState(false);
  useEffect(() => {
    if (!isShown) return;
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => {
      clearTimeout(timer);
      setSettled(false);
    };
  }, [isShown]);
  return isSettled;
}
