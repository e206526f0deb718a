import {
  documentId,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  type QueryDocumentSnapshot,
  startAfter,
  Timestamp,
} from 'firebase/firestore';
import type { z } from 'zod';
import type { AccountClient } from './AccountClient';
import { type ChangeFeed, type Changes, compareCursors, type Cursor } from './accountRemote';

const PAGE_SIZE = 100;

function getCursor(snapshot: QueryDocumentSnapshot): Cursor {
  const { seconds, nanoseconds }: Timestamp = snapshot.get('updatedAt');
  return { seconds, nanoseconds, id: snapshot.id };
}

/** Reads a collection in the order of `updatedAt`. `valueSchema` receives a document's fields and its `id`. */
export function createChangeFeed<Value>(
  client: AccountClient,
  collectionName: string,
  valueSchema: z.ZodType<Value>,
): ChangeFeed<Value> {
  function createQuery(after: Cursor | null) {
    const orderedQuery = query(
      client.getCollection(collectionName),
      orderBy('updatedAt'),
      orderBy(documentId()),
    );
    if (after === null) return orderedQuery;
    return query(orderedQuery, startAfter(new Timestamp(after.seconds, after.nanoseconds), after.id));
  }

  /** A document in a format that this version cannot read stays on the server and does not stop the others. */
  function parseValue(snapshot: QueryDocumentSnapshot): Value | null {
    return valueSchema.safeParse({ ...snapshot.data(), id: snapshot.id }).data ?? null;
  }

  function parseSnapshots(snapshots: QueryDocumentSnapshot[]) {
    const values: Value[] = [];
    const skippedIds: string[] = [];
    for (const snapshot of snapshots) {
      const value = parseValue(snapshot);
      if (value === null) skippedIds.push(snapshot.id);
      else values.push(value);
    }
    return { values, skippedIds };
  }

  function fetchSnapshot(id: string) {
    return client.fetchDocument(client.getReference(collectionName, id));
  }

  function parseChanges(snapshots: QueryDocumentSnapshot[]): Changes<Value> {
    // A document with an unacknowledged write of this client is delivered again after the acknowledgement.
    const committedSnapshots = snapshots.filter((snapshot) => !snapshot.metadata.hasPendingWrites);
    return {
      ...parseSnapshots(committedSnapshots),
      cursor: committedSnapshots.map(getCursor).sort(compareCursors).pop() ?? null,
    };
  }

  return {
    async fetchValue(id) {
      const snapshot = await fetchSnapshot(id);
      return snapshot.exists() ? parseValue(snapshot) : null;
    },

    async fetchByIds(ids) {
      const snapshots = await Promise.all(ids.map(fetchSnapshot));
      return parseSnapshots(snapshots.filter((snapshot) => snapshot.exists()));
    },

    async fetchPage(after) {
      const page = await client.runRequest(() =>
        getDocsFromServer(query(createQuery(after), limit(PAGE_SIZE))),
      );
      // An unacknowledged write hides its document from the page, so the listener takes over from here.
      return {
        ...parseChanges(page.docs),
        hasMore: page.size === PAGE_SIZE && !page.metadata.hasPendingWrites,
      };
    },

    subscribe(after, onChanges, onError) {
      // A snapshot from the cache may be incomplete, so its changes wait for the next one from the server.
      const undeliveredById = new Map<string, QueryDocumentSnapshot>();
      const options = { includeMetadataChanges: true };
      return onSnapshot(
        createQuery(after),
        options,
        (snapshot) => {
          for (const change of snapshot.docChanges(options)) {
            if (change.type === 'removed') undeliveredById.delete(change.doc.id);
            else undeliveredById.set(change.doc.id, change.doc);
          }
          if (snapshot.metadata.fromCache || undeliveredById.size === 0) return;
          onChanges(parseChanges([...undeliveredById.values()]));
          undeliveredById.clear();
        },
        onError,
      );
    },
  };
}
