import { logger } from 'firebase-functions';
import type { Recording } from '@/logic/recording/recording';
import { decodeRecording } from '@/logic/recording/recordingCodec';
import { RecordingError } from '@/logic/recording/RecordingError';
import { getUserCollection } from '../platform/references';

/** Returns null for points that are missing or damaged, which no retry would repair. */
export async function readRecording(uid: string, sessionId: string): Promise<Recording | null> {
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
