import type { AuthorizeRequest, MailProvider } from '@fourmost/core/mailbox';
import type { Database } from '../config/database';
import { digest } from '../utils/digest';

const TABLE = 'oauth_states';
const IS_LIVE = `created_at > now() - interval '15 minutes'`;

interface Binding extends Pick<AuthorizeRequest, 'codeChallenge'> {
  state: string;
  userId: string;
}

const columnsOf = ({ state, userId, codeChallenge }: Binding) => ({
  state_hash: digest(state),
  user_id: userId,
  code_challenge: codeChallenge,
});

export const storeState = (db: Database, binding: Binding, provider: MailProvider) =>
  db(TABLE).insert({ ...columnsOf(binding), provider });

export const isLiveState = async (db: Database, state: string) =>
  !!(await db(TABLE).where('state_hash', digest(state)).whereRaw(IS_LIVE).first('provider'));

/** Gives the state's provider once, and only to the user and challenge that it was issued for. */
export async function spendState(db: Database, binding: Binding) {
  const [spent] = await db(TABLE)
    .where(columnsOf(binding))
    .whereRaw(IS_LIVE)
    .delete()
    .returning<{ provider: MailProvider }[]>('provider');
  return spent?.provider;
}

export const pruneOAuthStates = (db: Database) => db(TABLE).whereRaw(`not ${IS_LIVE}`).delete();
