import type { LatLon } from '@/logic/geo/latLon';
import { hashText } from '@/logic/math/hashText';
import type { Pitch } from '@/logic/pitch/pitch';
import { findCandidatePitches } from '@/logic/pitch/selectPitch';
import type { TimeRange } from '@/logic/recording/timeRange';
import type { EditedPeriod } from '@/logic/session/sessionStats';

/** Increment when a change alters the stats of an existing recording, so that stored stats are recomputed. */
export const ANALYSIS_VERSION = 1;

export interface AnalysisInputs {
  trim: TimeRange | null;
  /** Null detects the periods. */
  periods: EditedPeriod[] | null;
  /** All of the player's pitches. */
  pitches: readonly Pitch[];
}

/** Equals `stats.inputKey` exactly when the stats are current. Only pitches near the session affect it. */
export function getAnalysisInputKey(
  {
    id,
    trim,
    periods,
    stats,
  }: Omit<AnalysisInputs, 'pitches'> & { id: string; stats: { centroid: LatLon | null } },
  pitches: readonly Pitch[],
): string {
  const inputs = [
    trim && [trim.startT, trim.endT],
    periods?.map(({ startT, endT, isRotated }) => [startT, endT, isRotated]),
    findCandidatePitches(id, stats.centroid, pitches).map((pitch) => [
      pitch.id,
      pitch.mappedSessionIds.includes(id),
      pitch.corners.map(({ lat, lon }) => [lat, lon]),
    ]),
  ];
  return `${ANALYSIS_VERSION}-${hashText(JSON.stringify(inputs))}`;
}
