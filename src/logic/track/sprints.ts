import { roundTo } from '@/logic/math/statistics';
import type { TimeRange } from '@/logic/recording/timeRange';
import { mergeRanges } from '@/logic/recording/timeRanges';
import type { Sprint } from '@/logic/session/sessionStats';
import type { Segment, Track } from './track';
import { findSampleIndexes, getDistanceInRangeM } from './track';

export const SPRINT_SPEED_MPS = 5.5;

const MIN_SPRINT_DURATION_MS = 1000;
const SPRINT_MERGE_GAP_MS = 2000;
/** A step whose ends are both slower than this cannot reach sprint speed in between. */
const INTERPOLATION_SPEED_MPS = 4.5;
const SUBSTEP_COUNT = 8;
/** A peak may exceed its faster neighbour by this much at 1 Hz, and by more when samples are sparser. */
const MAX_UNSUPPORTED_SPEED_MPS = 1;
/** A maximum selects for noise, so a speed derived from positions is first blended with each neighbour's. */
const DERIVED_PEAK_NEIGHBOR_WEIGHT = 0.1;

/** Returns the highest speed in `range` that a neighbouring sample supports. */
export function computePeakSpeedMps(track: Track, range: TimeRange): number {
  const { startIndex, endIndex } = findSampleIndexes(track, range);
  const speeds = track.speedMps;
  const neighborWeight = track.hasDeviceSpeed ? 0 : DERIVED_PEAK_NEIGHBOR_WEIGHT;
  let peakMps = 0;
  for (let index = startIndex; index < endIndex; index++) {
    if (speeds[index] <= peakMps) continue;
    const beforeMps = speeds[index - 1] ?? 0;
    const afterMps = speeds[index + 1] ?? 0;
    const stepSec = Math.max(1, ((track.t[index + 1] ?? track.t[index]) - track.t[index]) / 1000);
    const smoothedMps = speeds[index] + neighborWeight * (beforeMps + afterMps - 2 * speeds[index]);
    peakMps = Math.max(
      peakMps,
      Math.min(smoothedMps, Math.max(beforeMps, afterMps) + MAX_UNSUPPORTED_SPEED_MPS * Math.sqrt(stepSec)),
    );
  }
  return roundTo(peakMps, 2);
}

/** Returns the Catmull-Rom interpolation of speed over the step from `index` to `index + 1`. */
function createSpeedCurve({ t, speedMps }: Track, segment: Segment, index: number) {
  const beforeIndex = Math.max(index - 1, segment.startIndex);
  const afterIndex = Math.min(index + 2, segment.endIndex - 1);
  const stepMs = t[index + 1] - t[index];
  const start = speedMps[index];
  const end = speedMps[index + 1];
  const startSlope = ((end - speedMps[beforeIndex]) * stepMs) / (t[index + 1] - t[beforeIndex]);
  const endSlope = ((speedMps[afterIndex] - start) * stepMs) / (t[afterIndex] - t[index]);
  const quadratic = 3 * (end - start) - 2 * startSlope - endSlope;
  const cubic = 2 * (start - end) + startSlope + endSlope;
  return (fraction: number) => start + fraction * (startSlope + fraction * (quadratic + fraction * cubic));
}

/** Returns the intervals in which the interpolated speed is at least the sprint speed. */
function findFastRanges(track: Track, segment: Segment): TimeRange[] {
  const { t, speedMps } = track;
  const ranges: TimeRange[] = [];
  let startT = speedMps[segment.startIndex] >= SPRINT_SPEED_MPS ? t[segment.startIndex] : null;
  for (let index = segment.startIndex; index < segment.endIndex - 1; index++) {
    if (speedMps[index] < INTERPOLATION_SPEED_MPS && speedMps[index + 1] < INTERPOLATION_SPEED_MPS) continue;
    const getSpeedMps = createSpeedCurve(track, segment, index);
    let previousMps = speedMps[index];
    for (let substep = 1; substep <= SUBSTEP_COUNT; substep++) {
      const currentMps =
        substep === SUBSTEP_COUNT ? speedMps[index + 1] : getSpeedMps(substep / SUBSTEP_COUNT);
      if (currentMps >= SPRINT_SPEED_MPS === (startT === null)) {
        const fraction =
          (substep - (currentMps - SPRINT_SPEED_MPS) / (currentMps - previousMps)) / SUBSTEP_COUNT;
        const crossingT = Math.round(t[index] + (t[index + 1] - t[index]) * fraction);
        if (startT !== null) ranges.push({ startT, endT: crossingT });
        startT = startT === null ? crossingT : null;
      }
      previousMps = currentMps;
    }
  }
  if (startT !== null) ranges.push({ startT, endT: t[segment.endIndex - 1] });
  return ranges;
}

export function detectSprints(track: Track): Sprint[] {
  return track.segments
    .flatMap((segment) => {
      const ranges = findFastRanges(track, segment).filter(
        ({ startT, endT }) => endT - startT >= MIN_SPRINT_DURATION_MS,
      );
      return mergeRanges(ranges, SPRINT_MERGE_GAP_MS);
    })
    .map((range) => ({
      ...range,
      distanceM: roundTo(getDistanceInRangeM(track, range), 1),
      peakSpeedMps: Math.max(SPRINT_SPEED_MPS, computePeakSpeedMps(track, range)),
    }));
}
