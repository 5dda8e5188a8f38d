import type { KeyValueStore } from '@fourmost/sync';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { createWidgetHandler } from './widgetHandler';

export function registerWidgets(storage: KeyValueStore) {
  registerWidgetTaskHandler(createWidgetHandler(storage));
}
