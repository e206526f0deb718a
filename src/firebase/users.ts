import { type DocumentSnapshot, onSnapshot } from 'firebase/firestore';
import { profileSchema } from '@/logic/profile/profile';
import type { AccountClient } from './AccountClient';
import type { ProfileRemote } from './accountRemote';

function isActiveAccount(snapshot: DocumentSnapshot): boolean {
  return snapshot.exists() && snapshot.get('deletionStartedAt') === undefined;
}

export function createProfileRemote(client: AccountClient): ProfileRemote {
  return {
    async fetchProfile() {
      const snapshot = await client.fetchDocument(client.userReference);
      return isActiveAccount(snapshot) ? profileSchema.parse(snapshot.data()) : null;
    },

    subscribe(onProfile, onError) {
      return onSnapshot(
        client.userReference,
        { includeMetadataChanges: true },
        (snapshot) => {
          if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
          if (!isActiveAccount(snapshot)) return onProfile(null);
          const profile = profileSchema.safeParse(snapshot.data()).data;
          if (profile) onProfile(profile);
        },
        onError,
      );
    },

    updateSettings: (changes) => client.commitBatch((batch) => batch.update(client.userReference, changes)),
  };
}
