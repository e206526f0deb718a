import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Backend, createFirebaseBackend } from '@/firebase/backend';
import { hasCallErrorCode } from '@/firebase/callFunction';
import type { Services } from '@/services/services';
import { AccountDatabase } from '@/storage/AccountDatabase';
import { listProjectUids, writeProjectId } from '@/storage/accountProject';
import { AccountStorage, removeAccountData } from '@/storage/AccountStorage';
import { SerialQueue } from '@/storage/SerialQueue';
import { SignInStorage } from '@/storage/SignInStorage';
import type { AuthState } from './authState';
import { createDeferred, type Deferred } from './createDeferred';
import { openAccount } from './openAccount';

/** An account from the start of its opening until it closes. */
interface ActiveAccount {
  uid: string;
  closeController: AbortController;
  storage: AccountStorage;
  authenticated: Deferred;
  /** Resolves when the status is 'signedIn' or 'failed'. */
  opened: Promise<void>;
}

/** For work that no caller waits for, and that the next launch or pull repeats. */
const ignoreError = () => undefined;

export function createAuthStore(
  services: Services,
  backend: Backend = createFirebaseBackend(services.firebase),
): StoreApi<AuthState> {
  const signInStorage = new SignInStorage(services.storage);
  const transitions = new SerialQueue();
  let active: ActiveAccount | null = null;
  /** Undefined until Firebase Auth has started. */
  let authUid: string | null | undefined;
  let deletion: Promise<void> | null = null;
  let isDisposed = false;

  function startOpeningAccount(uid: string): ActiveAccount {
    const closeController = new AbortController();
    const closeSignal = closeController.signal;
    const storage = new AccountStorage(services.storage, uid, closeSignal);
    const authenticated = createDeferred();
    const publishState = (state: Partial<AuthState>) => {
      if (!closeSignal.aborted) store.setState(state);
    };
    const opened = openAccount(uid, {
      database: new AccountDatabase(storage),
      remote: backend.createAccountRemote(uid, closeSignal),
      services,
      closeSignal,
      authenticated: authenticated.promise,
      onAccountStatus(isActive) {
        if (closeSignal.aborted || deletion) return;
        if (isActive) {
          signInStorage.clearDeletionMark(uid).catch(ignoreError);
          writeProjectId(storage, backend.projectId).catch(ignoreError);
        } else {
          finishStartedDeletion().catch(ignoreError);
        }
      },
    }).then(
      (account) => publishState({ status: 'signedIn', account }),
      () => publishState({ status: 'failed', account: null }),
    );
    return { uid, closeController, storage, authenticated, opened };
  }

  async function closeActiveAccount(status: 'loading' | 'signedOut'): Promise<void> {
    const closing = active;
    active = null;
    store.setState({ status, account: null });
    closing?.closeController.abort();
    await closing?.storage.waitUntilIdle();
  }

  async function activateAccount(uid: string | null): Promise<void> {
    const isLeavingAccount = active !== null && active.uid !== uid;
    if (isLeavingAccount || uid === null) await closeActiveAccount(uid === null ? 'signedOut' : 'loading');
    // The notifications describe the games of the account that closed.
    if (isLeavingAccount) await services.notifications.cancelAllNotifications().catch(ignoreError);
    if (uid === null) return;
    active ??= startOpeningAccount(uid);
    if (uid === authUid) active.authenticated.resolve();
  }

  /** Reconciles the open account and the stored data with `authUid`. */
  function applyAuthUid(): Promise<void> {
    return transitions.runTask(async () => {
      const uid = authUid;
      if (isDisposed || uid === undefined) return;
      await activateAccount(uid);
      // Without the stored uid, the next launch waits for Firebase Auth.
      await signInStorage.writeUid(uid).catch(ignoreError);
      await signInStorage.removeDeletedAccountData(uid);
    });
  }

  async function waitUntilOpened(): Promise<void> {
    await transitions.waitUntilEmpty();
    await active?.opened;
  }

  /**
   * Removes the local copy of each signed-out account that another phone has deleted. Only the account's own
   * project can confirm that: any other project lacks its user document too, and Firebase Auth also drops a user
   * after a revoked token or a server error.
   */
  async function removeDeletedAccounts(): Promise<void> {
    await waitUntilOpened();
    for (const uid of await listProjectUids(services.storage, backend.projectId)) {
      if (isDisposed || uid === active?.uid || !services.connectivity.isOnline()) continue;
      if (await backend.isAccountDeleted(uid)) await removeAccountData(services.storage, uid);
    }
  }

  async function retryOpenAccount(): Promise<void> {
    await transitions.runTask(async () => {
      if (!active || store.getState().status !== 'failed') return;
      const { uid } = active;
      await closeActiveAccount('loading');
      await activateAccount(uid);
    });
    await waitUntilOpened();
  }

  /** This precedes every change of user, so that a launch never opens the account of the previous one. */
  function removeStoredUid(): Promise<void> {
    return transitions.runTask(() => signInStorage.writeUid(null));
  }

  async function signOutOfFirebase(): Promise<void> {
    await removeStoredUid();
    await backend.signOut();
    authUid = null;
    await applyAuthUid();
  }

  function runDeletion(deleteRemoteRecords: () => Promise<void>): Promise<void> {
    deletion ??= (async () => {
      if (!active) throw new Error('deleteAccount requires a signed-in account.');
      await signInStorage.markDeletion(active.uid);
      await deleteRemoteRecords();
      await signOutOfFirebase();
    })().finally(() => {
      deletion = null;
    });
    return deletion;
  }

  /** The server shows a deletion that this phone or another one started, and that may have been interrupted. */
  function finishStartedDeletion(): Promise<void> {
    return runDeletion(() =>
      backend.deleteAccount().catch((error) => {
        if (hasCallErrorCode(error, 'unreachable')) throw error;
      }),
    );
  }

  const store = createStore<AuthState>(() => ({
    status: 'loading',
    account: null,
    requestCode: (email) => backend.requestCode(email),
    async verifyCode(email, code) {
      await removeStoredUid();
      authUid = await backend.signIn(email, code, services.getTimeZone());
      await applyAuthUid();
      await waitUntilOpened();
    },
    retryOpenAccount,
    async signOut() {
      if (active && !deletion) await signInStorage.clearDeletionMark(active.uid);
      await signOutOfFirebase();
    },
    deleteAccount: () => runDeletion(() => backend.deleteAccount()),
    dispose() {
      isDisposed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return transitions.runTask(() => closeActiveAccount('loading'));
    },
  }));

  // Firebase Auth waits for the network before it reports a stored user, so the last account opens without it.
  transitions
    .runTask(async () => {
      const storedUid = await signInStorage.loadUid();
      if (storedUid !== null && authUid === undefined) await activateAccount(storedUid);
    })
    .catch(ignoreError);

  const subscriptions = [
    backend.subscribeToUid((uid) => {
      authUid = uid;
      applyAuthUid().then(removeDeletedAccounts).catch(ignoreError);
    }),
    services.connectivity.subscribe((isOnline) => {
      if (isOnline) retryOpenAccount().then(removeDeletedAccounts).catch(ignoreError);
    }),
  ];
  return store;
}
