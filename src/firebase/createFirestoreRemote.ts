import type { Firestore } from 'firebase/firestore';
import { AccountClient } from './AccountClient';
import type { AccountRemote } from './accountRemote';
import { createPitchRemote } from './pitches';
import { createSessionRemote } from './sessions';
import { createTombstoneRemote } from './sessionTombstones';
import { createProfileRemote } from './users';
import { createVenueRemote } from './venues';

export function createFirestoreRemote(
  firestore: Firestore,
  uid: string,
  closeSignal: AbortSignal,
): AccountRemote {
  const client = new AccountClient(firestore, uid, closeSignal);
  return {
    profile: createProfileRemote(client),
    sessions: createSessionRemote(client),
    tombstones: createTombstoneRemote(client),
    pitches: createPitchRemote(client),
    venues: createVenueRemote(client),
  };
}
