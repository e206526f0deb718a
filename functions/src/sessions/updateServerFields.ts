import { FieldValue } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';
import { deriveGameKey } from '@/logic/ranking/gameKey';
import type { Recording } from '@/logic/recording/recording';
import { decodeRecording } from '@/logic/recording/recordingCodec';
import { RecordingError } from '@/logic/recording/RecordingError';
import { UNNAMED_PLACE } from '@/logic/session/session';
import { runAccountTransaction } from '../platform/activeAccount';
import { getUserCollection } from '../platform/references';
import { findOrCreateVenue } from '../venues/findOrCreateVenue';
import { computeRankedValues } from './computeRankedValues';
import { getRankedInputKey, hasCurrentServerFields, type SessionDocument } from './sessionDocument';

/** Returns null for points that are missing or damaged, which no retry would repair. */
async function readRecording(uid: string, sessionId: string): Promise<Recording | null> {
  const points = await getUserCollection(uid, 'points').doc(sessionId).get();
  if (!points.exists) return null;
  try {
    return decodeRecording(points.get('track'));
  } catch (error) {
    if (!(error instanceof RecordingError)) throw error;
    // The error's message can quote the track.
    logger.warn('points.track cannot be decoded, so its session is not ranked.');
    return null;
  }
}

/** Derives the ranked values, game key and venue of a session from its points and its current trim. */
export async function updateServerFields(uid: string, sessionId: string): Promise<void> {
  const reference = getUserCollection(uid, 'sessions').doc(sessionId);
  const recording = await readRecording(uid, sessionId);

  await runAccountTransaction(uid, async (transaction, profile) => {
    const session = (await transaction.get(reference)).data() as SessionDocument | undefined;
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
