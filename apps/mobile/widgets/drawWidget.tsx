import type { WidgetSnapshot } from '@fourmost/core/widgets';
import type { KeyValueStore } from '@fourmost/sync';
import { paletteOf, type Scheme } from '@fourmost/theme';
import { PixelRatio } from 'react-native';
import type { WidgetInfo } from 'react-native-android-widget';
import { chosenQuadrant } from './chosenQuadrant';
import { LockScreenWidget } from './LockScreenWidget';
import { MatrixWidget } from './MatrixWidget';
import { TasksWidget } from './TasksWidget';

/** By the names that plugins/withAndroidWidgets.ts gives their receivers. */
const WIDGETS = { Matrix: MatrixWidget, Tasks: TasksWidget, LockScreen: LockScreenWidget };

/** From this width two columns each hold a name and its counter. */
const WIDE = 240;

export const WIDGET_NAMES = Object.keys(WIDGETS);

export async function drawWidget(
  { widgetName, widgetId, width, height }: WidgetInfo,
  snapshot: WidgetSnapshot,
  storage: KeyValueStore,
) {
  const Widget = WIDGETS[widgetName as keyof typeof WIDGETS];
  const chosen = await chosenQuadrant(storage, widgetId).read();
  const fontScale = PixelRatio.getFontScale();
  const room = { isWide: width / fontScale >= WIDE, height: height / fontScale };
  const drawnIn = (scheme: Scheme) => (
    <Widget snapshot={snapshot} colors={paletteOf(scheme)} room={room} chosen={chosen} />
  );
  return { light: drawnIn('light'), dark: drawnIn('dark') };
}
