import type { BillingStatus, Subscription } from '@fourmost/core/billing';

export interface Offer {
  /** As the store writes it, in the user's currency. */
  price: string;
  period: { count: number; unit: 'day' | 'week' | 'month' | 'year' };
}

/** Why nothing is on sale: no store on this device, none on the server, or none answering. */
export type NoOffer = 'noStore' | 'notSetUp' | 'unavailable';

export type BillingOutcome =
  | 'purchased'
  | 'restored'
  | 'nothingToRestore'
  | 'cancelled'
  /** The store waits for the payment, or for someone's approval. */
  | 'pending'
  /** Paid, but the server has yet to hear of it. `recover` completes it. */
  | 'undelivered'
  | 'unavailable';

/** Buying Pro. The server alone grants it; a purchase that it turns down rejects with a `Refusal`. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  getOffer(): Promise<Offer | NoOffer>;
  purchase(userId: string): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
  /** Completes purchases that a crash or a lost connection cut short. Never rejects. */
  recover(): Promise<void>;
  /** Opens the store's page for changing or cancelling. */
  manage(subscription: Subscription): Promise<void>;
  /** Until the returned function is called, passes the store's news to the server and says so. */
  onChange(listener: () => void): () => void;
}
