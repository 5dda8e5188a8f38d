import type { Listen } from '../thunk';
import { follow } from './follow';

export const keepWidgets = (listen: Listen) =>
  follow(listen, {
    isOutdated: (_action, { records: now }, { records: before }) =>
      now.open !== before.open || now.user !== before.user,
    load: async () => (await import('../refreshWidgets')).createWidgetRefresh(),
  });
