import { buildCareer } from '@test/support/careerSessions';
import { READ_PROFILE } from '@test/support/readScenarios';
import { computeMonthlyMedians, computeTrendChange, selectTrendPoints } from '../trends';

const getValues = (points) => points.map(({ value }) => value);
const computeChange = (values: number[]) =>
  computeTrendChange(values.map((value, timeMs) => ({ timeMs, value })));

test('a trend takes the latest games that measured the metric, oldest first', () => {
  const games = buildCareer([
    { peakSpeedMps: 9 },
    { hasGps: false },
    { peakSpeedMps: 8 },
    { peakSpeedMps: 7 },
  ]);
  expect(getValues(selectTrendPoints(games, 'topSpeed', READ_PROFILE, 2))).toEqual([8, 9]);
});

test('effort follows the max heart rate, and skips a game without heart rate', () => {
  const games = buildCareer([{ bpm: 140 }, { bpm: null }]);
  expect(getValues(selectTrendPoints(games, 'effort', READ_PROFILE))).toEqual([60]);
  expect(getValues(selectTrendPoints(games, 'effort', { ...READ_PROFILE, maxHrOverride: 150 }))).toEqual([
    100,
  ]);
});

test('the change compares the medians of the two halves, so one outlier has no effect', () => {
  expect(computeChange([5, 5, 5, 7, 7, 7])).toBe(2);
  expect(computeChange([5, 5, 5, 5, 5, 50])).toBe(0);
});

test('the change needs four points', () => {
  expect(computeChange([1, 2, 3])).toBeNull();
});

test('each month becomes its median', () => {
  const games = buildCareer(
    [9, 6, 7, 5].map((peakSpeedMps) => ({ peakSpeedMps })),
    new Date(2026, 8, 20, 12),
  );
  expect(computeMonthlyMedians(selectTrendPoints(games, 'topSpeed', READ_PROFILE))).toEqual([
    { timeMs: new Date(2026, 7, 1).getTime(), value: 5 },
    { timeMs: new Date(2026, 8, 1).getTime(), value: 7 },
  ]);
});
