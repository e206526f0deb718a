import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  getDocFromServer,
  waitForPendingWrites,
  type WriteBatch,
  writeBatch,
} from 'firebase/firestore';
import type { WriteResult } from './accountRemote';

const REQUEST_TIMEOUT_MS = 30_000;
const REJECTION_CODES = [
  'permission-denied',
  'not-found',
  'invalid-argument',
  'failed-precondition',
  'out-of-range',
];

/** Firestore access below `users/{uid}`. Every request ends at a timeout, and when the account closes. */
export class AccountClient {
  readonly userReference: DocumentReference;

  constructor(
    private readonly firestore: Firestore,
    uid: string,
    private readonly closeSignal: AbortSignal,
  ) {
    this.userReference = doc(firestore, 'users', uid);
  }

  getCollection(name: string) {
    return collection(this.userReference, name);
  }

  getReference(collectionName: string, id: string): DocumentReference {
    return doc(this.userReference, collectionName, id);
  }

  /** The SDK leaves a request pending for as long as it has no connection. */
  async runRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    if (this.closeSignal.aborted) throw new Error('The account is closed: closeSignal.aborted is true.');
    let abortRequest = () => {};
    const aborted = new Promise<never>((_resolve, reject) => {
      abortRequest = () =>
        reject(new Error(`The request timed out after ${REQUEST_TIMEOUT_MS} ms, or closeSignal aborted.`));
    });
    const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    this.closeSignal.addEventListener('abort', abortRequest);
    try {
      return await Promise.race([sendRequest(), aborted]);
    } finally {
      clearTimeout(timer);
      this.closeSignal.removeEventListener('abort', abortRequest);
    }
  }

  async fetchDocument(reference: DocumentReference): Promise<DocumentSnapshot> {
    const snapshot = await this.runRequest(() => getDocFromServer(reference));
    if (!snapshot.metadata.hasPendingWrites) return snapshot;
    // The SDK overlays its unacknowledged writes even on a read from the server.
    await this.runRequest(() => waitForPendingWrites(this.firestore));
    return this.fetchDocument(reference);
  }

  async commitBatch(addWrites: (batch: WriteBatch) => void): Promise<WriteResult> {
    // A write that timed out is still in the SDK's queue. Waiting for it keeps retries from accumulating there.
    await this.runRequest(() => waitForPendingWrites(this.firestore));
    try {
      const batch = writeBatch(this.firestore);
      addWrites(batch);
      await this.runRequest(() => batch.commit());
      return 'committed';
    } catch (error) {
      if (error instanceof FirebaseError && REJECTION_CODES.includes(error.code)) return 'rejected';
      throw error;
    }
  }
}
