import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import MapView, { Circle, Polygon, Polyline } from 'react-native-maps';
import { GoogleMapView } from '../GoogleMapView';
import type { MapViewHandle } from '../mapView';

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class FakeMapView extends Component {
    coordinateForPoint = async ({ x, y }) => ({ latitude: y, longitude: x });
    pointForCoordinate = async ({ latitude, longitude }) => ({ x: longitude, y: latitude });
    render = () => this.props.children;
  }
  const overlays = { Circle: () => null, Polygon: () => null, Polyline: () => null };
  return { __esModule: true, default: FakeMapView, PROVIDER_GOOGLE: 'google', ...overlays };
});

const coordinates = [
  { lat: -16.801, lon: 179.9995 },
  { lat: -16.8, lon: -179.9995 },
];
const baseProps = { initialCoordinates: coordinates, accessibilityLabel: 'Map' };

function layOutMap(height) {
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { width: 300, height } } });
}

function renderMap(element) {
  render(element);
  layOutMap(200);
}

test('the native map is not mounted until it has a size', () => {
  render(<GoogleMapView {...baseProps} />);
  layOutMap(0);
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

test.each([
  { layer: 'polygons', overlay: { coordinates, fillColor: 'red' } },
  { layer: 'polylines', overlay: { coordinates, color: 'white', width: 2 } },
])('new $layer remount the circles, so that none is inserted before them', ({ layer, overlay }) => {
  const circles = [{ center: coordinates[0], radiusM: 1, fillColor: 'white' }];
  renderMap(<GoogleMapView {...baseProps} circles={circles} />);
  const initialCircle = screen.UNSAFE_getByType(Circle);
  screen.rerender(<GoogleMapView {...baseProps} circles={circles} {...{ [layer]: [overlay] }} />);
  expect(screen.UNSAFE_getByType(Circle) === initialCircle).toBe(false);
});

test('the initial region contains coordinates on both sides of the antimeridian', () => {
  renderMap(<GoogleMapView {...baseProps} />);
  const { initialRegion } = screen.UNSAFE_getByType(MapView).props;
  expect(Math.abs(initialRegion.longitude)).toBeCloseTo(180, 6);
  expect(initialRegion.latitude).toBeCloseTo(-16.8005, 6);
  expect(initialRegion.longitudeDelta).toBeCloseTo(0.00115, 6);
});

test('overlays are stacked in order: polygons, polylines, circles', () => {
  renderMap(
    <GoogleMapView
      {...baseProps}
      polygons={[
        { coordinates, fillColor: 'green' },
        { coordinates, fillColor: 'red' },
      ]}
      polylines={[{ coordinates, color: 'white', width: 2 }]}
      circles={[{ center: coordinates[0], radiusM: 1, fillColor: 'white' }]}
    />,
  );
  const zIndexes = [Polygon, Polyline, Circle].flatMap((type) =>
    screen.UNSAFE_getAllByType(type).map(({ props }) => props.zIndex),
  );
  expect(zIndexes).toEqual([...new Set(zIndexes)].sort((a, b) => a - b));
  expect(zIndexes).toHaveLength(4);
});

test('the handle converts between points and coordinates', async () => {
  const ref = createRef<MapViewHandle>();
  renderMap(<GoogleMapView {...baseProps} ref={ref} />);
  expect(await ref.current!.getCoordinateForPoint({ x: 3, y: 4 })).toEqual({ lat: 4, lon: 3 });
  expect(await ref.current!.getPointForCoordinate({ lat: 4, lon: 3 })).toEqual({ x: 3, y: 4 });
});
