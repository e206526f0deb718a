import { buildSession, type CareerSessionOptions } from '@test/support/careerSessions';
import { getHeadlineStats } from '../headlineStats';

const buildStats = (options: CareerSessionOptions) => buildSession('2026-09-06T10:00:00Z', options).stats;

const reliableStats = buildStats({ stats: { sprintCount: 7, isSprintCountReliable: true } });
const unreliableStats = buildStats({ stats: { sprintCount: 7, isSprintCountReliable: false } });

test.each([
  ['Sprints', reliableStats],
  ['Est. sprints', unreliableStats],
])("a game's sprint count is labelled %s according to its reliability", (expectedLabel, stats) => {
  expect(getHeadlineStats(stats, 'km')).toContainEqual({ label: expectedLabel, value: '7' });
});
