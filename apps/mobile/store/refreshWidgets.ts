import { snapshotOf } from '@fourmost/core/widgets';
import { widgetTexts } from '../locales/widgetTexts';
import { savedSnapshot } from '../services/widgets/savedSnapshot';
import type { Refresh } from './middleware/follow';
import type { RootState } from './rootReducer';
import { snapshotSaved } from './slices/widgetsSlice';

export function createWidgetRefresh(): Refresh {
  let lastOpen: RootState['records']['open'] | undefined;

  return (t) =>
    async (dispatch, getState, { services }) => {
      const stored = savedSnapshot(services.storage);
      const saved = await stored.read();
      const { records, preferences, device } = getState();
      const { user, open } = records;
      const account = user && { user, open, lockScreenTitles: preferences.lockScreenTitles };
      const asOf = (savedAt: string) => snapshotOf(account, savedAt, widgetTexts(t, device.today));

      // Merely opening the app, perhaps offline, must not make old counts look fresh.
      const stillHolds =
        saved !== null &&
        open === (lastOpen ?? open) &&
        JSON.stringify(asOf(saved.savedAt)) === JSON.stringify(saved);
      lastOpen = open;

      const snapshot = stillHolds ? saved : asOf(new Date().toISOString());
      await Promise.all([stillHolds || stored.write(snapshot), services.widgets?.show(snapshot)]);
      dispatch(snapshotSaved(snapshot));
    };
}
