import type { Database } from '../config/database';
import { digest } from '../utils/digest';

/** Someone at a network address who asks to sign in as `email`. */
export interface Caller {
  email: string;
  address: string;
}

const hashOf = ({ email, address }: Caller) => digest(`${email} ${address}`);

/** Whether the account has been signed in to from this network address. */
export async function isKnownClient(db: Database, caller: Caller) {
  const known = await db('known_clients')
    .join('users', 'users.id', 'user_id')
    .where({ email: caller.email, client_hash: hashOf(caller) })
    .first('user_id');
  return known !== undefined;
}

export const rememberClient = (db: Database, userId: string, caller: Caller) =>
  db('known_clients')
    .insert({ user_id: userId, client_hash: hashOf(caller), signed_in_at: db.fn.now() })
    .onConflict(['user_id', 'client_hash'])
    .merge(['signed_in_at']);

export const pruneKnownClients = (db: Database) =>
  db('known_clients').whereRaw(`signed_in_at < now() - interval '1 year'`).delete();
