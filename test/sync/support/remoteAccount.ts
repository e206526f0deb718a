import { randomUUID } from 'node:crypto';
import { createDefaultProfile } from '@/logic/profile/profile';
import { getAdminClients } from '@dev/backend/admin';

export function getUserReference(uid: string) {
  return getAdminClients().firestore.doc(`users/${uid}`);
}

export async function createRemoteAccount(): Promise<string> {
  const uid = randomUUID();
  await getUserReference(uid).set(createDefaultProfile('UTC', new Date().toISOString()));
  return uid;
}

/** Returns the documents of `users/{uid}/{collectionName}` by id. */
export async function readCollection(uid: string, collectionName: string): Promise<Record<string, any>> {
  const { docs } = await getUserReference(uid).collection(collectionName).get();
  return Object.fromEntries(docs.map((document) => [document.id, document.data()]));
}
