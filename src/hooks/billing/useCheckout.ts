import { useState } from 'react';
import { type BillingResult, createBillingStore } from '@/store/billing/billingStore';
import { useFeatureStore } from '../useAccount';
import { useAsyncAction } from '../useAsyncAction';

type CheckoutAction = 'purchasePro' | 'restorePurchase';

/** Runs one purchase or restore at a time, and keeps the latest result. */
export function useCheckout() {
  const actions = useFeatureStore(createBillingStore, (state) => state);
  const [latest, setLatest] = useState<{ action: CheckoutAction; result: BillingResult | null } | null>(null);
  const { runAction, isPending } = useAsyncAction(async (action: CheckoutAction) => {
    setLatest({ action, result: null });
    setLatest({ action, result: await actions[action]() });
  });
  return {
    runAction,
    pendingAction: isPending ? latest?.action : undefined,
    result: latest?.result ?? null,
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
