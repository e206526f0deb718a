import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import type { Recording, RecordingSource } from '@/logic/recording/recording';
import { encodeRecording } from '@/logic/recording/recordingCodec';
import { createSessionDocument } from '@/logic/session/createSessionDocument';
import { findOverlappingSession } from '@/logic/session/findOverlappingSession';
import { normalizeTitle } from '@/logic/session/normalizeTitle';
import {
  type Session,
  type SessionDocument,
  type SessionEdits,
  sessionEditsSchema,
} from '@/logic/session/session';
import type { AccountDatabase } from '@/storage/AccountDatabase';
import type { AddRecordingResult, SessionState } from './accountState';
import type { TrackLoader } from './sync/TrackLoader';

type SessionActions = Pick<SessionState, 'addRecording' | 'editSession' | 'deleteSession' | 'loadRecording'>;

const sessionChangesSchema = sessionEditsSchema.partial();

export function createSessionActions(
  database: AccountDatabase,
  trackLoader: TrackLoader,
  getSession: (document: SessionDocument) => Session,
): SessionActions {
  const { sessions, tombstones } = database;

  async function addRecording(recording: Recording, source: RecordingSource): Promise<AddRecordingResult> {
    if (tombstones.hasId(recording.id)) return { status: 'deleted' };
    const duplicate = sessions.getRecord(recording.id)?.value;
    if (duplicate) return { status: 'duplicate', session: getSession(duplicate) };
    const overlapping =
      source === 'watch' ? undefined : findOverlappingSession(sessions.getValues(), recording);
    if (overlapping) return { status: 'overlapping', session: getSession(overlapping) };

    const document = createSessionDocument(recording, source, database.getPitches());
    await database.addSession(document, encodeRecording(recording));
    return { status: 'added', session: getSession(sessions.requireRecord(recording.id).value) };
  }

  async function editSession(sessionId: string, edits: Partial<SessionEdits>): Promise<void> {
    const changes = sessionChangesSchema.parse({
      ...edits,
      title: typeof edits.title === 'string' ? normalizeTitle(edits.title) : edits.title,
    });
    if (changes.trim === undefined && changes.periods === undefined) {
      return database.runTransaction(() => sessions.queueEdit(sessionId, changes));
    }
    const recording = await trackLoader.loadRecording(sessionId);
    await database.runTransaction(() => {
      const session = sessions.requireRecord(sessionId).value;
      const { trim = session.trim, periods = session.periods } = changes;
      const { stats } = analyzeRecording(recording, { trim, periods, pitches: database.getPitches() });
      return sessions.queueEdit(sessionId, { ...changes, stats });
    });
  }

  return {
    addRecording: (recording, source) => database.runTransaction(() => addRecording(recording, source)),
    editSession,
    deleteSession: (sessionId) => database.runTransaction(() => database.deleteSession(sessionId)),
    loadRecording: (sessionId) => trackLoader.loadRecording(sessionId),
  };
}
