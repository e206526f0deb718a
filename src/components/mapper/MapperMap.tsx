import { useMemo, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { createPathData } from '@/components/turf/turfScene';
import { type MapProjection, useMapProjection } from '@/hooks/mapper/useMapProjection';
import { useServices } from '@/hooks/useApp';
import { usePermissionStatus } from '@/hooks/usePermissionStatus';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { getSimplifiedMapPaths } from '@/logic/pitch/paths';
import type { MapPolyline, MapViewHandle } from '@/services/map/mapView';
import { turfColors } from '@/theme/tokens';
import { CornerHandle } from './CornerHandle';
import { type DraftStore, selectVisibleCorners } from './draftStore';
import { addHandleMargins, createGroundMarkings, MARKING_WIDTH } from './mapGeometry';

/** At 55 % opacity, so that the painted lines of the satellite image show through. */
const TRACK_COLOR = `${turfColors.player}8C`;
const TRACK_WIDTH = 1;
const UNMEASURED_SIZE = { width: Infinity, height: Infinity };

function DraggedMarkings({ draftStore, projection }: { draftStore: DraftStore; projection: MapProjection }) {
  const corners = useStore(draftStore, selectVisibleCorners);
  const { lines, color } = createGroundMarkings(corners);
  const paths = lines.map((line) => createPathData(line.map(projection.getPoint).map(({ x, y }) => [x, y])));
  return (
    <View aria-hidden style={styles.markings}>
      <Svg width="100%" height="100%">
        <Path d={paths.join(' ')} fill="none" stroke={color} strokeWidth={MARKING_WIDTH} />
      </Svg>
    </View>
  );
}

/**
 * Between drags the map draws the markings, so they move with it while it pans. During a drag an SVG above
 * the map draws them, so that no frame sends coordinates to the native map.
 */
export function MapperMap({ analysis, draftStore }: { analysis: GameAnalysis; draftStore: DraftStore }) {
  const { MapView } = useServices();
  const { status: locationStatus } = usePermissionStatus('location');
  const mapRef = useRef<MapViewHandle>(null);
  const { projection, handleCameraMoveStart, handleCameraSettle, handleResize } = useMapProjection(mapRef);
  const [mapSize, setMapSize] = useState(UNMEASURED_SIZE);
  const corners = useStore(draftStore, (state) => state.corners);
  const isDragging = useStore(draftStore, (state) => state.draggedCorners !== null);
  const [initialCoordinates] = useState(() => [
    ...addHandleMargins(corners),
    analysis.stats.centroid ?? corners[0],
  ]);

  const trackPaths = useMemo(() => getSimplifiedMapPaths(analysis), [analysis]);
  const polylines = useMemo((): MapPolyline[] => {
    const track = trackPaths.map((coordinates) => ({
      coordinates,
      color: TRACK_COLOR,
      width: TRACK_WIDTH,
    }));
    if (isDragging) return track;
    const { lines, color } = createGroundMarkings(corners);
    return [...track, ...lines.map((coordinates) => ({ coordinates, color, width: MARKING_WIDTH }))];
  }, [trackPaths, corners, isDragging]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setMapSize(layout);
    handleResize();
  }

  /** A second finger can move the map during a drag, which unmounts the handle before its gesture ends. */
  function handleMoveStart(): void {
    draftStore.getState().endAllDrags();
    handleCameraMoveStart();
  }

  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <MapView
        ref={mapRef}
        accessibilityLabel="Satellite map of your track and the pitch lines."
        initialCoordinates={initialCoordinates}
        polylines={polylines}
        showsUserLocation={locationStatus === 'granted'}
        onCameraMoveStart={handleMoveStart}
        onCameraSettle={handleCameraSettle}
        style={StyleSheet.absoluteFill}
      />
      {projection && isDragging && <DraggedMarkings draftStore={draftStore} projection={projection} />}
      {projection && (
        <View role="radiogroup" aria-label="Corner to move" style={styles.handleLayer}>
          {corners.map((_, index) => (
            <CornerHandle
              key={index}
              index={index}
              draftStore={draftStore}
              projection={projection}
              mapSize={mapSize}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  handleLayer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  markings: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
