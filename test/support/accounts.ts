import { randomUUID } from 'node:crypto';
import { createDefaultProfile, type Profile } from '@/logic/profile/profile';
import { getAdminClients } from '@dev/backend/admin';

export function getUserReference(uid: string) {
  return getAdminClients().firestore.doc(`users/${uid}`);
}

/** Creates a user document with a unique uid, and returns the uid. */
export async function createAccount(profile: Partial<Profile> = {}): Promise<string> {
  const uid = randomUUID();
  await getUserReference(uid).set({
    ...createDefaultProfile('UTC', new Date().toISOString()),
    displayName: 'Player A',
    ...profile,
  });
  return uid;
}

export function createSignInToken(uid: string): Promise<string> {
  return getAdminClients().auth.createCustomToken(uid);
}
