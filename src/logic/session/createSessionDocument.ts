import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import type { Pitch } from '@/logic/pitch/pitch';
import type { Recording, RecordingSource } from '@/logic/recording/recording';
import { type SessionDocument, sessionDocumentSchema, type SessionEdits } from './session';

/** Analyses `recording` and returns its session, with the defaults of the server's fields. */
export function createSessionDocument(
  recording: Recording,
  source: RecordingSource,
  pitches: readonly Pitch[],
  { title = null, trim = null, periods = null }: Partial<SessionEdits> = {},
): SessionDocument {
  const { id, startedAt, endedAt, timeZone } = recording;
  const { stats } = analyzeRecording(recording, { trim, periods, pitches });
  return sessionDocumentSchema.parse({
    id,
    formatVersion: 1,
    startedAt,
    endedAt,
    timeZone,
    source,
    stats,
    title,
    trim,
    periods,
  });
}
