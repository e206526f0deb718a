import { computeMonthlyStat } from '@/logic/ranking/computeMonthlyStat';
import { createSessionDocument } from '@/logic/session/createSessionDocument';
import { computeRankedValues } from '@functions/sessions/computeRankedValues';
import { buildSession } from '@test/support/careerSessions';
import { getGameStart } from '@test/support/recapMonths';
import { buildRecording } from '@test/support/recordings';
import { summarizeMonths } from '../monthSummary';

const buildGame = (day, options = {}) =>
  buildRecording({ startedAt: getGameStart('2026-08', day), ...options });
const summarizeRecordings = (recordings) =>
  summarizeMonths(
    recordings.map((recording) => ({ ...createSessionDocument(recording, 'watch', []), syncState: 'local' })),
  );

test("totals equal the leaderboard's, with every kind of excluded game", () => {
  const recordings = [
    buildGame(1),
    buildGame(1, { durationSec: 500, speedMps: 4 }),
    buildGame(2, { durationSec: 300, speedMps: 3.5 }),
    buildGame(3, { durationSec: 299, speedMps: 7 }),
    buildGame(4, { radiusM: 400, speedMps: 5 }),
    buildGame(5, { hasGps: false }),
  ];
  const expectedStat = computeMonthlyStat(
    '2026-08',
    recordings.map((recording) => ({ id: recording.id, ...computeRankedValues(recording, null, 'UTC') })),
  );

  const [{ gameCount, movement }] = summarizeRecordings(recordings);

  expect([gameCount, expectedStat.sessions]).toEqual([3, 3]);
  expect(movement.distanceM).toBeCloseTo(expectedStat.distanceM, 6);
  expect(movement.peakSpeedMps).toBe(expectedStat.peakSpeedMps);
});

test.each([
  [true, 'an unreliable count', true],
  [false, 'a game without GPS', false],
])('isSprintCountEstimated is %s with %s', (isExpected, _, hasGps) => {
  const [{ movement }] = summarizeMonths([
    buildSession('2026-09-06T10:00:00Z', { stats: { isSprintCountReliable: true } }),
    buildSession('2026-09-13T10:00:00Z', { hasGps, stats: { isSprintCountReliable: false } }),
  ]);
  expect(movement.isSprintCountEstimated).toBe(isExpected);
});

test('the best game is the ranked game with the greatest distance', () => {
  const expectedGame = buildGame(2, { speedMps: 4 });
  const recordings = [
    buildGame(1, { durationSec: 700 }),
    expectedGame,
    buildGame(3, { radiusM: 400, speedMps: 5 }),
  ];
  expect(summarizeRecordings(recordings)[0].bestGame.id).toBe(expectedGame.id);
});

test('a month without GPS has no movement, and its best game is the longest', () => {
  const expectedGame = buildGame(2, { hasGps: false, durationSec: 900 });
  const [summary] = summarizeRecordings([buildGame(1, { hasGps: false }), expectedGame]);
  expect(summary).toMatchObject({ movement: null, durationSec: 1500, bestGame: { id: expectedGame.id } });
});

test('a game belongs to the local month of its start, and months are ordered newest first', () => {
  const summaries = summarizeRecordings(
    [new Date(2026, 11, 31, 23, 59), new Date(2027, 1, 1, 0, 0)].map((date) =>
      buildRecording({ startedAt: date.toISOString() }),
    ),
  );
  expect(summaries.map(({ month }) => month)).toEqual(['2027-02', '2026-12']);
});

test("an uploaded game stays in the leaderboard's month after the phone changes time zone", () => {
  const recording = buildRecording({ startedAt: new Date(2026, 7, 31, 23).toISOString() });
  const session = { ...createSessionDocument(recording, 'watch', []), ranked: { month: '2026-09' } };
  expect(summarizeMonths([session])).toMatchObject([{ month: '2026-09' }]);
});

test("totals equal the leaderboard's after a trim that ends an overlap", () => {
  const trims = [
    { startT: 0, endT: 320_000 },
    { startT: 280_000, endT: 600_000 },
  ];
  const games = trims.map((trim) => ({ recording: buildGame(1), trim }));
  const expectedStat = computeMonthlyStat(
    '2026-08',
    games.map(({ recording, trim }) => ({
      id: recording.id,
      ...computeRankedValues(recording, trim, 'UTC'),
    })),
  );
  const [{ gameCount, movement }] = summarizeMonths(
    games.map(({ recording, trim }) => createSessionDocument(recording, 'watch', [], { trim })),
  );
  expect([gameCount, expectedStat.sessions]).toEqual([2, 2]);
  expect(movement.distanceM).toBe(expectedStat.distanceM);
});

test('a month with only a short game has no summary', () => {
  expect(summarizeRecordings([buildGame(1, { durationSec: 120 })])).toEqual([]);
});
