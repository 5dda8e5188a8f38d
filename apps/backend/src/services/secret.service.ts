import { randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { CODE_LENGTH, fitsPasswordLimit } from '@fourmost/core';
import bcrypt from 'bcrypt';

const BCRYPT_COST = 12;

// Passwords are normalised, because one keyboard types ä as one code point and another as two.
export const hashPassword = (password: string) => bcrypt.hash(password.normalize(), BCRYPT_COST);

/** Takes as long without a hash as with one, so that timing tells nobody who has an account. */
export async function matchesPassword(password: string, hash: string | null | undefined) {
  if (hash && fitsPasswordLimit(password)) return bcrypt.compare(password.normalize(), hash);
  await hashPassword(password);
  return false;
}

export const newCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

/** A slow hash: with a fast one, a reader of the database could try every code in seconds. */
export const hashCode = async (email: string, code: string) =>
  (await deriveKey(code, email, 32)).toString('base64url');
