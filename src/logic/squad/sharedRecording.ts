import type { LatLon } from '@/logic/geo/latLon';
import { getDistanceM } from '@/logic/geo/projection';
import { type Frame, isInsideFrame, projectToFrame } from '@/logic/pitch/frame';
import type { EpochInterval } from '@/logic/ranking/overlap';
import type { LocationSample, Recording } from '@/logic/recording/recording';
import type { TimeRange } from '@/logic/recording/timeRange';
import { subtractRanges } from '@/logic/recording/timeRanges';

const PITCH_MARGIN_M = 10;
const PLAY_AREA_RADIUS_M = 75;
/** A shorter gap is left by a stray fix or a step over the edge, and would make the replay's marker flicker. */
const MAX_BRIDGED_GAP_MS = 3000;

export type PlayArea = { pitchFrame: Frame } | { centroid: LatLon };

function isInsidePlayArea(area: PlayArea, position: LatLon): boolean {
  if ('centroid' in area) return getDistanceM(area.centroid, position) <= PLAY_AREA_RADIUS_M;
  return isInsideFrame(area.pitchFrame, ...projectToFrame(area.pitchFrame, position), PITCH_MARGIN_M);
}

/** Returns each gap between two shared samples from which samples were removed. */
function findWithheldRanges(samples: readonly LocationSample[], isShared: readonly boolean[]): TimeRange[] {
  const ranges: TimeRange[] = [];
  let previousIndex = isShared.indexOf(true);
  for (let index = previousIndex + 1; index < samples.length; index++) {
    if (!isShared[index]) continue;
    const range = { startT: samples[previousIndex].t, endT: samples[index].t };
    if (index > previousIndex + 1 && range.endT - range.startT > MAX_BRIDGED_GAP_MS) ranges.push(range);
    previousIndex = index;
  }
  return ranges;
}

/**
 * Returns what a teammate may see of `recording`: the positions in `interval` that lie inside all of
 * `playAreas` and outside the pauses. Each field is copied by name, so a new field is not shared by default.
 * The odometer is left out, as it would tell how far the player went outside the play area. Each removed part
 * becomes a pause, so that no line is drawn across it.
 */
export function createSharedRecording(
  recording: Recording,
  interval: EpochInterval,
  playAreas: readonly PlayArea[],
): Recording {
  const startedAtMs = Date.parse(recording.startedAt);
  const range = { startT: interval.startMs - startedAtMs, endT: interval.endMs - startedAtMs };
  const activeRanges = subtractRanges(range, recording.pauses);
  const isShared = recording.locations.map(
    (sample) =>
      activeRanges.some(({ startT, endT }) => startT <= sample.t && sample.t <= endT) &&
      playAreas.every((area) => isInsidePlayArea(area, sample)),
  );
  const samples = recording.locations.map(({ t, lat, lon, speedMps, accuracyM }) => ({
    t: t - range.startT,
    lat,
    lon,
    speedMps,
    accuracyM,
  }));
  return {
    version: 1,
    id: recording.id,
    startedAt: new Date(interval.startMs).toISOString(),
    endedAt: new Date(interval.endMs).toISOString(),
    timeZone: 'UTC',
    pauses: findWithheldRanges(samples, isShared),
    locations: samples.filter((_, index) => isShared[index]),
    heartRates: [],
  };
}
