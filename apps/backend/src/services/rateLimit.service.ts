import { Refusal } from '@fourmost/core';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../config/database';
import { digest } from '../utils/digest';

const TABLE = 'rate_limits';

interface RateLimit {
  name: string;
  points: number;
  seconds: number;
}

/** Counts in PostgreSQL, so that a limit holds across instances and restarts. */
export function createRateLimiter(db: Database, { name, points, seconds }: RateLimit) {
  const limiter = new RateLimiterPostgres({
    storeClient: db,
    storeType: 'knex',
    tableName: TABLE,
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: seconds,
  });

  return {
    /** Takes a point, or throws RATE_LIMITED. */
    async consume(key: string) {
      try {
        await limiter.consume(digest(key));
      } catch (thrown) {
        if (!(thrown instanceof RateLimiterRes)) throw thrown;
        const retryAfterSeconds = Math.ceil(thrown.msBeforeNext / 1000);
        throw new Refusal('RATE_LIMITED', { retryAfterSeconds });
      }
    },
    async refund(key: string) {
      await limiter.reward(digest(key));
    },
  };
}

export const pruneRateLimits = (db: Database) =>
  db(TABLE).where('expire', '<', Date.now()).delete();
