import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import { buildRecording, createSprintProfile } from '@test/support/recordings';
import {
  compareHalves,
  computeActivitySeries,
  computeFiveMinuteBlocks,
  computeSpeedBandDistancesM,
  findHardestFiveMinutes,
} from '../movement';

const analyzeBuiltRecording = (options) => analyzeRecording(buildRecording(options));

test.each([
  [1.99, 'walking'],
  [2, 'jogging'],
  [4, 'running'],
  [5.5, 'sprinting'],
])('%p m/s is %s', (speedMps, band) => {
  const expected = { walking: 0, jogging: 0, running: 0, sprinting: 0, [band]: Math.round(speedMps * 600) };
  expect(computeSpeedBandDistancesM(analyzeBuiltRecording({ speedMps }))).toEqual(expected);
});

test('five-minute blocks follow the clock through a pause, and the last is shorter', () => {
  const analysis = analyzeBuiltRecording({ durationSec: 1000, pauses: [{ startT: 300_000, endT: 600_000 }] });
  expect(computeFiveMinuteBlocks(analysis).map(({ distanceM }) => distanceM)).toEqual([900, 0, 900, 300]);
});

test('the hardest five minutes need not start on a block', () => {
  const speedMps = (timeSec) => (timeSec >= 130 && timeSec <= 430 ? 4 : 2);
  expect(findHardestFiveMinutes(analyzeBuiltRecording({ speedMps }))).toEqual({
    startT: 130_000,
    endT: 430_000,
    distanceM: 1200,
  });
});

test('a game under five minutes has no hardest five minutes', () => {
  expect(findHardestFiveMinutes(analyzeBuiltRecording({ durationSec: 299 }))).toBeNull();
});

test('halves of different lengths are compared by distance per minute', () => {
  const halves = compareHalves(
    analyzeBuiltRecording({
      durationSec: 1700,
      pauses: [{ startT: 600_000, endT: 900_000 }],
      speedMps: (timeSec) => (timeSec < 750 ? 3 : 2.7),
    }),
  );
  expect(halves).toMatchObject({ hasBreak: true, first: { distanceM: 1800 }, second: { distanceM: 2160 } });
  expect(halves.paceChangeRatio).toBeCloseTo(-0.1);
});

test('a game with no break is split at its midpoint', () => {
  const halves = compareHalves(
    analyzeBuiltRecording({
      speedMps: createSprintProfile([400]),
      bpm: (timeSec) => (timeSec < 300 ? 140 : 160),
    }),
  );
  expect(halves).toMatchObject({
    hasBreak: false,
    first: { avgHr: 140, peakSpeedMps: 3, sprints: [] },
    second: { avgHr: 160, peakSpeedMps: 6, sprints: [expect.any(Object)] },
  });
});

test('the activity series has the requested number of mean speeds', () => {
  expect(computeActivitySeries(analyzeBuiltRecording({}), 7).map(({ speedMps }) => speedMps)).toEqual(
    Array(7).fill(expect.closeTo(3)),
  );
});
