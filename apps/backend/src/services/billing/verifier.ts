import { Refusal } from '@fourmost/core';
import type { PurchaseRefusal, StoreName } from '@fourmost/core/billing';
import type { Purchase } from '../../models/purchase.model';

/** What a store says of a subscription now. */
export interface StoreReport extends Pick<Purchase, 'key' | 'isSandbox' | 'renews' | 'expiresAt'> {
  state: 'paid' | 'pending' | 'expired' | 'refunded';
  productId: string;
  /** The account that the app named when it was bought. */
  buyerId?: string;
  /** An earlier purchase that this one takes the place of. */
  replacedKey?: string;
}

/** Each call rejects with a `Refusal` if the store says no, and with another error if it is silent. */
export interface Verifier {
  verify(proof: string): Promise<StoreReport>;
  lookUp(purchase: Purchase): Promise<StoreReport>;
}

export type Verifiers = Partial<Record<StoreName, Verifier>>;

export const storesOf = (verifiers: Verifiers = {}) => Object.keys(verifiers) as StoreName[];

export const purchaseRefused = (reason: PurchaseRefusal) =>
  new Refusal('PURCHASE_REFUSED', { reason });
