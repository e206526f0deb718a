import type { LatLon } from '@/logic/geo/latLon';
import { getDistanceM } from '@/logic/geo/projection';
import type { TimeRange } from '@/logic/recording/timeRange';
import type { Track } from '@/logic/track/track';
import { samplePositions } from '@/logic/track/trackShape';
import { isInsideFrame, projectColumnsToFrame } from './frame';
import type { Pitch } from './pitch';
import { getPitchFrame, measurePitch } from './pitchCorners';

const MAX_PITCH_DISTANCE_M = 300;
const MIN_INSIDE_FRACTION = 0.6;
const EQUAL_FRACTION_TOLERANCE = 0.05;
/** Allows for GPS drift along the lines. */
const INSIDE_MARGIN_M = 3;

/** Returns the pitches that could apply to a session, ordered by id: those mapped from it, else those nearby. */
export function findCandidatePitches(
  sessionId: string,
  centroid: LatLon | null,
  pitches: readonly Pitch[],
): Pitch[] {
  if (!centroid) return [];
  const mapped = pitches.filter((pitch) => pitch.mappedSessionIds.includes(sessionId));
  const isNearby = (pitch: Pitch) =>
    pitch.corners.some((corner) => getDistanceM(centroid, corner) <= MAX_PITCH_DISTANCE_M);
  return (mapped.length > 0 ? mapped : pitches.filter(isNearby)).sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** Selects the candidate that holds most of the play; of two that hold it about equally, the smaller one. */
export function selectPitch(
  sessionId: string,
  candidates: readonly Pitch[],
  track: Track,
  playRanges: readonly TimeRange[],
): Pitch | null {
  if (candidates.length === 0) return null;
  const points = samplePositions(track, playRanges);
  const matches = candidates
    .filter((pitch) => measurePitch(pitch.corners).isValid)
    .map((pitch) => {
      const frame = getPitchFrame(pitch);
      const { x, y } = projectColumnsToFrame(frame, track.projection, points);
      const insideCount = x.filter((_, index) =>
        isInsideFrame(frame, x[index], y[index], INSIDE_MARGIN_M),
      ).length;
      return { pitch, insideFraction: insideCount / (x.length || 1), areaM2: frame.width * frame.height };
    })
    .filter(
      ({ pitch, insideFraction }) =>
        insideFraction >= MIN_INSIDE_FRACTION || pitch.mappedSessionIds.includes(sessionId),
    );
  const bestFraction = Math.max(...matches.map((match) => match.insideFraction));
  const bestMatches = matches.filter(
    (match) => match.insideFraction >= bestFraction - EQUAL_FRACTION_TOLERANCE,
  );
  return bestMatches.sort((a, b) => a.areaM2 - b.areaM2)[0]?.pitch ?? null;
}
