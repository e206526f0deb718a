import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import { buildRecording, createSprintProfile } from '@test/support/recordings';

const computeStats = (options) => analyzeRecording(buildRecording(options)).stats;

test.each([true, false])('6 m/s for 3 s is one sprint with hasDeviceSpeed %p', (hasDeviceSpeed) => {
  const { sprints } = computeStats({ speedMps: createSprintProfile([100]), hasDeviceSpeed });
  expect(sprints).toHaveLength(1);
  expect(Math.abs(sprints[0].startT - 100_000)).toBeLessThan(500);
  // Positions at 1 Hz locate each end to within half a step, which is 3 m.
  expect(Math.abs(sprints[0].distanceM - 20)).toBeLessThan(hasDeviceSpeed ? 1 : 6);
  expect(Math.abs(sprints[0].peakSpeedMps - 6)).toBeLessThan(0.25);
});

test('a sprint from standing still counts', () => {
  expect(computeStats({ speedMps: createSprintProfile([100], { baseSpeedMps: 0 }) }).sprintCount).toBe(1);
});

test('5.4 m/s is not a sprint', () => {
  expect(
    computeStats({ speedMps: createSprintProfile([100], { speedMps: 5.4, durationSec: 9 }) }).sprintCount,
  ).toBe(0);
});

test.each([
  [5.6, 0],
  [6.5, 1],
])('a burst with one sample at %p m/s is interpolated to %i sprints', (peakMps, expectedCount) => {
  const speedMps = (timeSec) => [3, 5, peakMps, 5][timeSec - 100] ?? 3;
  expect(computeStats({ speedMps }).sprintCount).toBe(expectedCount);
});

test.each([
  [105, 1],
  [106, 2],
])('a second sprint at %i s after one that ends at 103 s gives %i', (startSec, expectedCount) => {
  expect(computeStats({ speedMps: createSprintProfile([100, startSec]) }).sprintCount).toBe(expectedCount);
});

test('a sprint during a pause does not count', () => {
  const pauses = [{ startT: 90_000, endT: 120_000 }];
  expect(computeStats({ speedMps: createSprintProfile([100]), pauses })).toMatchObject({
    sprintCount: 0,
    peakSpeedMps: 3,
  });
});

test.each([
  ['samples at 1 Hz', {}, true],
  ['a sample every 4 s', { intervalSec: 4 }, false],
  ['a noisy speed', { speedMps: (timeSec) => 2 + 2 * (timeSec % 2) }, false],
  ['no GPS', { hasGps: false }, false],
])('the reliability of the sprint count with %s', (_, options, expected) => {
  expect(computeStats(options).isSprintCountReliable).toBe(expected);
});
