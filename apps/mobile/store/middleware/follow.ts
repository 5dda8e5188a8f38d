import type { UnknownAction } from '@reduxjs/toolkit';
import i18next, { type TFunction } from 'i18next';
import { deviceLocale, showLanguage } from '../../locales/i18n';
import type { RootState } from '../rootReducer';
import type { AppThunk, Listen } from '../thunk';

/** Long enough for the change to be drawn first, and too short for the user to leave the app. */
const SETTLE_MS = 120;

export type Refresh = (t: TFunction) => AppThunk<Promise<void>>;

interface Follower {
  isOutdated(action: UnknownAction, now: RootState, before: RootState): boolean;
  load(): Promise<Refresh>;
}

/** Until then an account looks empty only because its records have not arrived. */
const isKnown = ({ session, sync }: RootState) =>
  session.phase === 'signedOut' || (session.phase === 'signedIn' && sync.hasData);

/**
 * Keeps something outside the app in step with the account and its language. A burst of changes
 * makes one refresh, and refreshes never overlap.
 */
export function follow(listen: Listen, { isOutdated, load }: Follower) {
  let refresh: Refresh | undefined;
  let last = Promise.resolve();

  listen({
    predicate: (action, now, before) =>
      isKnown(now) &&
      (!isKnown(before) ||
        now.session.phase !== before.session.phase ||
        now.preferences !== before.preferences ||
        isOutdated(action, now, before)),

    async effect(_action, { cancelActiveListeners, delay, dispatch, getState }) {
      async function run() {
        refresh ??= await load();
        const locale = getState().preferences.locale ?? deviceLocale();
        if (locale !== i18next.language) await showLanguage(locale);
        await dispatch(refresh(i18next.t));
      }
      cancelActiveListeners();
      await delay(SETTLE_MS);
      await (last = last.then(run, run));
    },
  });
}
