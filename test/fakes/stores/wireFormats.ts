export const APP_ID = 'app.fourmost';

/** A subscription as either store holds it. Tests change it in place. */
export interface Sale {
  store: 'apple' | 'google';
  key: string;
  buyerId?: string;
  productId: string;
  state: 'active' | 'inGrace' | 'onHold' | 'pending' | 'expired' | 'refunded';
  expiresAt: number;
  renews: boolean;
  isSandbox: boolean;
  replacedKey?: string;
  isFromPlayStore?: boolean;
}

export const APPLE_STATUS = {
  active: 1,
  expired: 2,
  onHold: 3,
  pending: 3,
  inGrace: 4,
  refunded: 5,
};

export const appleTransaction = (sale: Sale) => ({
  originalTransactionId: sale.key,
  transactionId: `${sale.key}1`,
  bundleId: APP_ID,
  productId: sale.productId,
  type: 'Auto-Renewable Subscription',
  environment: sale.isSandbox ? 'Sandbox' : 'Production',
  appAccountToken: sale.buyerId,
  expiresDate: sale.state === 'inGrace' ? Date.now() - 1000 : sale.expiresAt,
  revocationDate: sale.state === 'refunded' ? Date.now() : undefined,
});

export const appleRenewal = (sale: Sale) => ({
  originalTransactionId: sale.key,
  autoRenewStatus: Number(sale.renews),
  gracePeriodExpiresDate: sale.state === 'inGrace' ? sale.expiresAt : undefined,
});

export function playSubscription(sale: Sale) {
  const state = {
    active: sale.renews ? 'ACTIVE' : 'CANCELED',
    inGrace: 'IN_GRACE_PERIOD',
    onHold: 'ON_HOLD',
    pending: 'PENDING',
    expired: 'EXPIRED',
    refunded: 'EXPIRED',
  }[sale.state];
  const buyer = sale.buyerId && { obfuscatedExternalAccountId: sale.buyerId };
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [
      {
        productId: sale.productId,
        expiryTime: sale.state === 'pending' ? undefined : new Date(sale.expiresAt),
        // Google leaves out a field that is false.
        autoRenewingPlan: { autoRenewEnabled: sale.renews || undefined },
      },
    ],
    linkedPurchaseToken: sale.replacedKey,
    testPurchase: sale.isSandbox ? {} : undefined,
    ...(sale.isFromPlayStore
      ? { outOfAppPurchaseContext: { expiredExternalAccountIdentifiers: buyer } }
      : { externalAccountIdentifiers: buyer }),
  };
}
