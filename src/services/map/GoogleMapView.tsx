import { memo, useImperativeHandle, useRef, useState } from 'react';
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

/** Google Maps draws overlays of equal `zIndex` in an arbitrary order, so each overlay has its own. */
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
      // The iOS polygon ignores an empty `holes`, so a reused one would keep its previous holes.
      key={`${index}/${holes.length}`}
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
      style={[styles.container, !isInteractive && styles.inert, style]}
    >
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
        <PolygonLayer polygons={polygons} />
        <PolylineLayer polylines={polylines} />
        <CircleLayer circles={circles} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' }, inert: { pointerEvents: 'none' } });
