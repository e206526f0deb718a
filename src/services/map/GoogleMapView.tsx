import { Fragment, memo, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  type LatLng,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import type { LatLon } from '@/logic/geo/latLon';
import { createLocalProjection } from '@/logic/geo/projection';
import { computeMapRegion } from './computeMapRegion';
import type { MapCircle, MapPolygon, MapPolyline, MapViewProps } from './mapView';

/**
 * Google Maps promises no order for overlays of equal `zIndex`, so each overlay has its own. On Android,
 * react-native-maps 1.27 ignores a polygon's, so polygons are also added lowest first.
 */
const POLYLINE_BASE_Z_INDEX = 10_000;
const CIRCLE_BASE_Z_INDEX = 20_000;

const convertToLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });

function createInitialRegion(coordinates: LatLon[]): Region {
  const { center, widthM, heightM } = computeMapRegion(coordinates);
  const { metersPerLatDegree, metersPerLonDegree } = createLocalProjection(center);
  return {
    ...convertToLatLng(center),
    latitudeDelta: heightM / metersPerLatDegree,
    longitudeDelta: widthM / metersPerLonDegree,
  };
}

// The layers are memoized, so that a change in one does not send the others' coordinates to the native map.
const PolygonLayer = memo(function PolygonLayer({ polygons = [] }: { polygons?: MapPolygon[] }) {
  return polygons.map(({ coordinates, holes = [], fillColor }, index) => (
    <Polygon
      key={index}
      coordinates={coordinates.map(convertToLatLng)}
      holes={holes.map((hole) => hole.map(convertToLatLng))}
      fillColor={fillColor}
      strokeColor="transparent"
      strokeWidth={0}
      zIndex={index + 1}
    />
  ));
});

const PolylineLayer = memo(function PolylineLayer({ polylines = [] }: { polylines?: MapPolyline[] }) {
  return polylines.map(({ coordinates, color, width }, index) => (
    <Polyline
      key={index}
      coordinates={coordinates.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      zIndex={POLYLINE_BASE_Z_INDEX + index}
    />
  ));
});

const CircleLayer = memo(function CircleLayer({ circles = [] }: { circles?: MapCircle[] }) {
  return circles.map(({ center, radiusM, fillColor }, index) => (
    <Circle
      key={index}
      center={convertToLatLng(center)}
      radius={radiusM}
      fillColor={fillColor}
      strokeColor="transparent"
      strokeWidth={0}
      zIndex={CIRCLE_BASE_Z_INDEX + index}
    />
  ));
});

/**
 * Overlays are added and removed only at the end: on Android, one inserted earlier overwrites another's entry,
 * which then stays on the map. Polygons are never updated: iOS keeps a path whose vertex count is unchanged.
 */
function Overlays({
  polygons,
  polylines,
  circles,
}: Pick<MapViewProps, 'polygons' | 'polylines' | 'circles'>) {
  const [mounted, setMounted] = useState({ polygons, version: 0 });
  if (mounted.polygons !== polygons) setMounted({ polygons, version: mounted.version + 1 });
  return (
    <Fragment key={mounted.version}>
      <PolygonLayer polygons={mounted.polygons} />
      <PolylineLayer polylines={polylines} />
      <CircleLayer key={polylines?.length} circles={circles} />
    </Fragment>
  );
}

export function GoogleMapView({
  ref,
  initialCoordinates,
  polygons,
  polylines,
  circles,
  isInteractive = true,
  showsUserLocation = false,
  onCameraMoveStart,
  onCameraSettle,
  accessibilityLabel,
  style,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => createInitialRegion(initialCoordinates));
  // Both native maps fit `initialRegion` once, also at a size of 0, and do not fit it again after layout.
  const [hasSize, setHasSize] = useState(false);

  useImperativeHandle(ref, () => {
    function requireMap(): MapView {
      if (!mapRef.current) throw new Error('MapViewHandle requires a mounted map.');
      return mapRef.current;
    }
    return {
      async getCoordinateForPoint(point) {
        const { latitude, longitude } = await requireMap().coordinateForPoint(point);
        return { lat: latitude, lon: longitude };
      },
      async getPointForCoordinate(coordinate) {
        return requireMap().pointForCoordinate(convertToLatLng(coordinate));
      },
    };
  }, []);

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setHasSize(true)}
      style={[styles.container, !isInteractive && styles.inert, style]}
    >
      {hasSize && (
        <MapView
          ref={mapRef}
          provider={PROVIDER_GOOGLE}
          mapType="satellite"
          initialRegion={initialRegion}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          showsMyLocationButton={false}
          showsUserLocation={showsUserLocation}
          onMapReady={() => onCameraSettle?.()}
          onRegionChangeStart={() => onCameraMoveStart?.()}
          onRegionChangeComplete={() => onCameraSettle?.()}
          style={StyleSheet.absoluteFill}
        >
          <Overlays polygons={polygons} polylines={polylines} circles={circles} />
        </MapView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' }, inert: { pointerEvents: 'none' } });
