import { formatRecapDay, offsetMonth } from '../month';
import { getOwnRanks } from '../ownRanks';
import { compareMonths, describeMonth, formatRank } from '../recapStats';

const buildSummary = (movement, gameCount = 2) => ({
  gameCount,
  durationSec: gameCount * 3600,
  movement: movement && { distanceM: 10_000, peakSpeedMps: 8, sprintCount: 10, ...movement },
});
const getChanges = (summary, previousSummary) =>
  Object.fromEntries(
    compareMonths(summary, previousSummary, 'km').map(({ current, changePercent }) => [
      current.label,
      changePercent,
    ]),
  );

test('compareMonths gives each change as a percentage of the previous month', () => {
  expect(getChanges(buildSummary({ distanceM: 12_500, peakSpeedMps: 7.2 }, 3), buildSummary({}))).toEqual({
    Distance: 25,
    'Top speed': -10,
    Sprints: 0,
    Games: 50,
    Played: 50,
  });
});

test('compareMonths computes a percentage from the formatted values', () => {
  const changes = getChanges(buildSummary({ distanceM: 1_240 }, 30), buildSummary({ distanceM: 960 }, 20));
  // 1.2 km after 1.0 km, and 1,800 min after 1,200 min.
  expect(changes).toMatchObject({ Distance: 20, Played: 50 });
});

test('compareMonths gives no percentage for an increase from 0', () => {
  expect(getChanges(buildSummary({}), buildSummary({ sprintCount: 0 })).Sprints).toBeNull();
});

test.each([
  ['current', [{ isSprintCountEstimated: true }, {}]],
  ['previous', [{}, { isSprintCountEstimated: true }]],
])(
  "compareMonths labels the sprints as an estimate when the %s month's count is one",
  (_, [current, previous]) => {
    expect(getChanges(buildSummary(current), buildSummary(previous))).toMatchObject({ 'Est. sprints': 0 });
  },
);

test('compareMonths omits the figures that a month without GPS lacks', () => {
  expect(Object.keys(getChanges(buildSummary({}), buildSummary(null)))).toEqual(['Games', 'Played']);
});

test("describeMonth uses the player's units, and omits a missing distance", () => {
  expect(describeMonth(buildSummary({}), 'mi')).toBe('2 games · 6.2 mi');
  expect(describeMonth(buildSummary(null, 1), 'km')).toBe('1 game');
});

test('formatRank adds the English suffix', () => {
  expect([1, 2, 3, 4, 10, 11, 12, 13, 21, 42, 50].map(formatRank).join(' ')).toBe(
    '1st 2nd 3rd 4th 10th 11th 12th 13th 21st 42nd 50th',
  );
});

test('months continue across the end of a year', () => {
  expect(offsetMonth('2027-01', -1)).toBe('2026-12');
  expect(formatRecapDay('2026-12')).toBe('1\u00A0January');
});

test('getOwnRanks omits the lists on which the player has no value', () => {
  const members = [
    { uid: 'a', totals: {}, ranks: { distanceM: null, peakSpeedMps: null, sessions: 2 } },
    { uid: 'b', totals: {}, ranks: { distanceM: 1, peakSpeedMps: 1, sessions: 1 } },
  ];
  expect(getOwnRanks(members, 'a')).toEqual([{ metric: 'sessions', label: 'Games', rank: 2 }]);
});
