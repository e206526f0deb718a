export interface VerifiedPurchase {
  /** The store's identifier of the subscription, which is the same for all of its renewals. */
  purchaseId: string;
  /** An ISO time in UTC. It is in the past for a lapsed or refunded purchase. */
  expiresAt: string;
}

export type VerificationResult =
  { status: 'verified'; purchase: VerifiedPurchase } | { status: 'refused'; reason: string };

export interface PurchaseVerifier {
  /** Resolves to the store's current state of the purchase, and rejects when the store cannot be reached. */
  verifyProof(proof: string): Promise<VerificationResult>;
}
