import { cameToForeground } from '../slices/deviceSlice';
import type { Listen } from '../thunk';

export const syncWhenBack = (listen: Listen) =>
  listen({
    predicate: (action, now, before) =>
      cameToForeground.match(action) || (now.device.online && !before.device.online),
    effect: (_action, { extra }) => extra.account?.engine.syncNow(),
  });
