import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { redactError } from '../platform/redactError';
import { handleSessionChange } from './handleSessionChange';
import type { StoredSession } from './storedSession';

export function createSessionFunctions() {
  return {
    // The default of 256 MiB has no room for the locality list beside concurrent recordings.
    onSessionWritten: onDocumentWritten(
      { document: 'users/{uid}/sessions/{sessionId}', retry: true, memory: '1GiB', concurrency: 20 },
      ({ params, data }) =>
        handleSessionChange({
          ...params,
          before: data?.before.data() as StoredSession | undefined,
          after: data?.after.data() as StoredSession | undefined,
        }).catch((error: unknown) => {
          throw redactError(error);
        }),
    ),
  };
}
