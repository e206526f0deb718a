import { randomUUID } from 'node:crypto';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, type FirebaseApp, initializeApp } from 'firebase/app';
import * as lite from 'firebase/firestore/lite';
import { getPorts } from '@dev/backend/addresses';
import { backendAddress } from '@test/support/backendAddress';
import { STORED_DOCUMENTS } from './documents';
import { type RulesCase, type RulesRequest, setDocument } from './requests';

/** The emulator skips the rules for this bearer token. */
const ADMIN_TOKEN = 'owner';

function sendRequest(firestore: lite.Firestore, request: RulesRequest): Promise<unknown> {
  if (Array.isArray(request)) {
    const batch = lite.writeBatch(firestore);
    for (const write of request) {
      const reference = lite.doc(firestore, write.path);
      if (write.operation === 'delete') batch.delete(reference);
      else if (write.operation === 'set') batch.set(reference, write.data);
      else batch.update(reference, write.data);
    }
    return batch.commit();
  }
  if (request.operation === 'get') return lite.getDoc(lite.doc(firestore, request.path));
  const createQuery = request.operation === 'list' ? lite.collection : lite.collectionGroup;
  return lite.getDocs(createQuery(firestore, request.path));
}

/** Opens a project of its own on the Firestore emulator, where no trigger runs and no other test writes. */
export async function openRulesProject(initialRules: string) {
  const projectId = `demo-rules-${randomUUID()}`;
  const { host } = backendAddress;
  const port = getPorts(backendAddress.basePort).firestore;
  const apps: FirebaseApp[] = [];
  const clientsByUid = new Map<string | null, lite.Firestore>();
  lite.setLogLevel('silent');

  function createClient(mockUserToken?: string | { user_id: string }) {
    const app = initializeApp({ projectId }, randomUUID());
    apps.push(app);
    const firestore = lite.getFirestore(app);
    lite.connectFirestoreEmulator(firestore, host, port, { mockUserToken });
    return firestore;
  }

  function loadRules(rules: string) {
    return initializeTestEnvironment({ projectId, firestore: { host, port, rules } });
  }

  const environment = await loadRules(initialRules);
  const adminClient = createClient(ADMIN_TOKEN);

  async function resetDocuments() {
    await environment.clearFirestore();
    const writes = Object.entries(STORED_DOCUMENTS).map(([path, data]) => setDocument(path, data));
    await sendRequest(adminClient, writes);
  }

  /** Returns whether the rules allow the case, and leaves the database as it was. */
  async function runCase({ uid, request }: RulesCase): Promise<boolean> {
    if (!clientsByUid.has(uid)) clientsByUid.set(uid, createClient(uid ? { user_id: uid } : undefined));
    try {
      await sendRequest(clientsByUid.get(uid), request);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
      // A case must be denied by its condition, not by the limit on evaluated expressions.
      if (error.message.includes('maximum of 1000 expressions')) throw error;
      return false;
    }
    if (Array.isArray(request)) await resetDocuments();
    return true;
  }

  async function closeProject() {
    await environment.clearFirestore();
    await Promise.all(apps.map(deleteApp));
  }

  await resetDocuments();
  return { loadRules, runCase, closeProject };
}
