import type { LoginRequest, SignedIn, SyncReply, VerifyRequest } from '@fourmost/core';
import { createSyncEngine } from '@fourmost/sync';
import { savedSignIn } from '../services/auth/savedSignIn';
import { clear, scope, userScope } from '../services/storage/scope';
import { recordsChanged } from './slices/recordsSlice';
import { signedIn, signedOut } from './slices/sessionSlice';
import { syncStatusChanged } from './slices/syncSlice';
import type { AppThunk } from './thunk';

const adoptToken =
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

const openAccount =
  ({ token, user }: SignedIn): AppThunk<Promise<void>> =>
  async (dispatch, _getState, runtime) => {
    const { api, storage, newId } = runtime.services;
    const engine = createSyncEngine({
      user,
      newId,
      storage: scope(userScope(storage, user.id), 'sync'),
      transport: (data) => api.request<SyncReply>({ method: 'POST', url: '/sync', data }),
      listener: {
        onRecords: (changes, user) => dispatch(recordsChanged({ changes, user })),
        onStatus: (status) => dispatch(syncStatusChanged(status)),
      },
    });
    const account = { userId: user.id, engine, stopListening: () => {} };
    runtime.account = account;
    dispatch(adoptToken({ token, user }));
    await engine.start();
    if (runtime.account === account) dispatch(signedIn());
  };

/** Secrets always go. The queue and cache stay only for an account whose token expired. */
const closeAccount =
  (ending: { expiredEmail?: string } = {}): AppThunk<Promise<void>> =>
  async (dispatch, _getState, runtime) => {
    const { account, services } = runtime;
    if (!account) return;
    runtime.account = null;
    services.api.authorize(null);
    account.stopListening();
    try {
      await account.engine.stop();
      await clear(userScope(services.secrets, account.userId));
      if (!ending.expiredEmail) await clear(userScope(services.storage, account.userId));
      await savedSignIn(services.secrets).remove();
    } finally {
      dispatch(signedOut(ending));
    }
  };

export const restoreAccount =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    const saved = await savedSignIn(services.secrets).read();
    if (saved) await dispatch(openAccount(saved));
    else dispatch(signedOut({}));
  };

const signIn =
  (granted: SignedIn): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    await savedSignIn(services.secrets).write(granted);
    await dispatch(openAccount(granted));
  };

export const signInWithPassword =
  (request: LoginRequest): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) =>
    dispatch(signIn(await services.auth.login(request)));

export const signInWithCode =
  (request: VerifyRequest): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) =>
    dispatch(signIn(await services.auth.verify(request)));

/** The change revokes this device's token too, so its refusal is ignored until the new one is in. */
export const changePassword =
  (request: VerifyRequest): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    const saved = savedSignIn(services.secrets);
    let granted = await saved.read();
    if (!granted) return;
    services.api.authorize(granted.token);
    try {
      granted = await services.auth.verify(request);
      await saved.write(granted);
    } finally {
      dispatch(adoptToken(granted));
    }
  };

export const signOut =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { services }) => {
    // Offline, the token is forgotten here and lapses on the server.
    services.auth.logout().catch(() => undefined);
    return dispatch(closeAccount());
  };

export const deleteAccount =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    await services.auth.deleteAccount();
    await dispatch(closeAccount());
  };
