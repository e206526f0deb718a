import CheapRuler from 'cheap-ruler';
import type { LatLon } from './latLon';

/** `[x, y]` in metres. */
export type Point = [number, number];

/** A plane tangent to the WGS84 ellipsoid at `origin`, with x to the east and y to the north. */
export interface LocalProjection {
  origin: LatLon;
  metersPerLonDegree: number;
  metersPerLatDegree: number;
}

/** Normalises a longitude, or a difference of longitudes, to -180..180. */
export function wrapLongitude(lon: number): number {
  return lon >= -180 && lon <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

export function createLocalProjection({ lat, lon }: LatLon): LocalProjection {
  const { kx, ky } = new CheapRuler(lat, 'meters');
  return { origin: { lat, lon }, metersPerLonDegree: kx, metersPerLatDegree: ky };
}

export function projectToMeters(projection: LocalProjection, { lat, lon }: LatLon): Point {
  return [
    wrapLongitude(lon - projection.origin.lon) * projection.metersPerLonDegree,
    (lat - projection.origin.lat) * projection.metersPerLatDegree,
  ];
}

export function projectToLatLon(projection: LocalProjection, [x, y]: Point): LatLon {
  return {
    lat: Math.max(-90, Math.min(90, projection.origin.lat + y / projection.metersPerLatDegree)),
    lon: wrapLongitude(projection.origin.lon + x / projection.metersPerLonDegree),
  };
}

/** Returns the position `eastM` and `northM` from `origin`. */
export function offsetPosition(origin: LatLon, eastM: number, northM: number): LatLon {
  return projectToLatLon(createLocalProjection(origin), [eastM, northM]);
}

/** A flat-earth approximation for distances up to a few hundred kilometres. */
export function getDistanceM(from: LatLon, to: LatLon): number {
  return new CheapRuler((from.lat + to.lat) / 2, 'meters').distance([from.lon, from.lat], [to.lon, to.lat]);
}
