import type { LatLon } from '@/logic/geo/latLon';
import { createLocalProjection, projectToLatLon, projectToMeters } from '@/logic/geo/projection';
import type { Point } from '@/logic/geo/projection';
import { roundTo } from '@/logic/math/statistics';
import type { Frame } from './frame';
import { createFrame } from './frame';

export const PITCH_LENGTH_RANGE_M = { min: 40, max: 130 };
export const PITCH_WIDTH_RANGE_M = { min: 25, max: 100 };
export const INVALID_CORNERS_MESSAGE = "Corners don't look like a pitch.";

export interface PitchMeasurement {
  /** In clockwise order. */
  corners: LatLon[];
  /** The mean of the longer pair of opposite sides. */
  lengthM: number;
  widthM: number;
  isConvex: boolean;
  isValid: boolean;
  /** The rectangle of that size, centred on the corners. */
  frame: Frame;
}

function computeCenter(corners: readonly LatLon[]): LatLon {
  // The reference corner is chosen by value, so that the result does not depend on the order.
  const sorted = [...corners].sort((a, b) => a.lat - b.lat || a.lon - b.lon);
  const projection = createLocalProjection(sorted[0]);
  const points = sorted.map((corner) => projectToMeters(projection, corner));
  const getMean = (axis: number) => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return projectToLatLon(projection, [getMean(0), getMean(1)]);
}

const isInRange = (value: number, { min, max }: { min: number; max: number }) => value >= min && value <= max;

/** Orders, measures and validates four corners given in any order. */
export function measurePitch(corners: readonly LatLon[]): PitchMeasurement {
  if (corners.length !== 4) throw new RangeError(`corners.length must be 4, received ${corners.length}`);
  const center = computeCenter(corners);
  const projection = createLocalProjection(center);
  const vertices = corners
    .map((corner) => ({ corner, point: projectToMeters(projection, corner) }))
    .sort((a, b) => Math.atan2(b.point[1], b.point[0]) - Math.atan2(a.point[1], a.point[0]));
  const sides = vertices.map(({ point }, index): Point => {
    const next = vertices[(index + 1) % 4].point;
    return [next[0] - point[0], next[1] - point[1]];
  });
  const isConvex = sides.every(([x, y], index) => {
    const [nextX, nextY] = sides[(index + 1) % 4];
    return x * nextY - y * nextX < 0;
  });
  const [long, short] = [0, 1]
    .map((index) => ({
      sizeM: roundTo((Math.hypot(...sides[index]) + Math.hypot(...sides[index + 2])) / 2, 1),
      angleRad: Math.atan2(sides[index][1] - sides[index + 2][1], sides[index][0] - sides[index + 2][0]),
    }))
    .sort((a, b) => b.sizeM - a.sizeM);
  return {
    corners: vertices.map(({ corner }) => corner),
    lengthM: long.sizeM,
    widthM: short.sizeM,
    isConvex,
    isValid:
      isConvex && isInRange(long.sizeM, PITCH_LENGTH_RANGE_M) && isInRange(short.sizeM, PITCH_WIDTH_RANGE_M),
    frame: createFrame(center, long.angleRad, long.sizeM, short.sizeM),
  };
}

export function getPitchFrame(pitch: { corners: readonly LatLon[] }): Frame {
  return measurePitch(pitch.corners).frame;
}
