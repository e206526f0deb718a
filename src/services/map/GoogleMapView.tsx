import { View } from 'react-native';
import type { MapViewProps } from './mapView';

export function GoogleMapView({ style }: MapViewProps) {
  return <View style={style} />;
}
