import type { Account } from './accountState';

export interface AuthState {
  /** 'failed': a user is signed in, but the account's profile could not be loaded. */
  status: 'loading' | 'signedOut' | 'signedIn' | 'failed';
  account: Account | null;
  /** Rejects with a `CallError`: 'unreachable', 'invalid-argument' or 'resource-exhausted'. */
  requestCode(email: string): Promise<void>;
  /** Rejects with a `CallError`; 'permission-denied' is a wrong, used or expired code. */
  verifyCode(email: string, code: string): Promise<void>;
  retryOpenAccount(): Promise<void>;
  /** Keeps the account's local data, including its queued writes. */
  signOut(): Promise<void>;
  /** Removes the remote records, then the local ones, then signs out. It can be repeated after an interruption. */
  deleteAccount(): Promise<void>;
  /** Closes the account and stops every listener and timer, without signing out. The store is unusable afterwards. */
  dispose(): Promise<void>;
}
