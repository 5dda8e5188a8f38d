import type { StoreName, Subscription } from '@fourmost/core/billing';
import type { Database } from '../config/database';

/** One store subscription through all its renewals, and the account that it is bound to. */
export interface Purchase {
  store: StoreName;
  /** Apple's original transaction id, or Google's purchase token. */
  key: string;
  userId: string;
  isSandbox: boolean;
  renews: boolean;
  expiresAt: Date;
  grantsUntil: Date;
}

const PURCHASE = [
  'store',
  'key',
  'user_id as userId',
  'is_sandbox as isSandbox',
  'renews',
  'expires_at as expiresAt',
  'grants_until as grantsUntil',
];

const standing = (db: Database) => db('purchases').where({ is_replaced: false });

export const findPurchase = (db: Database, store: StoreName, key: string) =>
  db('purchases').where({ store, key }).first<Purchase | undefined>(PURCHASE);

export async function findSubscription(db: Database, userId: string): Promise<Subscription | null> {
  const latest = await standing(db)
    .where({ user_id: userId })
    .orderBy('grants_until', 'desc')
    .first<Purchase | undefined>(PURCHASE);
  if (!latest) return null;
  return { store: latest.store, renews: latest.renews, expiresAt: latest.expiresAt.toISOString() };
}

interface Check {
  checkedAt: Date;
  nextCheckAt: Date;
  /** The account that it may be taken from, if any. */
  formerUserId?: string;
}

/** Leaves the row alone if it holds a later answer of the store's, or another account got it first. */
export async function savePurchase(db: Database, purchase: Purchase, check: Check) {
  await db('purchases')
    .insert({
      store: purchase.store,
      key: purchase.key,
      user_id: purchase.userId,
      is_sandbox: purchase.isSandbox,
      renews: purchase.renews,
      expires_at: purchase.expiresAt,
      grants_until: purchase.grantsUntil,
      checked_at: check.checkedAt,
      next_check_at: check.nextCheckAt,
    })
    .onConflict(['store', 'key'])
    .merge()
    .where('purchases.checked_at', '<=', check.checkedAt)
    .where('purchases.user_id', check.formerUserId ?? purchase.userId);
}

export const markReplaced = (db: Database, { store, key }: Purchase) =>
  db('purchases').where({ store, key }).update({ is_replaced: true });

/** An account left with no purchase keeps a past date, so that its Pro data stays readable. */
export async function readProUntil(db: Database, userId: string) {
  const granted = standing(db).where({ user_id: userId }).max('grants_until');
  const { until } = await db('users')
    .where({ id: userId })
    .first<{ until: Date }>(db.raw('coalesce(?, least(pro_until, now())) as until', [granted]));
  return until;
}

/**
 * Takes purchases that are due for a check, and puts each off by an hour: no other instance takes
 * it meanwhile, and a check that fails comes round again. Both stores give up on a failed payment
 * within 60 days; whatever is bought after that arrives from the device.
 */
export function takeDuePurchases(db: Database, stores: StoreName[], limit: number) {
  const due = standing(db)
    .select('store', 'key')
    .whereIn('store', stores)
    .whereRaw(`next_check_at <= now() and expires_at > now() - interval '60 days'`)
    .orderBy('next_check_at')
    .limit(limit)
    .forUpdate()
    .skipLocked();
  return db('purchases')
    .whereIn(['store', 'key'], due)
    .update({ next_check_at: db.raw(`now() + interval '1 hour'`) })
    .returning<Purchase[]>(PURCHASE);
}
