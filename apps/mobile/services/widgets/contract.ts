import type { WidgetSnapshot } from '@fourmost/core/widgets';
import type { KeyValueStore } from '@fourmost/sync';

export interface Widgets {
  /** Redraws every widget that the user has placed. */
  show(snapshot: WidgetSnapshot): Promise<void>;
}

/** Null where the platform has no widgets. */
export type CreateWidgets = (storage: KeyValueStore) => Widgets | null;
