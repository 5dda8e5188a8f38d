import { useDeferredValue, type ReactNode } from 'react';

/** For what is out of sight or slow to prepare, so that the rest of its screen shows sooner. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
