import type { Unsubscribe } from '@/services/unsubscribe';
import type { Account } from '../accountState';
import { getFeatureStore } from '../getFeatureStore';
import { createWatchInboxStore } from './watchInboxStore';

function sendContext({ uid, closeSignal, profileStore, services }: Account): void {
  const { units } = profileStore.getState().profile;
  // The next `refreshWatch` repeats a failed update.
  services.watch.updateContext({ accountId: closeSignal.aborted ? null : uid, units }).catch(() => undefined);
}

function scanFiles(account: Account): void {
  void getFeatureStore(account, createWatchInboxStore).getState().scanFiles();
}

export function refreshWatch(account: Account): void {
  sendContext(account);
  scanFiles(account);
}

/** Receives the watch's files for `account`, and keeps the watch informed of the account and its units. */
export function connectWatch(account: Account): Unsubscribe {
  // This listener stays after unsubscribing, because the screens can unmount before the account closes.
  account.closeSignal.addEventListener('abort', () => sendContext(account));
  const subscriptions = [
    account.services.watch.subscribe(() => scanFiles(account)),
    account.profileStore.subscribe(({ profile }, previousState) => {
      if (profile.units !== previousState.profile.units) sendContext(account);
    }),
  ];
  refreshWatch(account);
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
