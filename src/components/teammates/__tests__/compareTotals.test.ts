import { buildSession } from '@test/support/careerSessions';
import { compareTotals } from '../compareTotals';

const TEAMMATE_TOTALS = {
  durationSec: 3600,
  distanceM: 6000,
  peakSpeedMps: 7,
  sprintCount: 0,
  distancePerMinuteM: 110,
  isSprintCountReliable: true,
};

function compareWithTeammate(stats, teammateTotals = {}) {
  const session = buildSession('2026-09-06T10:00:00Z', { stats: { isSprintCountReliable: true, ...stats } });
  return compareTotals(session.stats, { ...TEAMMATE_TOTALS, ...teammateTotals }, 'km');
}

const listCaptions = (comparisons) => comparisons.map(({ caption }) => caption);

test('compares five totals', () => {
  expect(listCaptions(compareWithTeammate({}))).toEqual([
    'Distance, km',
    'Top speed, km/h',
    'Minutes',
    'Sprints',
    'Per minute in play, m',
  ]);
});

test('distance per minute excludes the half-time break', () => {
  const periods = [
    { startT: 0, endT: 1_500_000, isRotated: false, durationSec: 1500, distanceM: 3000 },
    { startT: 2_100_000, endT: 3_600_000, isRotated: true, durationSec: 1500, distanceM: 3000 },
  ];
  expect(compareWithTeammate({ durationSec: 3600, distanceM: 6000, periods })).toContainEqual(
    expect.objectContaining({ caption: 'Per minute in play, m', ownValue: '120', teammateValue: '110' }),
  );
});

test('omits distance per minute when the teammate has none', () => {
  expect(listCaptions(compareWithTeammate({}, { distancePerMinuteM: null }))).not.toContain(
    'Per minute in play, m',
  );
});

test("labels the sprint counts as estimates when the player's count is unreliable", () => {
  expect(compareWithTeammate({ sprintCount: 7, isSprintCountReliable: false })).toContainEqual({
    caption: 'Est. sprints',
    ownValue: '7',
    teammateValue: '0',
    ownFraction: 1,
  });
});

test("labels the sprint counts as estimates when the teammate's count is unreliable", () => {
  expect(listCaptions(compareWithTeammate({}, { isSprintCountReliable: false }))).toContain('Est. sprints');
});

test('ownFraction is 0.5 when both values are 0', () => {
  expect(compareWithTeammate({ sprintCount: 0 })).toContainEqual(
    expect.objectContaining({ caption: 'Sprints', ownFraction: 0.5 }),
  );
});
