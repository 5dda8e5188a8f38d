import { requestWidgetUpdate } from 'react-native-android-widget';
import { drawWidget, WIDGET_NAMES } from '../../widgets/drawWidget';
import type { CreateWidgets } from './contract';

export const createWidgets: CreateWidgets = (storage) => ({
  async show(snapshot) {
    for (const widgetName of WIDGET_NAMES) {
      await requestWidgetUpdate({
        widgetName,
        renderWidget: (placed) => drawWidget(placed, snapshot, storage),
      });
    }
  },
});
