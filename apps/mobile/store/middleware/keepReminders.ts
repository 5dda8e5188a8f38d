import { cameToForeground } from '../slices/deviceSlice';
import type { Listen } from '../thunk';
import { follow } from './follow';

export const keepReminders = (listen: Listen) =>
  follow(listen, {
    // The time zone and the permission can both change while the app is away.
    isOutdated: (action, { preferences, records }, before) =>
      (preferences.dueReminders || preferences.reviewReminder) &&
      (cameToForeground.match(action) || records.open !== before.records.open),
    load: async () => (await import('../refreshReminders')).refreshReminders,
  });
