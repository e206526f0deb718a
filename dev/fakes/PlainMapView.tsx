import { View } from 'react-native';
import type { MapViewProps } from '@/services/map/mapView';

export function PlainMapView({ style }: MapViewProps) {
  return <View style={style} />;
}
