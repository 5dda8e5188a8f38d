import { DAY_MS } from '@fourmost/core';

const SANDBOX_PERIOD_MS = 30 * DAY_MS;

/** The sandbox store's proof of purchase, sent as JSON. Nothing signs it. */
export interface Receipt {
  buyerId: string;
  expiresAt: number;
  renews: boolean;
}

export const receiptFor = (buyerId: string): Receipt => ({
  buyerId,
  expiresAt: Date.now() + SANDBOX_PERIOD_MS,
  renews: true,
});
