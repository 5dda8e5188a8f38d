import { randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { CODE_LENGTH, fitsPasswordLimit } from '@fourmost/core';
import bcrypt from 'bcrypt';
import { limitConcurrency } from '../utils/limitConcurrency';

const BCRYPT_COST = 12;

/** Node's four worker threads also compress replies and read files, so sign-ins get only three. */
const inTurn = limitConcurrency(3);
const slowly = <T>(hash: () => Promise<T>) => inTurn('hash', hash);

// Passwords are normalised, because one keyboard types ä as one code point and another as two.
export const hashPassword = (password: string) =>
  slowly(() => bcrypt.hash(password.normalize(), BCRYPT_COST));

/** Takes as long without a hash as with one, so that timing tells nobody who has an account. */
export async function matchesPassword(typed: string, hash: string | null | undefined) {
  const password = typed.normalize();
  if (hash && fitsPasswordLimit(password)) return slowly(() => bcrypt.compare(password, hash));
  await hashPassword(password);
  return false;
}

export const newCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** A slow hash: with a fast one, a reader of the database could try every code in seconds. */
export const hashCode = async (email: string, code: string) =>
  (await slowly(() => deriveKey(code, email, 32))).toString('base64url');
