import { cameToForeground } from '../slices/deviceSlice';
import { signedIn, signedOut } from '../slices/sessionSlice';
import type { Listen } from '../thunk';

/** A purchase can be paid while the app is closed, offline or on another screen. */
export function completePurchases(listen: Listen) {
  listen({
    actionCreator: signedIn,
    async effect(_action, { extra, take }) {
      const stop = extra.services.billing.onChange(() => void extra.account?.engine.syncNow());
      await take(signedOut.match).finally(stop);
    },
  });

  listen({
    predicate: (action, now, before) =>
      now.session.phase === 'signedIn' &&
      (signedIn.match(action) ||
        cameToForeground.match(action) ||
        (now.device.online && !before.device.online) ||
        (now.sync.link === 'reachable' && before.sync.link !== 'reachable')),
    effect: (_action, { extra }) => extra.services.billing.recover(),
  });
}
