import type { KeyValueStore } from '@fourmost/sync';

/** Only Android calls on the app's JavaScript to draw a widget. */
export function registerWidgets(_storage: KeyValueStore) {}
