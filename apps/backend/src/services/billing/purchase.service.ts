import { Refusal, type User } from '@fourmost/core';
import type { BillingStatus, PurchaseRequest } from '@fourmost/core/billing';
import type { Context } from '../../config/context';
import { describeError } from '../../config/logger';
import { findSubscription } from '../../models/purchase.model';
import { readAccount } from '../../models/user.model';
import { applyAnswer } from './entitlement.service';
import { purchaseRefused, storesOf } from './verifier';

export async function readBillingStatus(
  { db, verifiers }: Context,
  { id, isPro }: User,
): Promise<BillingStatus> {
  return { isPro, subscription: await findSubscription(db, id), stores: storesOf(verifiers) };
}

/** Asks the store about a device's purchase, and grants Pro for it or refuses it. */
export async function claimPurchase(
  context: Context,
  userId: string,
  { store, proof }: PurchaseRequest,
) {
  const verifier = context.verifiers?.[store];
  if (!verifier) throw new Refusal('NOT_CONFIGURED');

  const checkedAt = new Date();
  const report = await verifier.verify(proof).catch((thrown: unknown) => {
    if (thrown instanceof Refusal) throw thrown;
    context.logger.warn('A purchase could not be verified.', { store, ...describeError(thrown) });
    throw new Refusal('UNAVAILABLE');
  });
  const refusal = await applyAnswer(context, userId, { store, report, checkedAt });
  const { user } = await readAccount(context.db, userId);
  // A store may still call a purchase paid after another has replaced it.
  if (refusal || !user.isPro) throw purchaseRefused(refusal ?? 'expired');
  return readBillingStatus(context, user);
}
