import { computeQuantiles, findFloorIndex, sumByBand } from '../statistics';

test('bands are half-open, the last is unbounded, and lower keys are left out', () => {
  expect(sumByBand([2, 4], [1.9, 2, 3.9, 4, 99], [1, 10, 100, 1000, 10_000])).toEqual([110, 11_000]);
});

test('quantiles interpolate between sorted values', () => {
  expect(computeQuantiles([30, 0, 100, 10], [0, 0.5, 1])).toEqual([0, 20, 100]);
});

test.each([
  [-1, -1],
  [0, 0],
  [9, 0],
  [10, 1],
  [99, 2],
])('the floor index of %i is %i', (target, expectedIndex) => {
  expect(findFloorIndex([0, 10, 20], target)).toBe(expectedIndex);
});
