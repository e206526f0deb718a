import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { type DocumentReference, getFirestore } from 'firebase-admin/firestore';

/**
 * Points this test file's default admin app at an empty project of the emulators. No trigger runs there,
 * so the test calls the handlers itself. Call it before any other use of firebase-admin.
 */
export function openIsolatedProject(): void {
  initializeApp({ projectId: `demo-isolated-${randomUUID()}` });
}

/** Returns the data of each document under `parent` by path, also under parents that do not exist. */
export async function readAllDocuments(parent?: DocumentReference): Promise<Record<string, any>> {
  const documents = {};
  for (const collection of await (parent ?? getFirestore()).listCollections()) {
    for (const document of (await collection.get()).docs) documents[document.ref.path] = document.data();
    for (const reference of await collection.listDocuments()) {
      Object.assign(documents, await readAllDocuments(reference));
    }
  }
  return documents;
}
