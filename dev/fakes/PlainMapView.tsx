import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import { createPathData } from '@/components/turf/turfScene';
import type { LatLon } from '@/logic/geo/latLon';
import {
  createLocalProjection,
  type LocalProjection,
  projectToLatLon,
  projectToMeters,
} from '@/logic/geo/projection';
import { clamp } from '@/logic/math/statistics';
import { computeMapRegion } from '@/services/map/computeMapRegion';
import type { MapViewProps } from '@/services/map/mapView';

const GROUND_COLOR = '#22331F';
const GRID_COLOR = '#2C4028';
const GRID_SPACING_M = 20;
const GRID_EXTENT_M = 1000;
const ZOOM_RANGE = { min: 0.2, max: 12 };
const WHEEL_ZOOM_RATE = 0.002;
/** Jest reports no layout, so the map has this size until `onLayout` is called. */
const DEFAULT_SIZE = { width: 360, height: 360 };

const GRID_PATH = Array.from({ length: (2 * GRID_EXTENT_M) / GRID_SPACING_M + 1 }, (_, index) => {
  const offsetM = index * GRID_SPACING_M - GRID_EXTENT_M;
  return `M${offsetM},${-GRID_EXTENT_M} V${GRID_EXTENT_M} M${-GRID_EXTENT_M},${offsetM} H${GRID_EXTENT_M}`;
}).join(' ');

/** Returns metres east and south, the axes of the SVG. */
function projectToGround(projection: LocalProjection, coordinate: LatLon): [number, number] {
  const [east, north] = projectToMeters(projection, coordinate);
  return [east, -north];
}

function createGroundPath(projection: LocalProjection, coordinates: LatLon[]): string {
  return createPathData(coordinates.map((coordinate) => projectToGround(projection, coordinate)));
}

/** Draws a map's overlays on a plain ground. Drag to pan; pinch or use the mouse wheel to zoom. */
export function PlainMapView({
  ref,
  initialCoordinates,
  polygons,
  polylines = [],
  circles = [],
  isInteractive = true,
  onCameraMoveStart,
  onCameraSettle,
  accessibilityLabel,
  style,
}: MapViewProps) {
  const [region] = useState(() => computeMapRegion(initialCoordinates));
  const projection = useMemo(() => createLocalProjection(region.center), [region]);
  const [size, setSize] = useState(DEFAULT_SIZE);
  const [camera, setCamera] = useState({ x: 0, y: 0, zoom: 1 });
  const [isMoving, setIsMoving] = useState(false);

  const metersPerPoint = Math.max(region.widthM / size.width, region.heightM / size.height) / camera.zoom;
  const left = camera.x - (size.width * metersPerPoint) / 2;
  const top = camera.y - (size.height * metersPerPoint) / 2;

  useImperativeHandle(ref, () => ({
    getCoordinateForPoint: async ({ x, y }) =>
      projectToLatLon(projection, [left + x * metersPerPoint, -(top + y * metersPerPoint)]),
    async getPointForCoordinate(coordinate) {
      const [x, y] = projectToGround(projection, coordinate);
      return { x: (x - left) / metersPerPoint, y: (y - top) / metersPerPoint };
    },
  }));

  const reportSettle = useEffectEvent(() => onCameraSettle?.());
  useEffect(() => {
    if (!isMoving) reportSettle();
  }, [isMoving, camera, size]);

  function startMove(): void {
    setIsMoving(true);
    onCameraMoveStart?.();
  }
  function scaleZoom(scale: number): void {
    setCamera((current) => ({
      ...current,
      zoom: clamp(current.zoom * scale, ZOOM_RANGE.min, ZOOM_RANGE.max),
    }));
  }
  const panGesture = Gesture.Pan()
    .onChange(({ changeX, changeY }) =>
      setCamera(({ x, y, zoom }) => ({
        x: x - changeX * metersPerPoint,
        y: y - changeY * metersPerPoint,
        zoom,
      })),
    )
    .runOnJS(true);
  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange }) => scaleZoom(scaleChange))
    .runOnJS(true);
  for (const gesture of [panGesture, pinchGesture]) {
    gesture
      .enabled(isInteractive)
      .onStart(startMove)
      .onEnd(() => setIsMoving(false));
  }
  const wheelProps = isInteractive && {
    onWheel: ({ deltaY }: { deltaY: number }) => scaleZoom(Math.exp(-deltaY * WHEEL_ZOOM_RATE)),
  };

  const polygonPaths = useMemo(
    () =>
      polygons?.map(({ coordinates, holes = [], fillColor }, index) => (
        <Path
          key={index}
          testID="map-polygon"
          d={[coordinates, ...holes].map((ring) => createGroundPath(projection, ring)).join(' ')}
          fill={fillColor}
          fillRule="evenodd"
        />
      )),
    [polygons, projection],
  );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(panGesture, pinchGesture)}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setSize(layout)}
        style={[styles.ground, style]}
        {...wheelProps}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={`${left} ${top} ${size.width * metersPerPoint} ${size.height * metersPerPoint}`}
          style={StyleSheet.absoluteFill}
        >
          <Path d={GRID_PATH} stroke={GRID_COLOR} strokeWidth={metersPerPoint} />
          {polygonPaths}
          {polylines.map(({ coordinates, color, width }, index) => (
            <Path
              key={index}
              testID="map-polyline"
              d={createGroundPath(projection, coordinates)}
              fill="none"
              stroke={color}
              strokeWidth={width * metersPerPoint}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
          {circles.map(({ center, radiusM, fillColor }, index) => {
            const [x, y] = projectToGround(projection, center);
            return <Circle key={index} cx={x} cy={y} r={radiusM} fill={fillColor} />;
          })}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ ground: { overflow: 'hidden', backgroundColor: GROUND_COLOR } });
