import { HttpsError } from 'firebase-functions/v2/https';
import { z } from 'zod';
import { createAccountCallable } from '../platform/callable';
import { consumeRateLimit, HOUR_MS, type RateLimit } from '../platform/rateLimit';
import { bindPurchase } from './bindPurchase';
import type { PurchaseVerifier } from './purchaseVerifier';

const MAX_PROOF_LENGTH = 100_000;
const VERIFICATION_LIMIT: RateLimit = { name: 'proofVerifications', maxCount: 60, windowMs: HOUR_MS };

const inputSchema = z.strictObject({ proof: z.string().min(1).max(MAX_PROOF_LENGTH) });

export interface EntitlementDependencies {
  purchaseVerifier: PurchaseVerifier;
}

export function createEntitlementFunctions({ purchaseVerifier }: EntitlementDependencies) {
  return {
    setEntitlement: createAccountCallable(inputSchema, async ({ proof }, { uid }) => {
      await consumeRateLimit(VERIFICATION_LIMIT, uid);
      const result = await purchaseVerifier.verifyProof(proof);
      if (result.status === 'refused') throw new HttpsError('permission-denied', result.reason);
      return bindPurchase(uid, result.purchase);
    }),
  };
}
