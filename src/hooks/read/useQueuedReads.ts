import { useEffect } from 'react';
import { getFeatureStore } from '@/store/getFeatureStore';
import { createReadStore } from '@/store/read/readStore';
import { useAccount } from '../useAccount';

/** Starts the read store, which sends queued requests whichever screen is open. */
export function useQueuedReads(): void {
  const account = useAccount();
  useEffect(() => void getFeatureStore(account, createReadStore), [account]);
}
