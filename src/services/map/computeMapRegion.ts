import type { LatLon } from '@/logic/geo/latLon';
import { createLocalProjection, projectToLatLon, projectToMeters } from '@/logic/geo/projection';

const MARGIN_RATIO = 1.15;
const MIN_SIZE_M = 30;

export interface MapRegion {
  center: LatLon;
  widthM: number;
  heightM: number;
}

/** Returns the north-up box around `coordinates` with a margin, also across the antimeridian. */
export function computeMapRegion(coordinates: readonly LatLon[]): MapRegion {
  if (coordinates.length === 0) throw new RangeError('coordinates.length must be at least 1, received 0');
  const projection = createLocalProjection(coordinates[0]);
  const points = coordinates.map((coordinate) => projectToMeters(projection, coordinate));
  const [east, north] = [0, 1].map((axisIndex) => {
    const values = points.map((point) => point[axisIndex]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { middleM: (min + max) / 2, sizeM: Math.max(MIN_SIZE_M, (max - min) * MARGIN_RATIO) };
  });
  return {
    center: projectToLatLon(projection, [east.middleM, north.middleM]),
    widthM: east.sizeM,
    heightM: north.sizeM,
  };
}
