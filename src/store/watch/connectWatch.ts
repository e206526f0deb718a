import type { Account } from '../accountState';
import { getFeatureStore } from '../getFeatureStore';
import { createWatchInboxStore } from './watchInboxStore';
import type { Unsubscribe } from '@/services/unsubscribe';

export interface WatchConnection {
  /** Sends the context again and scans the received files. */
  refresh(): void;
  disconnect: Unsubscribe;
}

/** Receives the watch's files for `account`, and keeps the watch informed of the account and its units. */
export function connectWatch(account: Account): WatchConnection {
  const { closeSignal, profileStore } = account;
  const { watch } = account.services;
  const { scanFiles } = getFeatureStore(account, createWatchInboxStore).getState();

  function sendContext(): void {
    const accountId = closeSignal.aborted ? null : account.uid;
    // The next refresh repeats a failed update.
    watch.updateContext({ accountId, units: profileStore.getState().profile.units }).catch(() => undefined);
  }

  function refresh(): void {
    sendContext();
    void scanFiles();
  }

  // This listener outlives `disconnect`, because the screens can unmount before the account closes.
  closeSignal.addEventListener('abort', sendContext, { once: true });
  const unsubscribeFromFiles = watch.subscribe(scanFiles);
  const unsubscribeFromProfile = profileStore.subscribe(({ profile }, previousState) => {
    if (profile.units !== previousState.profile.units) sendContext();
  });
  refresh();

  return {
    refresh,
    disconnect() {
      unsubscribeFromFiles();
      unsubscribeFromProfile();
    },
  };
}
