import type { EntitlementDependencies } from './createEntitlementFunctions';

/** The store's verifier replaces this one at release. Until then every proof is refused. */
export const entitlementDependencies: EntitlementDependencies = {
  purchaseVerifier: {
    verifyProof: async () => ({
      status: 'refused',
      reason: 'proof cannot be verified: no app store is connected to PurchaseVerifier.',
    }),
  },
};
