import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import type { Profile } from '@/logic/profile/profile';
import { connectToEmulators } from '@dev/backend/connectToEmulators';
import { createAccount, createSignInToken } from './accounts';
import { backendAddress } from './backendAddress';

const openApps = [];

afterAll(() => Promise.all(openApps.map(deleteApp)));

/** Returns a signed-out client of the emulators, which is closed after the test file. */
export function createClient() {
  const firebase = connectToEmulators(backendAddress, inMemoryPersistence, randomUUID());
  openApps.push(firebase.app);
  async function callFunction(name: string, data: unknown = {}): Promise<any> {
    return (await httpsCallable(firebase.functions, name)(data)).data;
  }
  return { ...firebase, callFunction };
}

export async function createSignedInClient(uid: string) {
  const client = createClient();
  await signInWithCustomToken(client.auth, await createSignInToken(uid));
  return { ...client, uid };
}

/** Creates an account with a unique uid and returns a client that is signed in to it. */
export async function createPlayer(profile: Partial<Profile> = {}) {
  return createSignedInClient(await createAccount(profile));
}

export type Player = Awaited<ReturnType<typeof createPlayer>>;
