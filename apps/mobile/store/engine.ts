import type { SyncEngine } from '@fourmost/sync';
import type { AppThunk } from './thunk';

/** Runs `job` on the signed-in account's engine. After sign-out it does nothing. */
export const withEngine =
  <T>(job: (engine: SyncEngine) => T): AppThunk<T | undefined> =>
  (_dispatch, _getState, { account }) =>
    account ? job(account.engine) : undefined;
