import { DEFAULT_CENTER, offsetPosition } from '@test/support/recordings';
import { findNearest } from '../findNearest';

test('returns the nearest of the candidates in range', () => {
  const candidates = [200, 100, 250].map((eastM) => offsetPosition(DEFAULT_CENTER, eastM, 0));
  expect(findNearest(candidates, DEFAULT_CENTER, 300)).toBe(candidates[1]);
});

test('finds a candidate across the antimeridian', () => {
  const candidate = { lat: -16.8, lon: -179.9995 };
  expect(findNearest([candidate], { lat: -16.8, lon: 179.9995 }, 300)).toBe(candidate);
});
