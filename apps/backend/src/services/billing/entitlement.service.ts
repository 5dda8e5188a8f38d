import { DAY_MS, Refusal, type User } from '@fourmost/core';
import { PRO_PRODUCT_ID, type PurchaseRefusal, type StoreName } from '@fourmost/core/billing';
import { z } from 'zod';
import type { Context } from '../../config/context';
import {
  findPurchase,
  markReplaced,
  readProUntil,
  savePurchase,
} from '../../models/purchase.model';
import { findUsers } from '../../models/user.model';
import { setProUntil } from '../account.service';
import { purchaseRefused, type StoreReport } from './verifier';

/**
 * A subscription that is set to renew counts this long past its period, unless the store says
 * sooner that it has ended. So neither the wait for the next check nor an outage interrupts Pro.
 */
const RENEWAL_LEEWAY_MS = 7 * DAY_MS;
const LONGEST_WAIT_MS = DAY_MS / 2;
const SHORTEST_WAIT_MS = 10 * 60_000;

type Owner = Pick<User, 'id' | 'email'>;

interface Answer {
  store: StoreName;
  report: StoreReport;
  /** When the store was asked. */
  checkedAt: Date;
}

const paidUntil = ({ expiresAt, renews }: StoreReport) =>
  expiresAt.getTime() + (renews ? RENEWAL_LEEWAY_MS : 0);

/** Twice a day, and again just before the period ends, in case renewal was switched back on. */
function waitBeforeCheck({ expiresAt }: StoreReport, now: number) {
  const untilNearEnd = expiresAt.getTime() - now - SHORTEST_WAIT_MS;
  return Math.min(Math.max(untilNearEnd, SHORTEST_WAIT_MS), LONGEST_WAIT_MS);
}

async function firstAccountOf({ db }: Context, candidates: (string | undefined)[]) {
  const ids = candidates.flatMap((id) => z.guid().toLowerCase().safeParse(id).data ?? []);
  const accounts = await findUsers(db, ids);
  const [first] = accounts.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  if (!first) throw new Refusal('UNAUTHENTICATED');
  return first;
}

function refusalOf(
  { settings }: Context,
  report: StoreReport,
  owner: Owner,
): PurchaseRefusal | null {
  if (report.productId !== PRO_PRODUCT_ID) return 'wrongProduct';
  if (report.state !== 'paid') return report.state;
  if (paidUntil(report) <= Date.now()) return 'expired';
  if (report.isSandbox && !settings.STORE_SANDBOX_ACCOUNTS.includes(owner.email)) return 'sandbox';
  return null;
}

async function retire(context: Context, store: StoreName, key: string) {
  const replaced = await findPurchase(context.db, store, key);
  if (!replaced) return;
  await setProUntil(context, replaced.userId, async (trx) => {
    await markReplaced(trx, replaced);
    return readProUntil(trx, replaced.userId);
  });
}

/**
 * Brings Pro into line with a store's answer, and returns why it gives the claimant none, if so.
 * A purchase belongs to the account that paid; if that is deleted, to the first to claim it.
 */
export async function applyAnswer(
  context: Context,
  claimantId: string,
  { store, report, checkedAt }: Answer,
): Promise<PurchaseRefusal | null> {
  const known = await findPurchase(context.db, store, report.key);
  const owner = await firstAccountOf(context, [report.buyerId, known?.userId, claimantId]);
  const refusal = refusalOf(context, report, owner);
  const now = checkedAt.getTime();

  const grant = (userId: string, until: number, wait: number) =>
    setProUntil(context, userId, async (trx) => {
      const check = { checkedAt, nextCheckAt: new Date(now + wait), formerUserId: known?.userId };
      await savePurchase(trx, { ...report, store, userId, grantsUntil: new Date(until) }, check);
      const saved = await findPurchase(trx, store, report.key);
      if (saved?.userId !== userId) throw purchaseRefused('otherAccount');
      return readProUntil(trx, userId);
    });

  // Apple keeps one key per Apple Account, even when it subscribes anew for another of ours.
  if (known && (refusal || known.userId !== owner.id)) {
    const end = Math.min(known.grantsUntil.getTime(), report.expiresAt.getTime(), now);
    await grant(known.userId, end, LONGEST_WAIT_MS);
  }
  if (!refusal) {
    await grant(owner.id, paidUntil(report), waitBeforeCheck(report, now));
    if (report.replacedKey) await retire(context, store, report.replacedKey);
  }
  return owner.id === claimantId ? refusal : 'otherAccount';
}
