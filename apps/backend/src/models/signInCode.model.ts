import { CODE_MINUTES } from '@fourmost/core';
import type { Database } from '../config/database';

const MAX_TRIES = 5;
const IS_LIVE = `created_at > now() - interval '${CODE_MINUTES} minutes'`;

/** Earlier codes stay good: mail arrives out of order, and a stranger must not void the user's. */
export const storeCode = (db: Database, email: string, codeHash: string) =>
  db('sign_in_codes').insert({ email, code_hash: codeHash });

/**
 * Counts a try against each live code of the address, and says whether one matched. Known clients
 * have tries of their own, which a stranger cannot use up.
 */
export async function tryCode(db: Database, email: string, codeHash: string, isKnown: boolean) {
  const tries = isKnown ? 'tries_by_known' : 'tries_by_others';
  const tried = await db('sign_in_codes')
    .where({ email })
    .whereRaw(IS_LIVE)
    .where(tries, '<', MAX_TRIES)
    .increment(tries)
    .returning<{ code_hash: string }[]>('code_hash');
  return tried.some((code) => code.code_hash === codeHash);
}

export const deleteCodes = (db: Database, email: string) =>
  db('sign_in_codes').where({ email }).delete();

export const pruneCodes = (db: Database) => db('sign_in_codes').whereRaw(`not ${IS_LIVE}`).delete();
