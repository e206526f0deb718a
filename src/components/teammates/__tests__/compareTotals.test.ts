import type { SessionStats } from '@/logic/session/sessionStats';
import { buildSession } from '@test/support/careerSessions';
import { compareTotals } from '../compareTotals';

const TEAMMATE_TOTALS = { durationSec: 3600, distanceM: 6000, peakSpeedMps: 7, sprintCount: 0 };

function compareWithTeammate(stats: Partial<SessionStats>) {
  return compareTotals(buildSession('2026-09-06T10:00:00Z', { stats }).stats, TEAMMATE_TOTALS, 'km');
}

test('compares only the totals that are defined the same way for both players', () => {
  const captions = compareWithTeammate({ isSprintCountReliable: true }).map(({ caption }) => caption);
  expect(captions).toEqual(['Distance, km', 'Top speed, km/h', 'Minutes', 'Sprints']);
});

test("labels the sprint counts as estimates when the player's count is unreliable", () => {
  expect(compareWithTeammate({ sprintCount: 7, isSprintCountReliable: false })).toContainEqual({
    caption: 'Est. sprints',
    ownValue: '7',
    teammateValue: '0',
    ownFraction: 1,
  });
});

test('ownFraction is 0.5 when both values are 0', () => {
  expect(compareWithTeammate({ sprintCount: 0, isSprintCountReliable: true })).toContainEqual(
    expect.objectContaining({ caption: 'Sprints', ownFraction: 0.5 }),
  );
});
