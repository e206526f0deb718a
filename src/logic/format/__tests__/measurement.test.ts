import { formatCount, formatDistance, formatLength, formatSpeed, joinMeasurement } from '../measurement';

test.each([
  [11_240, 'km', '11.2 km'],
  [11_240, 'mi', '7.0 mi'],
  [99_960, 'km', '100 km'],
  [1_234_000, 'km', '1,234 km'],
])('formatDistance(%d, %s) is %s', (distanceM, units, expectedText) => {
  expect(joinMeasurement(formatDistance(distanceM, units))).toBe(expectedText);
});

test.each([
  ['km', '36.0 km/h'],
  ['mi', '22.4 mph'],
])('formatSpeed(10, %s) is %s', (units, expectedText) => {
  expect(joinMeasurement(formatSpeed(10, units))).toBe(expectedText);
});

test('formatLength uses yards with miles', () => {
  expect(joinMeasurement(formatLength(100, 'mi'))).toBe('109 yd');
});

test('formatCount uses the singular for 1 only', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'game'))).toEqual(['0 games', '1 game', '2 games']);
});
