import type { Context } from '../../config/context';
import { describeError } from '../../config/logger';
import { takeDuePurchases, type Purchase } from '../../models/purchase.model';
import { applyAnswer } from './entitlement.service';
import { storesOf } from './verifier';

const ROUND_MS = 60_000;
/** Few enough to leave most of the database pool to requests. */
const AT_ONCE = 3;

async function recheck(context: Context, purchase: Purchase) {
  const { store, userId } = purchase;
  try {
    const checkedAt = new Date();
    const report = await context.verifiers?.[store]?.lookUp(purchase);
    if (report) await applyAnswer(context, userId, { store, report, checkedAt });
  } catch (error) {
    context.logger.warn('A purchase could not be rechecked.', { store, ...describeError(error) });
  }
}

/** Learns of renewals, refunds and cancellations. Any instance may run it at any time. */
export async function recheckDuePurchases(context: Context, signal?: AbortSignal) {
  const stores = storesOf(context.verifiers);
  while (stores.length > 0 && !signal?.aborted) {
    const due = await takeDuePurchases(context.db, stores, AT_ONCE);
    if (due.length === 0) return;
    await Promise.all(due.map((purchase) => recheck(context, purchase)));
  }
}

/** On a timer, so that no request ever waits for a store. Returns the function that stops it. */
export function keepRecheckingPurchases(context: Context) {
  const stopping = new AbortController();
  let timer = setTimeout(round, ROUND_MS);

  async function round() {
    await recheckDuePurchases(context, stopping.signal).catch((error) =>
      context.logger.warn('Rechecking purchases failed.', describeError(error)),
    );
    if (!stopping.signal.aborted) timer = setTimeout(round, ROUND_MS);
  }

  return () => {
    stopping.abort();
    clearTimeout(timer);
  };
}
