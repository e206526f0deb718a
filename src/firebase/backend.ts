import { FirebaseError } from 'firebase/app';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { z } from 'zod';
import type { FirebaseServices } from '@/services/services';
import type { Unsubscribe } from '@/services/unsubscribe';
import type { AccountRemote } from './accountRemote';
import { CallError, callFunction } from './callFunction';
import { createFirestoreRemote } from './createFirestoreRemote';

const DELETE_ACCOUNT_TIMEOUT_MS = 300_000;

/** Everything that the auth store needs from Firebase. */
export interface Backend {
  projectId: string;
  /** The first call follows Firebase Auth's start-up, which waits for the network when a user is stored. */
  subscribeToUid(listener: (uid: string | null) => void): Unsubscribe;
  requestCode(email: string): Promise<void>;
  /** Resolves to the uid. */
  signIn(email: string, code: string, timeZone: string): Promise<string>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Needs no sign-in. A deletion that has started counts, as it cannot be undone. */
  isAccountDeleted(uid: string): Promise<boolean>;
  createAccountRemote(uid: string, closeSignal: AbortSignal): AccountRemote;
}

export function createFirebaseBackend({ auth, firestore, functions }: FirebaseServices): Backend {
  const { projectId } = functions.app.options;
  if (!projectId) throw new Error('functions.app.options.projectId is missing.');
  return {
    projectId,
    subscribeToUid: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),

    async requestCode(email) {
      await callFunction(functions, 'requestCode', { email }, z.unknown());
    },

    async signIn(email, code, timeZone) {
      const input = { email, code, timeZone };
      const { token } = await callFunction(functions, 'verifyCode', input, z.object({ token: z.string() }));
      try {
        return (await signInWithCustomToken(auth, token)).user.uid;
      } catch (error) {
        if (!(error instanceof FirebaseError)) throw error;
        const callErrorCode = error.code === 'auth/network-request-failed' ? 'unreachable' : error.code;
        throw new CallError(callErrorCode, `signInWithCustomToken: ${error.message}`);
      }
    },

    signOut: () => signOut(auth),

    async deleteAccount() {
      await callFunction(functions, 'deleteAccount', {}, z.unknown(), DELETE_ACCOUNT_TIMEOUT_MS);
    },

    async isAccountDeleted(uid) {
      const outputSchema = z.object({ isDeleted: z.boolean() });
      return (await callFunction(functions, 'getAccountStatus', { uid }, outputSchema)).isDeleted;
    },
    createAccountRemote: (uid, closeSignal) => createFirestoreRemote(firestore, uid, closeSignal),
  };
}
