import { randomBytes } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { SignedInDevice } from '@fourmost/core';
import { queryPrepared, type Database } from '../config/database';
import { batched } from '../utils/batched';
import { digest } from '../utils/digest';
import { ACCOUNT, type Account } from './user.model';

/** One signed-in device, with its account as the request found it. */
export interface Session extends Account {
  id: string;
}

const IS_LIVE = `last_used_at > now() - interval '90 days'`;

const FIND = `
  select * from unnest((:hashes)::text[]) hash, lateral (
    select sessions.id, ${ACCOUNT}, last_used_at < now() - interval '5 minutes' as "wasIdle"
    from sessions join users on users.id = user_id
    where token_hash = hash and ${IS_LIVE} limit 1
  ) found`;

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(db: Database, userId: string, deviceName?: string) {
  const token = randomBytes(32).toString('base64url');
  await db('sessions').insert({
    user_id: userId,
    token_hash: digest(token),
    device_name: deviceName || null,
  });
  return token;
}

/** Finds a token's session and keeps it alive, with at most one write in five minutes. */
export type ResumeSession = (token: string) => Promise<Session | undefined>;

/** Requests that arrive together share a query. Nothing is cached, so a sign-out holds at once. */
export function sessionResumer(db: Database): ResumeSession {
  const findAll = batched(setImmediate, (hashes: string[]) =>
    queryPrepared<Session & { hash: string; wasIdle: boolean }>(db, FIND, { hashes }),
  );

  return async (token) => {
    const hash = digest(token);
    const session = (await findAll(hash)).find((found) => found.hash === hash);
    if (session?.wasIdle) {
      await db('sessions').where({ id: session.id }).update({ last_used_at: db.fn.now() });
    }
    return session;
  };
}

/** The caller's own device first, then the most recently used. */
export async function listDevices(db: Database, current: Session): Promise<SignedInDevice[]> {
  const devices = await db('sessions')
    .where({ user_id: current.user.id })
    .whereRaw(IS_LIVE)
    .orderByRaw('id = ? desc', current.id)
    .orderBy('last_used_at', 'desc')
    .select<{ id: string; name: string | null; usedAt: Date }[]>(
      'id',
      'device_name as name',
      'last_used_at as usedAt',
    );
  return devices.map(({ id, name, usedAt }) => ({
    id,
    name,
    lastUsedAt: usedAt.toISOString(),
    isCurrent: id === current.id,
  }));
}

/** Deletes one of the user's sessions, or all of them, and returns the ids that went. */
export async function deleteSessions(db: Database, userId: string, id?: string) {
  const deleted = await db('sessions')
    .where({ user_id: userId, ...(id && { id }) })
    .delete()
    .returning<{ id: string }[]>('id');
  return deleted.map((session) => session.id);
}

export const pruneSessions = (db: Database) => db('sessions').whereRaw(`not ${IS_LIVE}`).delete();
