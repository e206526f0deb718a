import { createBillingStore } from '@/store/billing/billingStore';
import { useFeatureStore, useIsOnline } from '../useAccount';
import { useAsyncAction } from '../useAsyncAction';
import { useToast } from '../useToast';
import { getBillingMessage } from './billingMessages';

/** Restores a purchase and reports the result in a toast. */
export function useRestorePurchase() {
  const showToast = useToast();
  const isOnline = useIsOnline();
  const restorePurchase = useFeatureStore(createBillingStore, (state) => state.restorePurchase);
  const { runAction, isPending } = useAsyncAction(async () => {
    if (!isOnline) return showToast('Try again when online.', 'error');
    const result = await restorePurchase();
    showToast(getBillingMessage(result), result.status === 'unlocked' ? 'success' : 'error');
  });
  return { restorePurchase: runAction, isRestoring: isPending };
}
