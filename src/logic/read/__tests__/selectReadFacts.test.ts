import {
  createSeason,
  createSecondRecording,
  createWeeklyGame,
  READ_PROFILE,
  type WeeklyGameOptions,
} from '@test/support/readScenarios';
import { selectReadFacts } from '../selectReadFacts';

function selectFacts(options: WeeklyGameOptions, games = createSeason(5), profile = READ_PROFILE) {
  return selectReadFacts(createWeeklyGame(100, options), games, profile);
}

const selectKinds = (...args: Parameters<typeof selectFacts>) =>
  selectFacts(...args).highlights.map(({ kind }) => kind);

test('a first game leads with its benchmark', () => {
  expect(selectFacts({}, []).highlights[0]).toEqual({
    kind: 'firstGame',
    playingTime: '1 h 30 min',
    distancePerMinute: '100 m',
  });
});

test('a poor day leads with the drop against the usual game', () => {
  expect(selectFacts({ pacesM: [80, 80] }).highlights[0]).toEqual({
    kind: 'distancePerMinute',
    value: '80 m',
    baseline: 'usual',
    baselineValue: '100 m',
    direction: 'down',
    changePercent: 20,
  });
});

test('with two earlier games, the baseline is the last one and there is no personal best', () => {
  const games = [createWeeklyGame(0), createWeeklyGame(1, { pacesM: [80, 80] })];
  const { highlights } = selectFacts({ pacesM: [120, 120] }, games);
  expect(highlights[0]).toMatchObject({ kind: 'distancePerMinute', baseline: 'lastGame', changePercent: 50 });
});

test('a personal best names the previous one, in the units of the player', () => {
  expect(
    selectFacts({ peakSpeedMps: 9 }, createSeason(5), { ...READ_PROFILE, units: 'mi' }).highlights[0],
  ).toEqual({
    kind: 'personalBest',
    metric: 'topSpeed',
    value: '20.1 mph',
    previousBest: '16.8 mph',
  });
});

test('a best from more than twenty games ago still stands', () => {
  const games = [createWeeklyGame(-1, { peakSpeedMps: 9.5 }), ...createSeason(30)];
  expect(selectKinds({ peakSpeedMps: 9 }, games)).not.toContain('personalBest');
});

test('a drive does not hold a personal best', () => {
  const drive = createWeeklyGame(6, { peakSpeedMps: 12, stats: { isPitchSized: false } });
  expect(selectKinds({ peakSpeedMps: 9 }, [...createSeason(5), drive])).toContain('personalBest');
});

test('a gain that rounds to the previous best is not a personal best', () => {
  expect(selectKinds({ peakSpeedMps: 7.501 })).not.toContain('personalBest');
});

test('the suggestion addresses a fade, even beside a personal best', () => {
  const { highlights, suggestionIndex } = selectFacts({ peakSpeedMps: 9, pacesM: [105, 84] });
  expect(highlights[suggestionIndex]).toMatchObject({
    kind: 'distancePerMinuteByHalf',
    direction: 'down',
    changePercent: 20,
    usual: { direction: 'level' },
  });
});

test('a substitute is compared per minute, and is not marked down', () => {
  const facts = selectFacts({ pacesM: [100], periodMinutes: 22.5, sprintMinutes: [5], peakSpeedMps: 6 });
  expect(facts.highlights[0]).toEqual({
    kind: 'shortAppearance',
    minutes: 23,
    usualMinutes: 90,
    isCameo: true,
  });
  expect(JSON.stringify(facts)).not.toContain('"down"');
});

test('an unreliable sprint count gives no fact about sprints', () => {
  const sprintMinutes = Array.from({ length: 30 }, (_, index) => index);
  expect(selectKinds({ sprintMinutes, stats: { isSprintCountReliable: false } }).join()).not.toMatch(
    /sprint|Best/i,
  );
});

test('a pause is not a spell without a sprint', () => {
  const game = createWeeklyGame(9, {
    pacesM: [100],
    periodMinutes: 60,
    sprintMinutes: [2, 7, 12, 17, 42, 47, 52, 57],
  });
  const selectGameKinds = () => selectReadFacts(game, [], READ_PROFILE).highlights.map(({ kind }) => kind);
  expect(selectGameKinds()).toContain('spellWithoutSprint');
  game.stats.periods[0].durationSec -= 20 * 60;
  expect(selectGameKinds()).not.toContain('spellWithoutSprint');
});

test('a game without GPS is read from heart rate', () => {
  expect(selectKinds({ hasGps: false, periodMinutes: 90, bpm: 165 })).toEqual([
    'effortScore',
    'limitedData',
    'timeInTopHeartRateZones',
  ]);
});

test('a game without heart rate has no fact about it', () => {
  expect(selectKinds({ bpm: null }).join()).not.toMatch(/effort|HeartRate/);
});

test('a later game does not change the facts', () => {
  const laterGame = createWeeklyGame(101, { peakSpeedMps: 10, pacesM: [150, 150] });
  expect(selectFacts({ peakSpeedMps: 9 }, [...createSeason(5), laterGame])).toEqual(
    selectFacts({ peakSpeedMps: 9 }),
  );
});

test('a game that was recorded twice counts once toward the usual value', () => {
  const games = [...createSeason(2), { ...createWeeklyGame(1), id: 'second-recording' }];
  expect(selectFacts({ pacesM: [80, 80] }, games).highlights[0]).toMatchObject({ baseline: 'lastGame' });
});

test('an old second recording does not hold the previous best', () => {
  const games = [...createSeason(30), createSecondRecording(2, 1, { peakSpeedMps: 8.5 })];
  expect(selectFacts({ peakSpeedMps: 9 }, games).highlights[0]).toMatchObject({ previousBest: '27.0 km/h' });
});

test.each([-1, 1])('two recordings of a first game, %d minute apart, are not compared', (offsetMinutes) => {
  const games = [createWeeklyGame(0), createSecondRecording(0, offsetMinutes)];
  for (const game of games) {
    expect(selectReadFacts(game, games, READ_PROFILE).highlights[0].kind).toBe('firstGame');
  }
});

test('a second recording sets no best when the preferred one started later', () => {
  const game = createSecondRecording(4, -1, { peakSpeedMps: 9 });
  expect(JSON.stringify(selectReadFacts(game, createSeason(5), READ_PROFILE))).not.toContain('personalBest');
});

test('a regular shorter game is compared with the others of its length', () => {
  const fives = { pacesM: [70], periodMinutes: 50, sprintMinutes: [10, 30] };
  const games = [...[-3, -2, -1].map((weekIndex) => createWeeklyGame(weekIndex, fives)), ...createSeason(12)];
  const { highlights } = selectFacts({ ...fives, pacesM: [77] }, games);
  expect(highlights[0]).toMatchObject({ kind: 'distancePerMinute', baselineValue: '70 m', direction: 'up' });
  expect(highlights.map(({ kind }) => kind)).not.toContain('shortAppearance');
});

test('the suggestion does not address the usual fade', () => {
  const games = createSeason(5, { pacesM: [100, 90] });
  const { highlights, suggestionIndex } = selectFacts({ peakSpeedMps: 9, pacesM: [100, 89] }, games);
  expect(highlights[suggestionIndex].kind).toBe('personalBest');
});
