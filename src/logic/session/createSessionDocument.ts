import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import type { Pitch } from '@/logic/pitch/pitch';
import type { Recording, RecordingSource } from '@/logic/recording/recording';
import { type SessionDocument, sessionDocumentSchema } from './session';

/** Analyses `recording` and returns its session, with no edits and the defaults of the server's fields. */
export function createSessionDocument(
  recording: Recording,
  source: RecordingSource,
  pitches: Pitch[],
): SessionDocument {
  const { id, startedAt, endedAt, timeZone } = recording;
  const edits = { title: null, trim: null, periods: null };
  const { stats } = analyzeRecording(recording, { trim: null, periods: null, pitches });
  return sessionDocumentSchema.parse({
    id,
    formatVersion: 1,
    startedAt,
    endedAt,
    timeZone,
    source,
    stats,
    ...edits,
  });
}
