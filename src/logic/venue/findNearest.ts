import type { LatLon } from '@/logic/geo/latLon';
import { getDistanceM } from '@/logic/geo/projection';

/** A degree of latitude is longer than this everywhere on the WGS84 ellipsoid. */
const MIN_METERS_PER_LAT_DEGREE = 110_000;

/** Returns a latitude interval that holds every position within `radiusM` of `center`. */
export function getLatitudeBounds(center: LatLon, radiusM: number) {
  const radiusDegrees = radiusM / MIN_METERS_PER_LAT_DEGREE;
  return { minLat: center.lat - radiusDegrees, maxLat: center.lat + radiusDegrees };
}

export function findNearest<Candidate extends LatLon>(
  candidates: readonly Candidate[],
  center: LatLon,
  radiusM: number,
): Candidate | undefined {
  const { minLat, maxLat } = getLatitudeBounds(center, radiusM);
  return candidates
    .filter(({ lat }) => lat >= minLat && lat <= maxLat)
    .map((candidate) => ({ candidate, distanceM: getDistanceM(center, candidate) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM)[0]?.candidate;
}
