import { useState } from 'react';
import { type BillingResult, createBillingStore } from '@/store/billing/billingStore';
import { useFeatureStore } from '../useAccount';
import { useAsyncAction } from '../useAsyncAction';

type CheckoutAction = 'purchasePro' | 'restorePurchase';

/** Runs one purchase or restore at a time, and keeps the latest result. */
export function useCheckout() {
  const { proofStatus, ...actions } = useFeatureStore(createBillingStore, (state) => state);
  const [latest, setLatest] = useState<{ action: CheckoutAction; result: BillingResult | null } | null>(null);
  const { runAction, isPending } = useAsyncAction(async (action: CheckoutAction) => {
    setLatest({ action, result: null });
    setLatest({ action, result: await actions[action]() });
  });
  const result = latest?.result ?? null;
  return {
    runAction,
    pendingAction: isPending ? latest?.action : undefined,
    result: result?.status === 'unconfirmed' && proofStatus !== null ? { status: proofStatus } : result,
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
