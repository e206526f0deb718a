import type { Point } from '@/logic/geo/projection';
import { computeMedian, computeQuantiles } from '@/logic/math/statistics';
import type { TimeRange } from '@/logic/recording/timeRange';
import type { Positions, Track } from './track';
import { findSampleIndexes } from './track';

export type PointColumns = Record<'x' | 'y', ArrayLike<number>>;

const MAX_SUBSET_SIZE = 1000;

/** Returns about a thousand evenly spaced positions from `ranges`, which bounds the cost of quantiles. */
export function samplePositions(track: Positions, ranges: readonly TimeRange[]): Record<'x' | 'y', number[]> {
  const segments = ranges.map((range) => findSampleIndexes(track, range));
  const sampleCount = segments.reduce((count, { startIndex, endIndex }) => count + endIndex - startIndex, 0);
  const stride = Math.ceil(sampleCount / MAX_SUBSET_SIZE);
  const x: number[] = [];
  const y: number[] = [];
  for (const { startIndex, endIndex } of segments) {
    for (let index = startIndex; index < endIndex; index += stride) {
      x.push(track.x[index]);
      y.push(track.y[index]);
    }
  }
  return { x, y };
}

export function computeMedianPoint({ x, y }: PointColumns): Point {
  return [computeMedian(x), computeMedian(y)];
}

/** Returns the direction of greatest variance, in radians anticlockwise from east. */
export function computePrincipalAngleRad({ x, y }: PointColumns): number {
  let [sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0];
  for (let index = 0; index < x.length; index++) {
    const east = x[index];
    const north = y[index];
    sumX += east;
    sumY += north;
    sumXX += east * east;
    sumXY += east * north;
    sumYY += north * north;
  }
  const count = x.length || 1;
  return (
    Math.atan2(2 * (sumXY - (sumX * sumY) / count), sumXX - sumYY - (sumX * sumX - sumY * sumY) / count) / 2
  );
}

/** Returns the `tailFraction` and `1 - tailFraction` quantiles of the points along the direction `angleRad`. */
export function computeExtent({ x, y }: PointColumns, angleRad: number, tailFraction: number) {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  const offsets = new Float64Array(x.length);
  for (let index = 0; index < x.length; index++) offsets[index] = x[index] * cos + y[index] * sin;
  const [min, max] = computeQuantiles(offsets, [tailFraction, 1 - tailFraction]);
  return { middleM: (min + max) / 2, sizeM: max - min };
}

const MAX_PITCH_SIZED_EXTENT_M = 300;

export function isTrackPitchSized(track: Track, range: TimeRange): boolean {
  const points = samplePositions(track, [range]);
  if (points.x.length === 0) return false;
  const angleRad = computePrincipalAngleRad(points);
  return [angleRad, angleRad + Math.PI / 2].every(
    (directionRad) => computeExtent(points, directionRad, 0.05).sizeM <= MAX_PITCH_SIZED_EXTENT_M,
  );
}
