import type { Context } from '@fourmost/backend/src/config/context';
import { applyAnswer } from '@fourmost/backend/src/services/billing/entitlement.service';
import {
  purchaseRefused,
  type StoreReport,
  type Verifiers,
} from '@fourmost/backend/src/services/billing/verifier';
import { PRO_PRODUCT_ID } from '@fourmost/core/billing';
import { receiptFor, type Receipt } from './receipt';

function reportOn(receipt: Receipt): StoreReport {
  const isDue = receipt.renews && receipt.expiresAt <= Date.now();
  const { buyerId, expiresAt, renews } = isDue ? receiptFor(receipt.buyerId) : receipt;
  return {
    key: buyerId,
    buyerId,
    productId: PRO_PRODUCT_ID,
    state: expiresAt > Date.now() ? 'paid' : 'expired',
    expiresAt: new Date(expiresAt),
    renews,
    // It stands in for a paid purchase, which any account may make.
    isSandbox: false,
  };
}

/** Believes the sandbox store, which takes the App Store's place. */
export const sandboxVerifiers: Verifiers = {
  apple: {
    async verify(proof) {
      if (!proof.startsWith('{"buyerId"')) throw purchaseRefused('invalid');
      return reportOn(JSON.parse(proof) as Receipt);
    },
    lookUp: async ({ key, expiresAt, renews }) =>
      reportOn({ buyerId: key, expiresAt: expiresAt.getTime(), renews }),
  },
};

/** Gives an account a sandbox subscription, which the sandbox sheet can then cancel or end. */
export const subscribeInSandbox = (context: Context, userId: string) =>
  applyAnswer(context, userId, {
    store: 'apple',
    report: reportOn(receiptFor(userId)),
    checkedAt: new Date(),
  });
