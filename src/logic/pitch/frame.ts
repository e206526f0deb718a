import type { LatLon } from '@/logic/geo/latLon';
import { createLocalProjection, projectToLatLon, projectToMeters } from '@/logic/geo/projection';
import type { LocalProjection, Point } from '@/logic/geo/projection';

/**
 * A rectangle on the ground, seen from above and not mirrored: x runs 0..width along its long side and
 * y runs 0..height downwards, in metres.
 */
export interface Frame {
  /** Centred on the rectangle. */
  projection: LocalProjection;
  /** The direction of x, anticlockwise from east. */
  angleRad: number;
  width: number;
  height: number;
}

/**
 * Of the two directions of an axis, x takes the one from this angle to 180° past it. Few pitches lie along
 * it, so nudging a corner does not reverse the frame, as it would for a boundary at north.
 */
const MIN_ANGLE_RAD = -1;

export function createFrame(center: LatLon, axisAngleRad: number, width: number, height: number): Frame {
  const angleRad = axisAngleRad - Math.PI * Math.floor((axisAngleRad - MIN_ANGLE_RAD) / Math.PI);
  return { projection: createLocalProjection(center), angleRad, width, height };
}

/** Turns the frame by 180° when `isRotated` is true. */
export function orientFrame(frame: Frame, isRotated: boolean): Frame {
  return isRotated ? { ...frame, angleRad: frame.angleRad + Math.PI } : frame;
}

/** Converts columns of metres east and north in `projection` to the frame. */
export function projectColumnsToFrame(
  frame: Frame,
  projection: LocalProjection,
  { x: easts, y: norths }: Record<'x' | 'y', ArrayLike<number>>,
): Record<'x' | 'y', Float64Array> {
  const cos = Math.cos(frame.angleRad);
  const sin = Math.sin(frame.angleRad);
  const [originX, originY] = projectToFrame(frame, projection.origin);
  const x = new Float64Array(easts.length);
  const y = new Float64Array(easts.length);
  for (let index = 0; index < easts.length; index++) {
    const east = easts[index];
    const north = norths[index];
    x[index] = originX + east * cos + north * sin;
    y[index] = originY + east * sin - north * cos;
  }
  return { x, y };
}

export function projectToFrame({ projection, angleRad, width, height }: Frame, position: LatLon): Point {
  const [east, north] = projectToMeters(projection, position);
  const [cos, sin] = [Math.cos(angleRad), Math.sin(angleRad)];
  return [width / 2 + east * cos + north * sin, height / 2 + east * sin - north * cos];
}

export function projectFromFrame({ projection, angleRad, width, height }: Frame, [x, y]: Point): LatLon {
  const along = x - width / 2;
  const across = y - height / 2;
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  return projectToLatLon(projection, [along * cos + across * sin, along * sin - across * cos]);
}

/** Returns the top left, top right, bottom right and bottom left corners. */
export function getFrameCorners(frame: Frame): LatLon[] {
  const { width, height } = frame;
  const corners: Point[] = [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ];
  return corners.map((corner) => projectFromFrame(frame, corner));
}

export function isInsideFrame({ width, height }: Frame, x: number, y: number, marginM: number): boolean {
  return x >= -marginM && x <= width + marginM && y >= -marginM && y <= height + marginM;
}
