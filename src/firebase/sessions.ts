import { serverTimestamp } from 'firebase/firestore';
import {
  pointsDocumentSchema,
  sessionClientFieldsSchema,
  sessionDocumentSchema,
} from '@/logic/session/session';
import type { AccountClient } from './AccountClient';
import type { SessionRemote } from './accountRemote';
import { createChangeFeed } from './createChangeFeed';

export function createSessionRemote(client: AccountClient): SessionRemote {
  return {
    ...createChangeFeed(client, 'sessions', sessionDocumentSchema),

    createSession: (session, track) =>
      client.commitBatch((batch) => {
        const clientFields = sessionClientFieldsSchema.parse(session);
        batch.set(client.getReference('sessions', session.id), {
          ...clientFields,
          updatedAt: serverTimestamp(),
        });
        batch.set(client.getReference('points', session.id), { formatVersion: 1, track });
      }),

    updateSession: (id, changes) =>
      client.commitBatch((batch) =>
        batch.update(client.getReference('sessions', id), { ...changes, updatedAt: serverTimestamp() }),
      ),

    async fetchTrack(id) {
      const snapshot = await client.fetchDocument(client.getReference('points', id));
      return snapshot.exists() ? pointsDocumentSchema.parse(snapshot.data()).track : null;
    },
  };
}
