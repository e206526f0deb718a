import type { LatLon } from '@/logic/geo/latLon';
import { getDistanceM } from '@/logic/geo/projection';
import { type Frame, isInsideFrame, projectToFrame } from '@/logic/pitch/frame';
import type { EpochInterval } from '@/logic/ranking/overlap';
import type { Recording } from '@/logic/recording/recording';
import { subtractRanges } from '@/logic/recording/timeRanges';

const PITCH_MARGIN_M = 10;
const PLAY_AREA_RADIUS_M = 75;

export type PlayArea = { pitchFrame: Frame } | { centroid: LatLon };

function isInsidePlayArea(area: PlayArea, position: LatLon): boolean {
  if ('centroid' in area) return getDistanceM(area.centroid, position) <= PLAY_AREA_RADIUS_M;
  return isInsideFrame(area.pitchFrame, ...projectToFrame(area.pitchFrame, position), PITCH_MARGIN_M);
}

/**
 * Returns what a teammate may see of `recording`: the positions in `interval` that lie inside all of
 * `playAreas` and outside the pauses. Each field is copied by name, so a new field is not shared by default.
 */
export function createSharedRecording(
  recording: Recording,
  interval: EpochInterval,
  playAreas: readonly PlayArea[],
): Recording {
  const startedAtMs = Date.parse(recording.startedAt);
  const range = { startT: interval.startMs - startedAtMs, endT: interval.endMs - startedAtMs };
  const activeRanges = subtractRanges(range, recording.pauses);
  const locations = recording.locations
    .filter(({ t }) => activeRanges.some(({ startT, endT }) => startT <= t && t <= endT))
    .filter((sample) => playAreas.every((area) => isInsidePlayArea(area, sample)))
    .map(({ t, lat, lon, speedMps, accuracyM }) => ({ t: t - range.startT, lat, lon, speedMps, accuracyM }));
  return {
    version: 1,
    id: recording.id,
    startedAt: new Date(interval.startMs).toISOString(),
    endedAt: new Date(interval.endMs).toISOString(),
    timeZone: 'UTC',
    pauses: [],
    locations,
    heartRates: [],
  };
}
