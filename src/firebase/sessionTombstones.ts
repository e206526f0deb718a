import { serverTimestamp } from 'firebase/firestore';
import { sessionTombstoneSchema } from '@/logic/session/session';
import type { AccountClient } from './AccountClient';
import type { TombstoneRemote } from './accountRemote';
import { createChangeFeed } from './createChangeFeed';

export function createTombstoneRemote(client: AccountClient): TombstoneRemote {
  return {
    ...createChangeFeed(client, 'sessionTombstones', sessionTombstoneSchema),

    deleteSession: (id) =>
      client.commitBatch((batch) => {
        batch.delete(client.getReference('sessions', id));
        batch.delete(client.getReference('points', id));
        batch.set(client.getReference('sessionTombstones', id), { updatedAt: serverTimestamp() });
      }),
  };
}
