import type { LoginRequest, SignedIn, VerifyRequest } from '@fourmost/core';
import { savedSignIn } from '../services/auth/savedSignIn';
import { adoptToken, closeAccount, restoreAccount } from './openAccount';
import type { AppThunk } from './thunk';

export { restoreAccount };

const signIn =
  (granted: SignedIn): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    await savedSignIn(services.secrets).write(granted);
    await dispatch(restoreAccount());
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
