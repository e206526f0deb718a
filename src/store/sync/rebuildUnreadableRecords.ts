import { createSessionDocument } from '@/logic/session/createSessionDocument';
import type { AccountDatabase } from '@/storage/AccountDatabase';
import type { TrackLoader } from './TrackLoader';

/**
 * Call this after a pull: a record that is still unreadable then was never uploaded. A session is rebuilt from
 * its track, without its edits and its source. The unreadable text is kept.
 */
export async function rebuildUnreadableRecords(
  database: AccountDatabase,
  trackLoader: TrackLoader,
): Promise<void> {
  const { sessions, tombstones, tracks } = database;
  await database.runTransaction(async () => {
    // The key of a tombstone holds all of its content.
    for (const id of tombstones.getUnreadableIds()) await tombstones.queueCreate({ id });
  });
  for (const id of sessions.getUnreadableIds().filter((sessionId) => tracks.hasTrack(sessionId))) {
    const recording = await trackLoader.readRecording(id).catch(() => null);
    await database.runTransaction(async () => {
      if (recording === null || !sessions.getUnreadableIds().includes(id)) return;
      await sessions.queueCreate(createSessionDocument(recording, 'watch', database.getPitches()));
    });
  }
}
