import { useEffect } from 'react';
import { connectWatch, refreshWatch } from '@/store/watch/connectWatch';
import { useAccount } from '../useAccount';
import { useOnForeground } from '../useOnForeground';

/** Receives games from the watch on mount, on foreground and on each transfer. Mount it once per account. */
export function useWatchInbox(): void {
  const account = useAccount();
  useEffect(() => connectWatch(account), [account]);
  useOnForeground(() => refreshWatch(account));
}
