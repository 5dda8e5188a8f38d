import { Mailboxes } from '../services/inbox/Mailboxes';
import { connectionsChanged } from './slices/inboxSlice';
import type { AppThunk } from './thunk';

const opened = new WeakMap<object, Promise<Mailboxes>>();

/** The signed-in user's connected accounts, opened when first wanted. Nothing after sign-out. */
export const openMailboxes =
  (): AppThunk<Promise<Mailboxes | undefined>> => async (dispatch, _getState, runtime) => {
    const { account, services } = runtime;
    if (!account) return undefined;
    const opening =
      opened.get(account) ??
      Mailboxes.open({
        services,
        userId: account.userId,
        isSignedIn: () => runtime.account === account,
        onChange: (connections) => dispatch(connectionsChanged(connections)),
      });
    opened.set(account, opening);
    opening.catch(() => opened.delete(account));
    return opening;
  };
