import { getUserReference } from '@test/support/accounts';

/** Returns the documents of `users/{uid}/{collectionName}` by id. */
export async function readCollection(uid: string, collectionName: string): Promise<Record<string, any>> {
  const { docs } = await getUserReference(uid).collection(collectionName).get();
  return Object.fromEntries(docs.map((document) => [document.id, document.data()]));
}
