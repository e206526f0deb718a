import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { LatLon } from '@/logic/geo/latLon';

export interface MapPolygon {
  coordinates: LatLon[];
  holes?: LatLon[][];
  fillColor: string;
}

export interface MapPolyline {
  coordinates: LatLon[];
  color: string;
  width: number;
}

export interface MapCircle {
  center: LatLon;
  radiusM: number;
  fillColor: string;
}

/** A position in the map view, in points from its top left corner. */
export interface ViewPoint {
  x: number;
  y: number;
}

/** Usable after the first `onCameraSettle`. The map is always north-up and untilted. */
export interface MapViewHandle {
  getCoordinateForPoint(point: ViewPoint): Promise<LatLon>;
  getPointForCoordinate(coordinate: LatLon): Promise<ViewPoint>;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** The coordinates that the initial camera contains, with a margin. Must not be empty. */
  initialCoordinates: LatLon[];
  /** Overlays are drawn in order: polygons, then polylines, then circles. */
  polygons?: MapPolygon[];
  polylines?: MapPolyline[];
  circles?: MapCircle[];
  /** Defaults to true. An interactive map keeps the drags that start on it, also inside a ScrollView. */
  isInteractive?: boolean;
  /** Requires the location permission. */
  showsUserLocation?: boolean;
  /** Called when a camera movement starts. */
  onCameraMoveStart?(): void;
  /** Called when the map is ready and after each camera movement. */
  onCameraSettle?(): void;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** A satellite map with overlays in latitude and longitude. */
export type MapViewComponent = ComponentType<MapViewProps>;
