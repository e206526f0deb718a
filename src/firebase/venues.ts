import { serverTimestamp } from 'firebase/firestore';
import { venueSchema } from '@/logic/venue/venue';
import type { AccountClient } from './AccountClient';
import type { VenueRemote } from './accountRemote';
import { createChangeFeed } from './createChangeFeed';

export function createVenueRemote(client: AccountClient): VenueRemote {
  return {
    ...createChangeFeed(client, 'venues', venueSchema),

    renameVenue: (id, name) =>
      client.commitBatch((batch) =>
        batch.update(client.getReference('venues', id), { name, updatedAt: serverTimestamp() }),
      ),
  };
}
