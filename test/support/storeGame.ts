import { FieldValue } from 'firebase-admin/firestore';
import type { LatLon } from '@/logic/geo/latLon';
import type { Pitch } from '@/logic/pitch/pitch';
import { measurePitch } from '@/logic/pitch/pitchCorners';
import type { Recording } from '@/logic/recording/recording';
import { getAdminClients } from '@dev/backend/admin';
import { createGameDocuments } from '@dev/seed/createGameDocuments';

export interface StoredGameOptions {
  title?: string;
  /** Also stores a pitch with these corners. */
  corners?: LatLon[];
  /** Replaces the encoded track. */
  track?: string;
}

function createPitch(sessionId: string, corners: LatLon[]): Pitch {
  const { lengthM, widthM } = measurePitch(corners);
  return { id: `pitch-${sessionId}`, corners, lengthM, widthM, venueId: null, mappedSessionIds: [sessionId] };
}

/** Writes a game to the account as if another phone had uploaded it, and returns its route. */
export async function storeGame(
  uid: string,
  recording: Recording,
  { title, corners, track }: StoredGameOptions = {},
) {
  const { firestore } = getAdminClients();
  const pitches = corners ? [createPitch(recording.id, corners)] : [];
  const { session, points } = createGameDocuments(recording, { title, pitches });
  const updatedAt = FieldValue.serverTimestamp();
  const batch = firestore
    .batch()
    .set(firestore.doc(`users/${uid}/sessions/${recording.id}`), { ...session, updatedAt })
    .set(firestore.doc(`users/${uid}/points/${recording.id}`), { ...points, track: track ?? points.track });
  for (const { id, ...fields } of pitches) {
    batch.set(firestore.doc(`users/${uid}/pitches/${id}`), { ...fields, updatedAt });
  }
  await batch.commit();
  return `/game/${recording.id}`;
}
