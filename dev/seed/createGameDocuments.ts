import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import type { Pitch } from '@/logic/pitch/pitch';
import type { Recording } from '@/logic/recording/recording';
import { encodeRecording } from '@/logic/recording/recordingCodec';
import type { TimeRange } from '@/logic/recording/timeRange';
import type { SessionClientFields } from '@/logic/session/session';

export interface GameOptions {
  title?: string | null;
  pitches?: readonly Pitch[];
  trim?: TimeRange | null;
}

/** Returns what a phone uploads for a parsed recording. The caller adds a server-timestamp `updatedAt` to `session`. */
export function createGameDocuments(
  recording: Recording,
  { title = null, pitches = [], trim = null }: GameOptions = {},
) {
  const session: SessionClientFields = {
    formatVersion: 1,
    startedAt: recording.startedAt,
    endedAt: recording.endedAt,
    timeZone: recording.timeZone,
    source: 'watch',
    title,
    trim,
    periods: null,
    stats: analyzeRecording(recording, { trim, pitches }).stats,
  };
  return { session, points: { formatVersion: 1, track: encodeRecording(recording) } };
}
