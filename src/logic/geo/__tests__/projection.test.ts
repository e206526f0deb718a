import { createLocalProjection, getDistanceM, offsetPosition, projectToMeters } from '../projection';

test('a thousandth of a degree of latitude at 45° is 111.13 m', () => {
  expect(getDistanceM({ lat: 45, lon: 7 }, { lat: 45.001, lon: 7 })).toBeCloseTo(111.13, 1);
});

test('distance is measured across the antimeridian', () => {
  expect(getDistanceM({ lat: 0, lon: 179.9995 }, { lat: 0, lon: -179.9995 })).toBeCloseTo(111.32, 1);
});

test('a projection round trip crosses the antimeridian', () => {
  const origin = { lat: -16.8, lon: 179.9999 };
  const position = offsetPosition(origin, 80, -30);
  expect(position.lon).toBeLessThan(-179.99);
  expect(projectToMeters(createLocalProjection(origin), position)).toEqual([
    expect.closeTo(80),
    expect.closeTo(-30),
  ]);
});
