import { useEffect } from 'react';
import { createBillingStore } from '@/store/billing/billingStore';
import { useIsPro } from '../useAccess';
import { useFeatureStore, useIsOnline } from '../useAccount';
import { useServices } from '../useApp';
import { useOnForeground } from '../useOnForeground';

/** Refreshes the plan on launch, foreground and reconnection, on a store event, and when the stored expiry passes. */
export function useEntitlementRefresh(): void {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const isPro = useIsPro();
  const refreshEntitlement = useFeatureStore(createBillingStore, (state) => state.refreshEntitlement);
  useEffect(refreshEntitlement, [refreshEntitlement, isOnline, isPro]);
  useEffect(() => billing.subscribe(refreshEntitlement), [billing, refreshEntitlement]);
  useOnForeground(refreshEntitlement);
}
