import { FieldValue } from 'firebase-admin/firestore';
import type { LatLon } from '@/logic/geo/latLon';
import type { Pitch } from '@/logic/pitch/pitch';
import { measurePitch } from '@/logic/pitch/pitchCorners';
import { getAdminClients } from '@dev/backend/admin';
import type { createGameDocuments } from './createGameDocuments';

/** Writes a pitch to the account as its phone would. */
export async function storePitch(
  uid: string,
  id: string,
  corners: LatLon[],
  mappedSessionIds: string[] = [],
): Promise<Pitch> {
  const { lengthM, widthM } = measurePitch(corners);
  const fields = { corners, lengthM, widthM, venueId: null, mappedSessionIds };
  await getAdminClients()
    .firestore.doc(`users/${uid}/pitches/${id}`)
    .set({ ...fields, updatedAt: FieldValue.serverTimestamp() });
  return { id, ...fields };
}

/** Writes a game to the account as its phone would. */
export async function storeGameDocuments(
  uid: string,
  sessionId: string,
  { session, points }: ReturnType<typeof createGameDocuments>,
): Promise<void> {
  const { firestore } = getAdminClients();
  await firestore
    .batch()
    .set(firestore.doc(`users/${uid}/sessions/${sessionId}`), {
      ...session,
      updatedAt: FieldValue.serverTimestamp(),
    })
    .set(firestore.doc(`users/${uid}/points/${sessionId}`), points)
    .commit();
}
