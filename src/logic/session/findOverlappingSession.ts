import { type EpochInterval, hasSameGameOverlap } from '@/logic/ranking/overlap';
import type { SessionDocument } from './session';

type RecordedSpan = Pick<SessionDocument, 'startedAt' | 'endedAt'>;

function getInterval({ startedAt, endedAt }: RecordedSpan): EpochInterval {
  return { startMs: Date.parse(startedAt), endMs: Date.parse(endedAt) };
}

/** Returns a session that covers the same game as `recording`. Trims are ignored: the track is stored whole. */
export function findOverlappingSession(
  sessions: SessionDocument[],
  recording: RecordedSpan,
): SessionDocument | undefined {
  const interval = getInterval(recording);
  return sessions.find((session) => hasSameGameOverlap(getInterval(session), interval));
}
