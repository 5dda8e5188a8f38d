import { Refusal, type User } from '@fourmost/core';
import type { Context } from '../config/context';
import type { Database } from '../config/database';
import { deleteSessions } from '../models/session.model';
import { deleteCodes } from '../models/signInCode.model';
import { deleteUser, readAccount, storeProUntil, withAccountLocked } from '../models/user.model';
import { headAfter, writeVersion } from '../models/version.model';

/**
 * Sets when the user's Pro ends, and tells their devices. `decide` runs under the account's lock,
 * so what it writes and the date that it returns commit together.
 */
export async function setProUntil(
  { db, live, now }: Context,
  userId: string,
  decide: (trx: Database) => Promise<Date | null>,
) {
  const { user, head } = await withAccountLocked(db, userId, async (trx) => {
    const proUntil = (await decide(trx))?.toISOString() ?? null;
    const before = await readAccount(trx, userId);
    if (before.user.proUntil === proUntil) return before;

    await storeProUntil(trx, userId, proUntil);
    // A new version, so that an edit which was judged by the old date is judged again.
    const base = before.head;
    await writeVersion(trx, { userId, base, head: headAfter(base, now()) });
    return readAccount(trx, userId);
  });
  live.hint(userId, head.version);
  return user;
}

export async function signOut({ db, live }: Context, userId: string, sessionId: string) {
  const revoked = await deleteSessions(db, userId, sessionId);
  if (revoked.length === 0) throw new Refusal('NOT_FOUND');
  live.disconnect(revoked);
}

/** Every table that holds a user's data cascades from `users`; codes are kept by address. */
export async function deleteAccount({ db, live }: Context, { id, email }: User) {
  const revoked = await db.transaction(async (trx) => {
    await deleteCodes(trx, email);
    const sessionIds = await deleteSessions(trx, id);
    await deleteUser(trx, id);
    return sessionIds;
  });
  live.disconnect(revoked);
}
