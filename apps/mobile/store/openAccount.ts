import { Refusal, type SignedIn, type SyncReply } from '@fourmost/core';
import { createSyncEngine, type Transport } from '@fourmost/sync';
import { Unreachable, type Api } from '../services/api/api';
import { savedSignIn } from '../services/auth/savedSignIn';
import { clear, scope, userScope } from '../services/storage/scope';
import { keepingOtherTabsText, withRemovals } from './handOver';
import { recordsChanged } from './slices/recordsSlice';
import { obstacleMet, signedIn, signedOut } from './slices/sessionSlice';
import { syncStatusChanged } from './slices/syncSlice';
import type { AppThunk, Runtime } from './thunk';

export const adoptToken =
  ({ token, user }: SignedIn): AppThunk =>
  (dispatch, _getState, { account, services }) => {
    if (!account) return;
    services.api.authorize(token, () => void dispatch(closeAccount({ expiredEmail: user.email })));
    account.stopListening();
    account.stopListening = services.liveUpdates.listen(
      token,
      (version) => void account.engine.syncNow(version),
    );
  };

/**
 * A 401 for the present token closes the account before the engine hears of it. Any other was for
 * a token that a password change has replaced, and must not end syncing.
 */
const transportOver =
  (api: Api): Transport =>
  (data) =>
    api.request<SyncReply>({ method: 'POST', url: '/sync', data }).catch((thrown: unknown) => {
      const isStale = thrown instanceof Refusal && thrown.error.code === 'UNAUTHENTICATED';
      throw isStale ? new Unreachable() : thrown;
    });

const startEngine =
  ({ token, user }: SignedIn, seenWhenLeft?: number): AppThunk<Promise<void>> =>
  async (dispatch, getState, runtime) => {
    const { api, storage, newId } = runtime.services;
    const state = getState();
    const engine = createSyncEngine({
      user,
      newId,
      storage: scope(userScope(storage, user.id), 'sync'),
      transport: transportOver(api),
      listener: {
        onRecords(changes, user) {
          const isStale = state.records.user && getState().records === state.records;
          dispatch(
            recordsChanged({ changes: isStale ? withRemovals(changes, state) : changes, user }),
          );
        },
        onStatus: (status) => dispatch(syncStatusChanged(status)),
      },
    });
    const account = { userId: user.id, engine, stopListening: () => {} };
    runtime.account = account;
    dispatch(adoptToken({ token, user }));
    await engine.start();
    if (state.sync.hasHistory) await engine.loadHistory();
    if (seenWhenLeft !== undefined) {
      account.engine = keepingOtherTabsText(engine, { state, seen: seenWhenLeft }, getState());
    }
    if (runtime.account === account) dispatch(signedIn());
  };

/** Resolves with the account that was running, once it writes nothing more. */
async function stopEngine(runtime: Runtime) {
  const { account } = runtime;
  runtime.account = null;
  runtime.services.api.authorize(null);
  account?.stopListening();
  await account?.engine.stop();
  return account;
}

const giveWay = (): AppThunk<Promise<void>> => async (dispatch, _getState, runtime) => {
  dispatch(obstacleMet('otherTab'));
  const account = await stopEngine(runtime);
  if (!account) return;
  runtime.services.tabLock.release();
  await dispatch(restoreAccount(account.engine.seen()));
};

const openAccount =
  (granted: SignedIn, seenWhenLeft?: number): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services: { tabLock, secrets } }) => {
    await tabLock.acquire(() => dispatch(obstacleMet('otherTab')));
    // The tab before this one may have signed out, or signed someone else in.
    const current = getState().session.obstacle ? await savedSignIn(secrets).read() : granted;
    const shown = getState().records.user;
    if (!current || (shown && shown.id !== current.user.id)) dispatch(signedOut({}));
    if (!current) return tabLock.release();
    await dispatch(startEngine(current, seenWhenLeft));
    tabLock.whenWanted(() => void dispatch(giveWay()));
  };

/** Secrets always go. The queue and cache stay only for an account whose token expired. */
export const closeAccount =
  (ending: { expiredEmail?: string } = {}): AppThunk<Promise<void>> =>
  async (dispatch, _getState, runtime) => {
    const { account, services } = runtime;
    if (!account) return;
    try {
      await stopEngine(runtime);
      await clear(userScope(services.secrets, account.userId));
      if (!ending.expiredEmail) await clear(userScope(services.storage, account.userId));
      await savedSignIn(services.secrets).remove();
    } finally {
      dispatch(signedOut(ending));
      services.tabLock.release();
    }
  };

/** Opens the account that is signed in on this device, once no other tab is using it. */
export const restoreAccount =
  (seenWhenLeft?: number): AppThunk<Promise<void>> =>
  async (dispatch, _getState, runtime) => {
    try {
      const saved = await savedSignIn(runtime.services.secrets).read();
      if (saved) await dispatch(openAccount(saved, seenWhenLeft));
      else dispatch(signedOut({}));
    } catch {
      await stopEngine(runtime);
      runtime.services.tabLock.release();
      dispatch(obstacleMet('storage'));
    }
  };
