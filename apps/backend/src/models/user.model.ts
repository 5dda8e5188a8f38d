import { DO_NOW_LIMIT, Refusal, type Locale, type User } from '@fourmost/core';
import type { Head } from '@fourmost/core/protocol';
import type { Database } from '../config/database';
import { instantOf } from './json';

export interface Account {
  user: User;
  head: Head;
}

/** A select list over `users` whose row is an `Account`. */
export const ACCOUNT = `
  json_build_object(
    'id', users.id, 'email', email, 'locale', locale, 'doNowLimit', do_now_limit,
    'isPro', coalesce(pro_until > now(), false), 'proUntil', ${instantOf('pro_until')},
    'createdAt', ${instantOf('users.created_at')}, 'updatedAt', ${instantOf('users.updated_at')}
  ) as "user",
  json_build_object('version', users.version, 'token', version_token) as head`;

export async function readAccount(db: Database, userId: string) {
  const account = await db('users')
    .where({ id: userId })
    .first<Account | undefined>(db.raw(ACCOUNT));
  if (!account) throw new Refusal('UNAUTHENTICATED');
  return account;
}

/** A transaction during which no instance can change or delete the account. */
export const withAccountLocked = <T>(
  db: Database,
  userId: string,
  work: (trx: Database) => Promise<T>,
) =>
  db.transaction(async (trx) => {
    const locked = await trx('users').where({ id: userId }).forNoKeyUpdate().first('id');
    if (!locked) throw new Refusal('UNAUTHENTICATED');
    return work(trx);
  });

interface Credentials {
  id: string;
  locale: Locale;
  passwordHash: string | null;
}

export const findCredentials = (db: Database, email: string) =>
  db('users')
    .where({ email })
    .first<Credentials | undefined>('id', 'locale', 'password_hash as passwordHash');

interface ProvedAddress {
  email: string;
  locale?: Locale;
  passwordHash?: string;
}

/** Creates the address's account if it has none, sets the password if given, and returns the id. */
export async function upsertUser(db: Database, { email, locale, passwordHash }: ProvedAddress) {
  const [user] = await db('users')
    .insert({
      email,
      locale: locale ?? 'en',
      do_now_limit: DO_NOW_LIMIT.initial,
      password_hash: passwordHash,
    })
    .onConflict('email')
    .merge({ password_hash: db.raw('coalesce(excluded.password_hash, users.password_hash)') })
    .returning('id');
  return user.id as string;
}

export const findUsers = (db: Database, ids: string[]) =>
  db('users').whereIn('id', ids).select<Pick<User, 'id' | 'email'>[]>('id', 'email');

export const storeProUntil = (db: Database, id: string, proUntil: string | null) =>
  db('users').where({ id }).update({ pro_until: proUntil });

export const deleteUser = (db: Database, id: string) => db('users').where({ id }).delete();
