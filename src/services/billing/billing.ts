import type { Unsubscribe } from '../unsubscribe';

/** The store's signed evidence of a purchase. Only the server interprets it. */
export interface Entitlement {
  proof: string;
}

export interface Offer {
  /** Formatted by the store, in the player's currency. */
  priceText: string;
  period: 'month' | 'year';
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  /** The store waits for an approval or a payment, and reports its result through `subscribe`. */
  | { status: 'deferred' }
  | { status: 'cancelled' }
  | { status: 'refused'; userMessage: string };

/** A method rejects when the store cannot be reached or fails. */
export interface Billing {
  /** Resolves to null when Pro is not on sale. */
  getOffer(): Promise<Offer | null>;
  /** Resolves to the latest purchase that this phone knows, also an expired one. It never prompts. */
  getEntitlement(): Promise<Entitlement | null>;
  purchase(): Promise<PurchaseResult>;
  /** Asks the store for the purchases of its signed-in account. It may prompt. */
  restore(): Promise<Entitlement | null>;
  /** Calls `listener` when a purchase renews, is refunded or completes outside `purchase`. */
  subscribe(listener: () => void): Unsubscribe;
}
