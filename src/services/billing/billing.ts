/** The store's signed evidence of a purchase. Only the server interprets it. */
export interface Entitlement {
  proof: string;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' }
  | { status: 'refused'; userMessage: string };

export interface Billing {
  getEntitlement(): Promise<Entitlement | null>;
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<Entitlement | null>;
}
