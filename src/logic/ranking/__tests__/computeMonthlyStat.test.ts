import { computeMonthlyStat } from '../computeMonthlyStat';
import { deriveGameKey } from '../gameKey';

const MONTH = '2026-09';
const HOUR_MS = 3_600_000;
const WITHOUT_GPS = { centroid: null, isPitchSized: false, distanceM: 0, peakSpeedMps: 0 };

function createGame(startHour: number, fields = {}) {
  return {
    id: `game-${startHour}`,
    month: MONTH,
    startMs: startHour * HOUR_MS,
    endMs: (startHour + 1) * HOUR_MS,
    durationSec: 3600,
    distanceM: 5000,
    peakSpeedMps: 7,
    sprintCount: 0,
    centroid: { lat: 51.557, lon: -0.03 },
    isPitchSized: true,
    ...fields,
  };
}

test('each value is attained at the end of the first game that reached it, in any input order', () => {
  const games = [
    createGame(30, WITHOUT_GPS),
    createGame(20),
    createGame(10),
    createGame(0, { peakSpeedMps: 6 }),
  ];
  expect(computeMonthlyStat(MONTH, games)).toEqual({
    month: MONTH,
    distanceM: 15_000,
    distanceAttainedAtMs: 21 * HOUR_MS,
    peakSpeedMps: 7,
    peakSpeedAttainedAtMs: 11 * HOUR_MS,
    sessions: 4,
    sessionsAttainedAtMs: 31 * HOUR_MS,
  });
});

test('exactly 5 minutes counts', () => {
  expect(computeMonthlyStat(MONTH, [createGame(0, { durationSec: 300 })]).sessions).toBe(1);
});

test('a game without GPS counts as a session only', () => {
  expect(computeMonthlyStat(MONTH, [createGame(0, WITHOUT_GPS)])).toMatchObject({
    sessions: 1,
    distanceAttainedAtMs: null,
    peakSpeedAttainedAtMs: null,
  });
});

test.each([
  ['under 5 minutes', { durationSec: 299 }],
  ['larger than a pitch', { isPitchSized: false }],
  ['of another month', { month: '2026-08' }],
])('a game %s does not count', (_name, fields) => {
  expect(computeMonthlyStat(MONTH, [createGame(0, fields)])).toBeNull();
});

test.each([
  ['has GPS', { ...WITHOUT_GPS, durationSec: 3700 }],
  ['is longer', { durationSec: 3500, distanceM: 6000 }],
  ['covers more distance', { distanceM: 4000 }],
  ['has the lower id', { peakSpeedMps: 8 }],
  ['is pitch-sized', { isPitchSized: false, durationSec: 3700 }],
])('of two overlapping games only the one that %s counts', (_name, otherFields) => {
  const games = [createGame(0), createGame(0.25, otherFields)];
  const expected = computeMonthlyStat(MONTH, [games[0]]);
  expect(computeMonthlyStat(MONTH, games)).toEqual(expected);
  expect(computeMonthlyStat(MONTH, games.reverse())).toEqual(expected);
});

test('two games that overlap by less than 70 % both count', () => {
  expect(computeMonthlyStat(MONTH, [createGame(0), createGame(0.5)]).sessions).toBe(2);
});

describe('deriveGameKey', () => {
  test('gives a substitute the key of the game', () => {
    const substitute = createGame(10.5, { centroid: { lat: 51.5572, lon: -0.0303 } });
    expect([createGame(10), substitute].map(deriveGameKey)).toEqual(Array(2).fill('1970-01-01_5156_-3'));
  });

  test.each([WITHOUT_GPS, { durationSec: 299 }, { isPitchSized: false }])('gives no key for %j', (fields) => {
    expect(deriveGameKey(createGame(0, fields))).toBeNull();
  });
});
