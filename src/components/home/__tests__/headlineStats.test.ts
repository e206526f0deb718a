import { buildSession, type CareerSessionOptions } from '@test/support/careerSessions';
import { getHeadlineStats, getSprintCountLabel } from '../headlineStats';

const buildStats = (options: CareerSessionOptions) => buildSession('2026-09-06T10:00:00Z', options).stats;

const reliableStats = buildStats({ stats: { sprintCount: 7, isSprintCountReliable: true } });
const unreliableStats = buildStats({ stats: { sprintCount: 7, isSprintCountReliable: false } });

test.each([
  ['Sprints', reliableStats],
  ['Est. sprints', unreliableStats],
])("a game's sprint count is labelled %s according to its reliability", (expectedLabel, stats) => {
  expect(getHeadlineStats(stats, 'km')).toContainEqual({ label: expectedLabel, value: '7' });
});

test('a sum of sprint counts is an estimate when one count is unreliable', () => {
  expect(getSprintCountLabel([reliableStats, unreliableStats])).toBe('Est. sprints');
});

test('a game without GPS does not make a sum of sprint counts an estimate', () => {
  const statsWithoutGps = buildStats({ hasGps: false, stats: { isSprintCountReliable: false } });
  expect(getSprintCountLabel([reliableStats, statsWithoutGps])).toBe('Sprints');
});
