import { POINTS, SESSION, TIMESTAMP_FIELDS } from './documents';

export type Write =
  { operation: 'set' | 'update'; path: string; data: object } | { operation: 'delete'; path: string };

/** One read, or one batch of writes. */
export type RulesRequest = { operation: 'get' | 'list' | 'listGroup'; path: string } | Write[];

export interface RulesCase {
  name: string;
  /** Null when signed out. */
  uid: string | null;
  request: RulesRequest;
  isAllowed: boolean;
}

export const setDocument = (path: string, data: object): Write => ({ operation: 'set', path, data });
export const updateDocument = (path: string, data: object): Write => ({ operation: 'update', path, data });
export const deleteDocument = (path: string): Write => ({ operation: 'delete', path });

export function createUploadBatch(
  uid: string,
  id: string,
  session: object = SESSION,
  points: object = POINTS,
) {
  return [
    setDocument(`users/${uid}/sessions/${id}`, session),
    setDocument(`users/${uid}/points/${id}`, points),
  ];
}

export function createDeleteBatch(uid: string, id: string, tombstone: object = TIMESTAMP_FIELDS) {
  return [
    deleteDocument(`users/${uid}/sessions/${id}`),
    deleteDocument(`users/${uid}/points/${id}`),
    setDocument(`users/${uid}/sessionTombstones/${id}`, tombstone),
  ];
}

export function createOwnerCase(name: string, request: RulesRequest, isAllowed: boolean): RulesCase {
  return { name, uid: 'owner', request, isAllowed };
}
