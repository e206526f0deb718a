import { useEffect, useState } from 'react';
import type { Offer } from '@/services/billing/billing';
import { useIsOnline } from '../useAccount';
import { useServices } from '../useApp';

export type OfferState = { status: 'loading' | 'notOnSale' | 'failed' } | { status: 'loaded'; offer: Offer };

/** Loads the store's price, and loads it again when the connection changes. */
export function useOffer() {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const [offerState, setOfferState] = useState<OfferState>({ status: 'loading' });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void billing
      .getOffer()
      .then(
        (offer): OfferState => (offer ? { status: 'loaded', offer } : { status: 'notOnSale' }),
        (): OfferState => ({ status: 'failed' }),
      )
      .then((state) => isCurrent && setOfferState(state));
    return () => {
      isCurrent = false;
    };
  }, [billing, isOnline, reloadCount]);

  function reloadOffer(): void {
    setOfferState({ status: 'loading' });
    setReloadCount((count) => count + 1);
  }

  return { offerState, reloadOffer };
}
