import { parseFakeProof } from '@dev/fakes/fakePurchase';
import type { EntitlementDependencies } from '@functions/entitlement/createEntitlementFunctions';

export const entitlementDependencies: EntitlementDependencies = {
  purchaseVerifier: {
    async verifyProof(proof) {
      const purchase = parseFakeProof(proof);
      return purchase
        ? { status: 'verified', purchase }
        : { status: 'refused', reason: 'proof is not an output of createFakeProof.' };
    },
  },
};
