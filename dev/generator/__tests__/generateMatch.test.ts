import { generateMatch } from '../generateMatch';
import { simulateMovement } from '../simulateMovement';

const MOVEMENT_OPTIONS = {
  seed: 1,
  matchSeed: 2,
  role: 'leftBack',
  fitness: 1,
  lengthM: 100,
  widthM: 64,
  halfDurationSec: 2700,
  breakDurationSec: 600,
};

const getMeanY = (samples) => samples.reduce((sum, { y }) => sum + y, 0) / samples.length;

test('the same seed gives the same recording', () => {
  const options = { seed: 7, halfDurationSec: 60, breakDurationSec: 0 };
  expect(generateMatch(options)).toEqual(generateMatch(options));
});

test('a full match covers a plausible distance', () => {
  const distanceM = simulateMovement(MOVEMENT_OPTIONS).reduce((sum, { speedMps }) => sum + speedMps, 0);
  expect(distanceM).toBeGreaterThan(7000);
  expect(distanceM).toBeLessThan(12_000);
});

test('a left back is on opposite sides of the pitch in the two halves', () => {
  const samples = simulateMovement(MOVEMENT_OPTIONS);
  expect(getMeanY(samples.slice(0, 2700))).toBeGreaterThan(10);
  expect(getMeanY(samples.slice(3300))).toBeLessThan(-10);
});
