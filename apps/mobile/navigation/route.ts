import type { LucideIconData } from '@lucide/icons';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

type Screen = ComponentType<never> & { preload?(): Promise<void> };

export interface Route {
  /** Its URL, and its deep link. Parameters that the path does not name go in the query. */
  path: string;
  screen: Screen;
  /** In a wide window it opens beside the screen that it came from. */
  isPanel?: boolean;
  /** Who can open it. Signed-in users, unless it says otherwise. */
  audience?: 'signedOut' | 'everyone';
}

export type Routes<Params> = Record<keyof Params, Route>;

export interface Tab {
  path: string;
  screen: Screen;
  icon: LucideIconData;
  label: ParseKeys;
}
