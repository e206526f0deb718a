import fc from 'fast-check';
import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import { getDistanceM } from '@/logic/geo/projection';
import { generateMatch } from '@dev/generator/generateMatch';
import { buildPitchCorners, buildRecording, DEFAULT_CENTER, offsetPosition } from '@test/support/recordings';
import { suggestPitchCorners } from '../fitFrame';
import { createFrame, getFrameCorners, projectFromFrame, projectToFrame } from '../frame';
import { measurePitch } from '../pitchCorners';

test.each([
  [40, 25, true],
  [130, 100, true],
  [10, 10, false],
  [39.8, 25, false],
  [60, 24.8, false],
  [130.2, 70, false],
  [120, 100.2, false],
])('a rectangle of %p by %p m has isValid %p', (lengthM, widthM, isValid) => {
  expect(measurePitch(buildPitchCorners({ lengthM, widthM }))).toMatchObject({ lengthM, widthM, isValid });
});

test('a concave shape is invalid', () => {
  const corners = [...buildPitchCorners().slice(0, 3), offsetPosition(DEFAULT_CENTER, 10, 10)];
  expect(measurePitch(corners)).toMatchObject({ isConvex: false, isValid: false });
});

test('coincident corners are invalid', () => {
  expect(measurePitch(Array(4).fill(DEFAULT_CENTER))).toMatchObject({ lengthM: 0, isValid: false });
});

test('three corners are refused', () => {
  expect(() => measurePitch(buildPitchCorners().slice(1))).toThrow('corners.length must be 4, received 3');
});

test('corner order does not matter', () => {
  const skewsM = fc.array(fc.integer({ min: -5, max: 5 }), { minLength: 4, maxLength: 4 });
  const order = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
  fc.assert(
    fc.property(fc.nat(359), skewsM, order, (angleDeg, skews, indexes) => {
      const corners = getFrameCorners(createFrame(DEFAULT_CENTER, (angleDeg * Math.PI) / 180, 100, 64)).map(
        (corner, index) => offsetPosition(corner, skews[index], 0),
      );
      expect(measurePitch(indexes.map((index) => corners[index]))).toEqual({
        ...measurePitch(corners),
        isValid: true,
      });
    }),
    { seed: 4 },
  );
});

test('the frame is a view from above: with east to the right, north is up', () => {
  const { frame } = measurePitch(buildPitchCorners());
  expect(projectToFrame(frame, offsetPosition(DEFAULT_CENTER, 40, 30))).toEqual([
    expect.closeTo(90, 1),
    expect.closeTo(2, 1),
  ]);
});

test('projecting from the frame inverts projecting to it', () => {
  const frame = createFrame(DEFAULT_CENTER, 0.7, 100, 64);
  expect(projectToFrame(frame, projectFromFrame(frame, [12, 50]))).toEqual([
    expect.closeTo(12),
    expect.closeTo(50),
  ]);
});

test.each(['leftBack', 'centreBack', 'rightWinger'])(
  "the corners suggested for a %s are near the pitch's",
  (role) => {
    const { recording, corners } = generateMatch({ seed: 21, role });
    const suggested = suggestPitchCorners(analyzeRecording(recording));
    for (const corner of corners) {
      expect(Math.min(...suggested.map((position) => getDistanceM(corner, position)))).toBeLessThan(15);
    }
  },
);

test('the walk from the car does not stretch the suggestion', () => {
  const getPosition = (timeSec) => [
    30 * Math.sin(timeSec / 10),
    15 * Math.sin(timeSec / 7) + 1.5 * Math.max(0, 150 - timeSec),
  ];
  const corners = suggestPitchCorners(analyzeRecording(buildRecording({ durationSec: 1800, getPosition })));
  expect(measurePitch(corners).lengthM).toBeCloseTo(60, -1);
});

test.each([2, 400])('the suggestion for a track of radius %i m is a valid pitch', (radiusM) => {
  expect(measurePitch(suggestPitchCorners(analyzeRecording(buildRecording({ radiusM })))).isValid).toBe(true);
});

test('no corners are suggested without GPS', () => {
  expect(suggestPitchCorners(analyzeRecording(buildRecording({ hasGps: false })))).toEqual([]);
});
