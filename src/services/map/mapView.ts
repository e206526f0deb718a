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

export interface MapViewHandle {
  getCoordinateForPoint(point: ViewPoint): Promise<LatLon>;
  getPointForCoordinate(coordinate: LatLon): Promise<ViewPoint>;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** The coordinates that the initial camera contains. */
  initialCoordinates: LatLon[];
  polygons?: MapPolygon[];
  polylines?: MapPolyline[];
  circles?: MapCircle[];
  isInteractive?: boolean;
  /** Called when the map is ready and after each camera movement. */
  onCameraSettle?(): void;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** A satellite map with overlays in latitude and longitude. */
export type MapViewComponent = ComponentType<MapViewProps>;
