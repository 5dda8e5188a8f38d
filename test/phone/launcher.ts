import type { KeyValueStore } from '@fourmost/sync';
import { AppRegistry, NativeModules } from 'react-native';

interface Drawn {
  props: Record<string, any>;
  children?: Drawn[];
}

const PLACED = [
  { widgetName: 'Matrix', widgetId: 1, width: 340, height: 340 },
  { widgetName: 'Tasks', widgetId: 2, width: 340, height: 200 },
  { widgetName: 'LockScreen', widgetId: 3, width: 250, height: 80 },
];

const drawings = new Map<string, Record<'light' | 'dark', Drawn>>();

// The widget library's native half. It must be in place before the library is imported.
NativeModules.AndroidWidget = {
  getWidgetInfo: async (name: string) => PLACED.filter(({ widgetName }) => widgetName === name),
  drawWidgetById: (drawing: never, name: string) => drawings.set(name, drawing),
};

const flattened = (view?: Drawn): Drawn['props'][] =>
  view ? [view.props, ...(view.children ?? []).flatMap(flattened)] : [];

const viewsOf = (name: string, scheme: 'light' | 'dark' = 'light') =>
  flattened(drawings.get(name)?.[scheme]);

/** An Android home screen with one of each widget on it. */
export const launcher = {
  viewsOf,
  textsOf: (name: string) => viewsOf(name).flatMap(({ text }) => text ?? []),
  linkOf: (name: string, label: string): string =>
    viewsOf(name).find((view) => view.accessibilityLabel?.startsWith(label))!.clickActionData.uri,

  /** Has a widget drawn by a process that has nothing but `storage`. */
  async wake(name: string, storage: KeyValueStore, event: object = {}) {
    const registration = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
    require('../../apps/mobile/widgets/registerWidgets').registerWidgets(storage);
    drawings.delete(name);
    const task = registration.mock.lastCall![1]();
    const placed = PLACED.find(({ widgetName }) => widgetName === name);
    await task({ ...placed, widgetAction: 'WIDGET_UPDATE', ...event });
  },
};
