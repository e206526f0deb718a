import { buildSession } from '@test/support/careerSessions';
import { selectRankedSessions } from '../selectRankedSessions';

const game = buildSession('2026-09-06T10:00:00Z');

test.each([
  ['a run', buildSession('2026-09-07T10:00:00Z', { stats: { isPitchSized: false } })],
  ['a game under five minutes', buildSession('2026-09-07T10:00:00Z', { pacesM: [100], periodMinutes: 4 })],
  ['a shorter recording of the game', buildSession('2026-09-06T10:02:00Z', { periodMinutes: 40 })],
  ['a recording of the game without GPS', buildSession('2026-09-06T10:01:00Z', { hasGps: false })],
])('%s is dropped', (_, otherSession) => {
  expect(selectRankedSessions([otherSession, game])).toEqual([game]);
});

test('two games on one day both count, in their given order', () => {
  const sessions = [buildSession('2026-09-06T11:30:00Z'), game];
  expect(selectRankedSessions(sessions)).toEqual(sessions);
});

test('a recording that is trimmed to after the game does not overlap it', () => {
  const period = { startT: 7_200_000, endT: 9_000_000, isRotated: false, distanceM: 3000, durationSec: 1800 };
  const trimmed = buildSession('2026-09-06T10:01:00Z', { stats: { durationSec: 1800, periods: [period] } });
  expect(selectRankedSessions([trimmed, game])).toHaveLength(2);
});
