import { buildCareer, buildSession } from '@test/support/careerSessions';
import { computeWeeklyActivity } from '../weeklyActivity';

/** A Wednesday, in the week after Europe's clocks go back. */
const NOW = new Date(2026, 9, 28, 12);

const getValues = (games) => computeWeeklyActivity(games, NOW).weeks.map(({ value }) => value);

test('a week runs from local midnight on Monday', () => {
  const games = [buildSession(new Date(2026, 9, 26, 0, 0)), buildSession(new Date(2026, 9, 25, 23, 59))];
  expect(getValues(games).slice(-3)).toEqual([0, 9000, 9000]);
});

test('games before and after the twelve weeks are in no week', () => {
  const games = [new Date(2026, 10, 2, 9), new Date(2026, 7, 10, 9), new Date(2026, 7, 9, 9)].map((start) =>
    buildSession(start),
  );
  expect(getValues(games)).toEqual([9000, ...Array(11).fill(0)]);
});

test('the usual week ignores the current week and weeks without a game', () => {
  const games = buildCareer(
    [10, 80, 0, 0, 0, 100, 120].map((paceM) => ({ pacesM: [paceM, paceM] })),
    NOW,
  ).filter(({ stats }) => stats.distanceM > 0);
  expect(computeWeeklyActivity(games, NOW).usualValue).toBe(9000);
});

test('the weeks hold time when most games have no GPS', () => {
  const activity = computeWeeklyActivity(buildCareer([{ hasGps: false }, { hasGps: false }, {}], NOW), NOW);
  expect(activity.metric).toBe('durationSec');
  expect(activity.weeks.at(-1)).toMatchObject({ gameCount: 1, value: 2700 });
});

test('without a game in the twelve weeks, older games select the metric', () => {
  const games = [buildSession(new Date(2025, 0, 5), { hasGps: false })];
  expect(computeWeeklyActivity(games, NOW).metric).toBe('durationSec');
});
