import { FieldValue } from 'firebase-admin/firestore';
import { deriveGameKey } from '@/logic/ranking/gameKey';
import { UNNAMED_PLACE } from '@/logic/session/session';
import { runAccountTransaction } from '../platform/activeAccount';
import { getUserCollection } from '../platform/references';
import { findOrCreateVenue } from '../venues/findOrCreateVenue';
import { computeRankedValues } from './computeRankedValues';
import { readRecording } from './readRecording';
import { getRankedInputKey, hasCurrentServerFields, type StoredSession } from './storedSession';

/** Derives the ranked values, game key and venue of a session from its points and its current trim. */
export async function updateServerFields(uid: string, sessionId: string): Promise<void> {
  const reference = getUserCollection(uid, 'sessions').doc(sessionId);
  const recording = await readRecording(uid, sessionId);

  await runAccountTransaction(uid, async (transaction, profile) => {
    const session = (await transaction.get(reference)).data() as StoredSession | undefined;
    if (session === undefined || hasCurrentServerFields(session)) return;

    const ranked = recording && computeRankedValues(recording, session.trim, profile.timeZone);
    // A trim after the owner has changed time zone does not move the game to another month.
    if (ranked && session.ranked) ranked.month = session.ranked.month;
    const venue = ranked?.centroid ? await findOrCreateVenue(transaction, uid, ranked.centroid) : null;
    transaction.update(reference, {
      ranked,
      rankedInputKey: getRankedInputKey(session),
      gameKey: ranked && deriveGameKey(ranked),
      venueId: venue?.id ?? null,
      placeName: venue?.defaultName ?? UNNAMED_PLACE,
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}
