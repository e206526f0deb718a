import { getDistanceM } from '@/logic/geo/projection';
import { buildPitchCorners, DEFAULT_CENTER, offsetPosition } from '@test/support/recordings';
import { createGroundMarkings } from '../mapGeometry';

test.each([
  ['west to east', { lengthM: 100, widthM: 64 }],
  ['north to south', { lengthM: 64, widthM: 100 }],
])('the halfway line crosses the width of a pitch that runs from %s', (_, size) => {
  const [, [from, to]] = createGroundMarkings(buildPitchCorners(size)).lines;
  expect(getDistanceM(from, to)).toBeCloseTo(64, 1);
});

test('corners at one position give an outline alone', () => {
  const corner = offsetPosition(DEFAULT_CENTER, 5, 5);
  expect(createGroundMarkings([corner, corner, corner, corner]).lines).toEqual([Array(5).fill(corner)]);
});
