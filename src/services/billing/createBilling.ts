import type { Billing } from './billing';

/** The store's billing replaces this at release. Until then nothing can be bought. */
export function createBilling(): Billing {
  return {
    getOffer: async () => null,
    getEntitlement: async () => null,
    purchase: async () => ({ status: 'refused', userMessage: "Pro isn't on sale yet." }),
    restore: async () => null,
    subscribe: () => () => undefined,
  };
}
