import { widgetSnapshot } from '@fourmost/core/widgets';
import type { KeyValueStore } from '@fourmost/sync';
import { storedValue } from '../storage/storedValue';

/** Outside the user's scope, because a widget knows no user. Sign-out writes over it. */
export const savedSnapshot = (storage: KeyValueStore) =>
  storedValue(storage, 'widgets.snapshot', widgetSnapshot);
