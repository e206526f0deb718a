import { buildCareer } from '@test/support/careerSessions';
import { READ_PROFILE } from '@test/support/readScenarios';
import { computeCareerTotals } from '../careerTotals';
import { findFavouriteVenues } from '../favouriteVenues';
import { findPersonalBests, getBestMetrics } from '../personalBests';

describe('computeCareerTotals', () => {
  test('a game without GPS adds to the games and the time only', () => {
    const games = buildCareer([{ peakSpeedMps: 8 }, { hasGps: false }, { pacesM: [80, 80] }]);
    expect(computeCareerTotals(games, READ_PROFILE)).toMatchObject({
      gameCount: 3,
      durationSec: 6000 + 2700 + 6000,
      distanceM: 9000 + 7200,
      peakSpeedMps: 8,
      sprintCount: 8,
    });
  });

  test('a total that no game measured is null', () => {
    expect(computeCareerTotals(buildCareer([{ hasGps: false, bpm: null }]), READ_PROFILE)).toMatchObject({
      distanceM: null,
      peakSpeedMps: null,
      sprintCount: null,
      calories: null,
    });
  });

  test("weight changes estimated calories, and not the device's", () => {
    const computeCalories = (deviceCalories: number | null, weightKg: number) =>
      computeCareerTotals(buildCareer([{ stats: { deviceCalories } }]), { ...READ_PROFILE, weightKg })
        .calories;
    expect(computeCalories(null, 100)).toBeGreaterThan(computeCalories(null, 60));
    expect(computeCalories(800, 100)).toBe(800);
  });
});

describe('findFavouriteVenues', () => {
  test('returns the top three by count, and the more recent venue on a tie', () => {
    const venueIds = ['cage', null, null, null, 'park', 'school', 'marsh', 'marsh', 'park', 'marsh'];
    const venues = findFavouriteVenues(buildCareer(venueIds.map((venueId) => ({ fields: { venueId } }))));
    expect(venues.map(({ latestGame, gameCount }) => [latestGame.venueId, gameCount])).toEqual([
      ['marsh', 3],
      ['park', 2],
      ['cage', 1],
    ]);
  });
});

describe('personal bests', () => {
  test('each best names its game, and a tie stays with the earlier game', () => {
    const games = buildCareer([{ peakSpeedMps: 9 }, { pacesM: [110, 110] }, {}]);
    expect(findPersonalBests(games).map(({ metric, value, game }) => [metric, value, game.id])).toEqual([
      ['distance', 9900, games[1].id],
      ['topSpeed', 9, games[0].id],
      ['sprintCount', 4, games[2].id],
    ]);
  });

  test('an unreliable sprint count and a count of zero set no best', () => {
    const games = buildCareer([{ stats: { isSprintCountReliable: false } }, { sprintMinutes: [] }]);
    expect(findPersonalBests(games).map(({ metric }) => metric)).toEqual(['distance', 'topSpeed']);
  });

  test('a drive gets no badge and takes none from a game', () => {
    const drive = { pacesM: [700], peakSpeedMps: 11.9, stats: { isPitchSized: false } };
    const sessions = buildCareer([drive, { pacesM: [110, 110], peakSpeedMps: 8 }, {}]);
    expect(sessions.map(({ id }) => getBestMetrics(sessions, id))).toEqual([
      [],
      ['distance', 'topSpeed'],
      ['sprintCount'],
    ]);
  });

  test('the only game gets no badge', () => {
    const sessions = buildCareer([{}]);
    expect(getBestMetrics(sessions, sessions[0].id)).toEqual([]);
  });
});
