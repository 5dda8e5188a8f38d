import { dayOf } from '@fourmost/core';
import { snapshotOf } from '@fourmost/core/widgets';
import type { KeyValueStore } from '@fourmost/sync';
import i18next from 'i18next';
import type { WidgetTaskHandler } from 'react-native-android-widget';
import { deviceLocale, showLanguage } from '../locales/i18n';
import { widgetTexts } from '../locales/widgetTexts';
import { savedSnapshot } from '../services/widgets/savedSnapshot';
import { chosenQuadrant, NEXT_QUADRANT } from './chosenQuadrant';
import { drawWidget } from './drawWidget';

/** For a widget that is placed before the app has ever been opened. */
async function firstSnapshot() {
  await showLanguage(deviceLocale());
  const now = new Date();
  return snapshotOf(null, now.toISOString(), widgetTexts(i18next.t, dayOf(now)));
}

/** Android calls this with the app closed, so it relies on nothing but storage. */
export const createWidgetHandler =
  (storage: KeyValueStore): WidgetTaskHandler =>
  async ({ widgetInfo, widgetAction, clickAction, renderWidget }) => {
    const choice = chosenQuadrant(storage, widgetInfo.widgetId);
    if (widgetAction === 'WIDGET_DELETED') return choice.forget();
    if (clickAction === NEXT_QUADRANT) await choice.advance();
    const snapshot = (await savedSnapshot(storage).read()) ?? (await firstSnapshot());
    renderWidget(await drawWidget(widgetInfo, snapshot, storage));
  };
