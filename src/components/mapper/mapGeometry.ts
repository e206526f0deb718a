import { createPitchMarkings } from '@/components/turf/pitchMarkings';
import type { LatLon } from '@/logic/geo/latLon';
import {
  getDistanceM,
  offsetPosition,
  type Point,
  projectToLatLon,
  projectToMeters,
} from '@/logic/geo/projection';
import { measurePitch } from '@/logic/pitch/pitchCorners';
import { darkColors, turfColors } from '@/theme/tokens';

export const MARKING_WIDTH = 1.5;

/** Margins as shares of the pitch's length. Each grip is below its corner, so the south margin is larger. */
const SIDE_MARGIN_RATIO = 0.06;
const SOUTH_MARGIN_RATIO = 0.28;

function interpolatePoints(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** Returns the markings stretched between `corners`. Corners that are not a pitch get a red outline alone. */
export function createGroundMarkings(corners: readonly LatLon[]): { lines: LatLon[][]; color: string } {
  const measurement = measurePitch(corners);
  const { corners: ring, lengthM, widthM, frame } = measurement;
  if (!measurement.isValid) return { lines: [[...ring, ring[0]]], color: darkColors.negative };

  const getSideM = (index: number) => getDistanceM(ring[index], ring[(index + 1) % 4]);
  const firstIndex = getSideM(0) + getSideM(2) >= getSideM(1) + getSideM(3) ? 0 : 1;
  const [topLeft, topRight, bottomRight, bottomLeft] = ring.map((_, index) =>
    projectToMeters(frame.projection, ring[(firstIndex + index) % 4]),
  );
  const lines = createPitchMarkings(measurement).map((line) =>
    line.map(([x, y]) => {
      const top = interpolatePoints(topLeft, topRight, x / lengthM);
      const bottom = interpolatePoints(bottomLeft, bottomRight, x / lengthM);
      return projectToLatLon(frame.projection, interpolatePoints(top, bottom, y / widthM));
    }),
  );
  return { lines, color: turfColors.line };
}

/** Returns the coordinates that the map must contain for every handle to be in view. */
export function addHandleMargins(corners: readonly LatLon[]): LatLon[] {
  const { lengthM } = measurePitch(corners);
  const sideM = lengthM * SIDE_MARGIN_RATIO;
  return corners.flatMap((corner) => [
    offsetPosition(corner, sideM, sideM),
    offsetPosition(corner, -sideM, -lengthM * SOUTH_MARGIN_RATIO),
  ]);
}
