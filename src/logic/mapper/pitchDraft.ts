import type { LatLon } from '@/logic/geo/latLon';
import { getDistanceM, offsetPosition, type Point } from '@/logic/geo/projection';
import { MAX_MAPPED_SESSION_COUNT, type Pitch } from '@/logic/pitch/pitch';
import type { PitchMeasurement } from '@/logic/pitch/pitchCorners';
import type { Session } from '@/logic/session/session';

/** Two pitches are the same ground when each corner of one is within this distance of a corner of the other. */
const SAME_CORNER_DISTANCE_M = 8;

/** The index of one corner, or all four. */
export type CornerSelection = number | 'all';

export function offsetCorners(corners: LatLon[], selection: CornerSelection, offsetM: Point): LatLon[] {
  return corners.map((corner, index) =>
    selection === 'all' || selection === index ? offsetPosition(corner, ...offsetM) : corner,
  );
}

/** Finds the saved pitch that `corners` repeat. It need not apply to the game, as for a player who mostly sat out. */
export function findCoincidentPitch(
  pitches: readonly Pitch[],
  corners: readonly LatLon[],
): Pitch | undefined {
  return pitches.find((pitch) =>
    corners.every((corner) =>
      pitch.corners.some((other) => getDistanceM(corner, other) <= SAME_CORNER_DISTANCE_M),
    ),
  );
}

export function removeMappedSession(pitch: Pitch, sessionId: string): Pitch {
  return { ...pitch, mappedSessionIds: pitch.mappedSessionIds.filter((id) => id !== sessionId) };
}

/** Returns the pitch to save from `session`: `existingPitch` with new corners, or a new pitch. */
export function createMappedPitch(
  { corners, lengthM, widthM }: PitchMeasurement,
  session: Pick<Session, 'id' | 'venueId'>,
  existingPitch: Pitch | undefined,
  createId: () => string,
): Pitch {
  const otherSessionIds = existingPitch
    ? removeMappedSession(existingPitch, session.id).mappedSessionIds
    : [];
  return {
    id: existingPitch?.id ?? createId(),
    corners,
    lengthM,
    widthM,
    venueId: session.venueId ?? existingPitch?.venueId ?? null,
    mappedSessionIds: [...otherSessionIds, session.id].slice(-MAX_MAPPED_SESSION_COUNT),
  };
}
