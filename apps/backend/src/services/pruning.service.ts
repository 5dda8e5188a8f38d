import type { Context } from '../config/context';
import { withDefaultPlanning, type Database } from '../config/database';
import { describeError } from '../config/logger';
import { pruneKnownClients } from '../models/knownClient.model';
import { pruneOAuthStates } from '../models/mailbox.model';
import { pruneReceipts } from '../models/receipt.model';
import { pruneSessions } from '../models/session.model';
import { pruneCodes } from '../models/signInCode.model';
import { pruneRateLimits } from './rateLimit.service';

const HOUR_MS = 3_600_000;

const PRUNERS = [
  pruneCodes,
  pruneSessions,
  pruneKnownClients,
  pruneRateLimits,
  pruneOAuthStates,
  pruneReceipts,
];

/** Deletes only rows that no request can need again, so any instance may run it at any time. */
export async function prune(db: Database) {
  for (const pruner of PRUNERS) await withDefaultPlanning(db, pruner);
}

/** Returns the function that stops it. */
export function pruneHourly({ db, logger }: Context) {
  const timer = setInterval(() => {
    prune(db).catch((error) => logger.warn('Pruning failed.', describeError(error)));
  }, HOUR_MS);
  return () => clearInterval(timer);
}
