import type { Pitch } from '@/logic/pitch/pitch';
import type { Recording } from '@/logic/recording/recording';
import { encodeRecording } from '@/logic/recording/recordingCodec';
import type { TimeRange } from '@/logic/recording/timeRange';
import { createSessionDocument } from '@/logic/session/createSessionDocument';
import { sessionClientFieldsSchema } from '@/logic/session/session';

export interface GameOptions {
  title?: string | null;
  pitches?: readonly Pitch[];
  trim?: TimeRange | null;
}

/** Returns what a phone uploads for a parsed recording. The caller adds a server-timestamp `updatedAt` to `session`. */
export function createGameDocuments(recording: Recording, { pitches = [], ...edits }: GameOptions = {}) {
  const session = sessionClientFieldsSchema.parse(createSessionDocument(recording, 'watch', pitches, edits));
  return { session, points: { formatVersion: 1, track: encodeRecording(recording) } };
}
