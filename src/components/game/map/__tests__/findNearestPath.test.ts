import type { Point } from '@/logic/geo/projection';
import { findNearestPath } from '../findNearestPath';

const longPath = {
  points: [
    [0, 0],
    [40, 0],
  ] as Point[],
};
const shortPath = {
  points: [
    [20, 5],
    [20, 9],
  ] as Point[],
};

test('the distance is measured to the line between the points', () => {
  expect(findNearestPath([shortPath, longPath], [20, 2], 6)).toBe(longPath);
});

test('no path is found beyond maxDistance', () => {
  expect(findNearestPath([shortPath, longPath], [47, 0], 6)).toBeUndefined();
});
