import type { TrackLoader } from './TrackLoader';
import { createSessionDocument } from '@/logic/session/createSessionDocument';
import type { AccountDatabase } from '@/storage/AccountDatabase';

/**
 * Call this after a pull: a session that is still unreadable then was never uploaded, and its track is the
 * only copy of the game. The unreadable text is kept. Its edits and its source are not recovered.
 */
export async function rebuildUnreadableSessions(
  database: AccountDatabase,
  trackLoader: TrackLoader,
): Promise<void> {
  const { sessions, tracks } = database;
  for (const id of sessions.getUnreadableIds().filter((sessionId) => tracks.hasTrack(sessionId))) {
    const recording = await trackLoader.readRecording(id).catch(() => null);
    await database.runTransaction(async () => {
      if (recording === null || !sessions.getUnreadableIds().includes(id)) return;
      await sessions.queueCreate(createSessionDocument(recording, 'watch', database.getPitches()));
    });
  }
}
