import { z } from 'zod';

/** The subscription's id in both stores. */
export const PRO_PRODUCT_ID = 'fourmost_pro';

export const purchaseRequest = z.object({
  store: z.enum(['apple', 'google']),
  /** Apple's signed transaction, or Google's purchase token. */
  proof: z.string().min(1).max(20_000),
});

export type PurchaseRequest = z.output<typeof purchaseRequest>;
export type StoreName = PurchaseRequest['store'];

/** The `reason` of a PURCHASE_REFUSED. */
export const PURCHASE_REFUSALS = [
  'invalid',
  'wrongProduct',
  'otherAccount',
  'sandbox',
  'pending',
  'expired',
  'refunded',
] as const;

export type PurchaseRefusal = (typeof PURCHASE_REFUSALS)[number];

export interface Subscription {
  store: StoreName;
  /** The end of the period that is paid for. */
  expiresAt: string;
  renews: boolean;
}

export interface BillingStatus {
  isPro: boolean;
  /** The account's latest, whether or not it still runs. */
  subscription: Subscription | null;
  /** The stores whose purchases this server can verify. */
  stores: StoreName[];
}
