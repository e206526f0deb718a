import type { LatLon } from '@/logic/geo/latLon';
import { projectToLatLon } from '@/logic/geo/projection';
import type { LocalProjection, Point } from '@/logic/geo/projection';
import { findFloorIndex } from '@/logic/math/statistics';
import type { TimeRange } from '@/logic/recording/timeRange';

/** Consecutive samples with no pause, long gap or position jump between them. `endIndex` is exclusive. */
export interface Segment {
  startIndex: number;
  endIndex: number;
}

/** Positions as parallel columns: milliseconds since the recording's start, and metres east and north. */
export interface Positions {
  t: Float64Array;
  x: Float64Array;
  y: Float64Array;
}

/** The filtered GPS samples of a recording. Nothing accumulates between segments. */
export interface Track extends Positions {
  projection: LocalProjection;
  segments: Segment[];
  /** 0 while the player stands still. */
  speedMps: Float64Array;
  cumulativeDistanceM: Float64Array;
  /** False when the speeds are derived from positions. */
  hasDeviceSpeed: boolean;
  /** The standard deviation of the independent error in the positions. 0 with the device's speed. */
  positionNoiseM: number;
}

/** Interpolates a column of a non-empty track linearly. The first and last values hold outside it. */
function interpolateColumn(times: Float64Array, column: Float64Array, t: number): number {
  const index = findFloorIndex(times, t);
  if (index < 0) return column[0];
  if (index === times.length - 1) return column[index];
  const fraction = (t - times[index]) / (times[index + 1] - times[index]);
  return column[index] + (column[index + 1] - column[index]) * fraction;
}

export function getDistanceInRangeM(track: Track, { startT, endT }: TimeRange): number {
  if (track.t.length === 0) return 0;
  const { t, cumulativeDistanceM } = track;
  return interpolateColumn(t, cumulativeDistanceM, endT) - interpolateColumn(t, cumulativeDistanceM, startT);
}

/** Returns the samples with `startT <= t <= endT`. */
export function findSampleIndexes({ t }: Positions, { startT, endT }: TimeRange): Segment {
  const floorIndex = findFloorIndex(t, startT);
  return {
    startIndex: t[floorIndex] === startT ? floorIndex : floorIndex + 1,
    endIndex: findFloorIndex(t, endT) + 1,
  };
}

export function interpolatePoint(track: Positions, t: number): Point {
  return [interpolateColumn(track.t, track.x, t), interpolateColumn(track.t, track.y, t)];
}

/** Returns null where the track has no segment: before the first fix, in a pause or in a long gap. */
export function getPositionAt(track: Track, t: number): (LatLon & { speedMps: number }) | null {
  const isTracked = track.segments.some(
    ({ startIndex, endIndex }) => track.t[startIndex] <= t && t <= track.t[endIndex - 1],
  );
  if (!isTracked) return null;
  return {
    ...projectToLatLon(track.projection, interpolatePoint(track, t)),
    speedMps: interpolateColumn(track.t, track.speedMps, t),
  };
}

/** Returns the distance from the previous sample to each sample. */
export function computeStepDistancesM({ cumulativeDistanceM }: Track): Float64Array {
  const stepsM = new Float64Array(cumulativeDistanceM.length);
  for (let index = 1; index < stepsM.length; index++) {
    stepsM[index] = cumulativeDistanceM[index] - cumulativeDistanceM[index - 1];
  }
  return stepsM;
}
