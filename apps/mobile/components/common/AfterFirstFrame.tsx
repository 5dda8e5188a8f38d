import type { ReactNode } from 'react';
import { useIsPastFirstFrame } from '../../hooks/useIsPastFirstFrame';

/** For what is out of sight or slow to prepare, so that the rest of its screen shows sooner. */
export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useIsPastFirstFrame() && children;
}
