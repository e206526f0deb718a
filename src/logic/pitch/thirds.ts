import { sumByBand } from '@/logic/math/statistics';
import type { SessionStats } from '@/logic/session/sessionStats';
import { computeStepDistancesM } from '@/logic/track/track';
import type { Positions, Track } from '@/logic/track/track';

/** Splits the distance by third, in whole metres that sum to the rounded total. */
export function computeZoneDistanceM(
  track: Track,
  pitchPositions: Positions,
  lengthM: number,
): NonNullable<SessionStats['zoneDistanceM']> {
  const lowerBounds = [-Infinity, lengthM / 3, (2 * lengthM) / 3];
  const [defM, midM] = sumByBand(lowerBounds, pitchPositions.x, computeStepDistancesM(track));
  const totalM = Math.round(track.cumulativeDistanceM[track.t.length - 1]);
  const def = Math.min(totalM, Math.round(defM));
  const mid = Math.min(totalM, Math.round(defM + midM)) - def;
  return { def, mid, att: totalM - def - mid };
}
