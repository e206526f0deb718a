import { type RefObject, useRef, useState } from 'react';
import type { LatLon } from '@/logic/geo/latLon';
import { wrapLongitude } from '@/logic/geo/projection';
import type { MapViewHandle, ViewPoint } from '@/services/map/mapView';

/** A multiple of 8 is a whole number of pixels at common screen densities; Android truncates the rest. */
const SAMPLE_OFFSET = 240;

/** Converts between coordinates and view points synchronously, for one camera position. */
export interface MapProjection {
  getPoint(coordinate: LatLon): ViewPoint;
  getCoordinate(point: ViewPoint): LatLon;
}

/** The map is north-up and untilted, so over a pitch two samples determine it. Null for a map without a size. */
async function measureProjection(map: MapViewHandle): Promise<MapProjection | null> {
  const [origin, sample] = await Promise.all(
    [0, SAMPLE_OFFSET].map((offset) => map.getCoordinateForPoint({ x: offset, y: offset })),
  );
  const lonPerPoint = wrapLongitude(sample.lon - origin.lon) / SAMPLE_OFFSET;
  const latPerPoint = (sample.lat - origin.lat) / SAMPLE_OFFSET;
  if (!(lonPerPoint > 0 && latPerPoint < 0)) return null;
  return {
    getPoint: ({ lat, lon }) => ({
      x: wrapLongitude(lon - origin.lon) / lonPerPoint,
      y: (lat - origin.lat) / latPerPoint,
    }),
    getCoordinate: ({ x, y }) => ({
      lat: origin.lat + y * latPerPoint,
      lon: wrapLongitude(origin.lon + x * lonPerPoint),
    }),
  };
}

/**
 * Measures the map each time its camera settles, so that a drag never waits for the native map.
 * `projection` is null before the map is ready and while the camera moves.
 */
export function useMapProjection(mapRef: RefObject<MapViewHandle | null>) {
  const [projection, setProjection] = useState<MapProjection | null>(null);
  const cameraRef = useRef({ version: 0, isSettled: false });

  function handleCameraMoveStart(): void {
    cameraRef.current = { version: cameraRef.current.version + 1, isSettled: false };
    setProjection(null);
  }

  function handleCameraSettle(): void {
    const version = cameraRef.current.version + 1;
    cameraRef.current = { version, isSettled: true };
    if (!mapRef.current) return;
    void measureProjection(mapRef.current)
      .catch(() => null)
      .then((result) => cameraRef.current.version === version && setProjection(result));
  }

  /** A resize changes the projection without a camera event. */
  function handleResize(): void {
    if (cameraRef.current.isSettled) handleCameraSettle();
  }

  return { projection, handleCameraMoveStart, handleCameraSettle, handleResize };
}
