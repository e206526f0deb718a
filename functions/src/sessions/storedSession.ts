import type { RankedValues } from '@/logic/ranking/ranking';
import type { TimeRange } from '@/logic/recording/timeRange';

/** The fields of a session document that the trigger reads. The optional ones are absent until it has run. */
export interface StoredSession {
  trim: TimeRange | null;
  venueId?: string | null;
  /** Null when the points cannot be decoded. */
  ranked?: RankedValues | null;
  /** The result of `getRankedInputKey` when `ranked` was computed. */
  rankedInputKey?: string;
}

/** Points never change, so the trim is the only input that can. */
export function getRankedInputKey({ trim }: StoredSession): string {
  return trim === null ? 'untrimmed' : `${trim.startT}-${trim.endT}`;
}

export function hasCurrentServerFields(session: StoredSession): boolean {
  return session.rankedInputKey === getRankedInputKey(session);
}
