import { Refusal } from '@fourmost/core';
import type { Database } from '../config/database';
import { isKnownClient, type Caller } from '../models/knownClient.model';
import { createRateLimiter } from './rateLimit.service';

interface SignInLimit {
  name: string;
  seconds: number;
  /** From one network address, for all mail addresses together. */
  perClient: number;
  /** From one network address, for one mail address. */
  perCaller: number;
  /** From everywhere, for one mail address. */
  perEmail: number;
}

/**
 * The limit on a mail address does not bind a network address from which its owner has signed in,
 * so a stranger who uses it up does not lock the owner out.
 */
export function createSignInLimiter(db: Database, { name, seconds, ...points }: SignInLimit) {
  const limiter = (scope: keyof typeof points) =>
    createRateLimiter(db, { name: `${name}.${scope}`, points: points[scope], seconds });
  const byClient = limiter('perClient');
  const byCaller = limiter('perCaller');
  const byEmail = limiter('perEmail');

  return {
    async consume({ email, address }: Caller) {
      await byClient.consume(address);
      await byCaller.consume(`${email} ${address}`);
      try {
        await byEmail.consume(email);
      } catch (thrown) {
        const isExempt = thrown instanceof Refusal && (await isKnownClient(db, { email, address }));
        if (!isExempt) throw thrown;
      }
    },
    /** Attempts are counted before they are judged, so that a burst cannot outrun the count. */
    async refund({ email, address }: Caller) {
      await Promise.all([
        byClient.refund(address),
        byCaller.refund(`${email} ${address}`),
        byEmail.refund(email),
      ]);
    },
  };
}
