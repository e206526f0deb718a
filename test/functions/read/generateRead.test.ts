import { logger } from 'firebase-functions';
import { RECENT_GAME_COUNT } from '@/logic/history/gameHistory';
import { hashReadFacts } from '@/logic/read/readFacts';
import { selectReadFacts } from '@/logic/read/selectReadFacts';
import { consumeRateLimit } from '@functions/platform/rateLimit';
import { getUserReference } from '@functions/platform/references';
import { GENERATION_LIMIT, GENERATION_TIMEOUT_MS, READ_CALL_LIMIT } from '@functions/read/generateRead';
import { countDocumentReads } from '@test/support/countDocumentReads';
import { FakeTextGenerator, FIXED_READ_TEXT } from '@test/support/FakeTextGenerator';
import { openIsolatedProject } from '@test/support/isolatedProject';
import {
  createSeason,
  createSecondRecording,
  createWeeklyGame,
  READ_PROFILE,
} from '@test/support/readScenarios';
import { createReadAccount } from './readAccount';

beforeAll(() => {
  openIsolatedProject();
  jest.spyOn(logger, 'warn').mockImplementation();
});

/** Starts a request, and resolves once its generator is running. `finishGeneration` lets the request end. */
async function startHeldRequest(account) {
  let resolveText;
  let request;
  await new Promise<void>((resolveStart) => {
    request = account.requestRead({
      generateText: () =>
        new Promise((resolve) => {
          resolveText = resolve;
          resolveStart();
        }),
    });
  });
  return function finishGeneration(text = FIXED_READ_TEXT) {
    resolveText(text);
    return request;
  };
}

test('writes pending, then ready', async () => {
  const account = await createReadAccount(createSeason(1));
  const finishGeneration = await startHeldRequest(account);
  expect(await account.getStoredRead()).toMatchObject({ status: 'pending' });
  await finishGeneration();
  expect(await account.getStoredRead()).toMatchObject({ status: 'ready', text: FIXED_READ_TEXT });
});

test('a generator error gives failed, and a retry succeeds', async () => {
  const account = await createReadAccount(createSeason(1));
  expect(await account.requestRead(new FakeTextGenerator('error'))).toEqual({ status: 'failed' });
  expect(await account.getStoredRead()).toMatchObject({ status: 'failed' });
  expect(await account.requestRead(new FakeTextGenerator())).toMatchObject({ status: 'ready' });
});

test('concurrent calls generate once', async () => {
  const account = await createReadAccount(createSeason(1));
  const generator = new FakeTextGenerator();
  await Promise.all([1, 2, 3].map(() => account.requestRead(generator)));
  expect(generator.receivedFacts).toHaveLength(1);
});

test('a stuck pending read is generated again, and its late result is ignored', async () => {
  const account = await createReadAccount(createSeason(1));
  const finishGeneration = await startHeldRequest(account);
  expect(await account.requestRead(new FakeTextGenerator())).toEqual({ status: 'pending' });

  await account.readReference.update({
    createdAt: new Date(Date.now() - GENERATION_TIMEOUT_MS).toISOString(),
  });
  expect(await account.requestRead(new FakeTextGenerator())).toMatchObject({ status: 'ready' });
  await finishGeneration('invalid');
  expect(await account.getStoredRead()).toMatchObject({ status: 'ready', text: FIXED_READ_TEXT });
});

test('a read that is deleted during generation is not recreated', async () => {
  const account = await createReadAccount(createSeason(1));
  const finishGeneration = await startHeldRequest(account);
  await Promise.all([account.sessionReference.delete(), account.readReference.delete()]);
  await finishGeneration();
  expect(await account.getStoredRead()).toBeUndefined();
});

test.each([
  ['a rename', 1, (account) => account.sessionReference.update({ title: 'Cup final' })],
  ['a later game', 1, (account) => account.sessions.add(createWeeklyGame(9, { peakSpeedMps: 10 }))],
  ['a change of units', 2, (account) => getUserReference(account.uid).update({ units: 'mi' })],
  [
    'new stats',
    2,
    (account) => account.sessionReference.update({ stats: createWeeklyGame(4, { pacesM: [70] }).stats }),
  ],
])('after %s, the generation count is %d', async (_, expectedCount, applyChange) => {
  const account = await createReadAccount(createSeason(5));
  const generator = new FakeTextGenerator();
  await account.requestRead(generator);
  await applyChange(account);
  expect(await account.requestRead(generator)).toMatchObject({ status: 'ready', text: FIXED_READ_TEXT });
  expect(generator.receivedFacts).toHaveLength(expectedCount);
});

test.each([
  ['a free account', { isPro: false }],
  ['a lapsed account', { proExpiresAt: '2020-01-01T00:00:00.000Z' }],
])('%s reads only its free session', async (_, profile) => {
  const account = await createReadAccount(createSeason(1), profile);
  await expect(account.requestRead(new FakeTextGenerator())).rejects.toMatchObject({
    code: 'permission-denied',
  });
  await account.sessionReference.update({ isFreeUnlocked: true });
  expect(await account.requestRead(new FakeTextGenerator())).toMatchObject({ status: 'ready' });
});

test.each([READ_CALL_LIMIT, GENERATION_LIMIT])('refuses a call past $name', async (limit) => {
  const account = await createReadAccount(createSeason(1));
  for (let index = 0; index < limit.maxCount; index++) await consumeRateLimit(limit, account.uid);
  await expect(account.requestRead(new FakeTextGenerator())).rejects.toMatchObject({
    code: 'resource-exhausted',
  });
  expect(await account.getStoredRead()).toBeUndefined();
});

test('a long career gives the same facts as on the phone, from a bounded number of reads', async () => {
  const game = createWeeklyGame(200, {
    peakSpeedMps: 9,
    pacesM: [130, 130],
    sprintMinutes: [1, 9, 20, 30, 60, 70, 80],
  });
  const games = [
    createWeeklyGame(-6, { peakSpeedMps: 8.5 }),
    createWeeklyGame(-5, { pacesM: [120, 120] }),
    createWeeklyGame(-4, { sprintMinutes: [1, 2, 3, 4, 5, 6] }),
    createWeeklyGame(-3, { peakSpeedMps: 11, stats: { isPitchSized: false } }),
    createWeeklyGame(-2, { peakSpeedMps: 11, pacesM: [100], periodMinutes: 2 }),
    createWeeklyGame(-1, { stats: { sprintCount: 90, isSprintCountReliable: false } }),
    ...createSeason(150),
    createWeeklyGame(201, { peakSpeedMps: 11, pacesM: [150, 150] }),
    game,
  ];
  const account = await createReadAccount(games);
  const generator = new FakeTextGenerator();
  expect(await countDocumentReads(() => account.requestRead(generator))).toBeLessThan(RECENT_GAME_COUNT + 20);
  expect(generator.receivedFacts[0].highlights).toMatchObject([
    { previousBest: '30.6 km/h' },
    { previousBest: '10.8 km' },
    {},
  ]);
  expect((await account.getStoredRead()).factsHash).toBe(
    hashReadFacts(selectReadFacts(game, games, READ_PROFILE)),
  );
});

test('second recordings give the same facts as on the phone', async () => {
  const game = createWeeklyGame(30, { peakSpeedMps: 9, pacesM: [130, 130] });
  const games = [
    ...createSeason(30),
    createSecondRecording(1, -1, { peakSpeedMps: 9.5 }),
    createSecondRecording(2, 1, { peakSpeedMps: 8.5, pacesM: [140, 140] }),
    createSecondRecording(30, -1, { peakSpeedMps: 10 }),
    game,
  ];
  const generator = new FakeTextGenerator();
  await (await createReadAccount(games)).requestRead(generator);
  expect(generator.receivedFacts).toEqual([selectReadFacts(game, games, READ_PROFILE)]);
  expect(generator.receivedFacts[0].highlights).toMatchObject([
    { previousBest: '27.0 km/h' },
    { previousBest: '9.0 km' },
    {},
  ]);
});

describe('text in a part of stats that the rules cannot check', () => {
  const { stats } = createWeeklyGame(0);
  const malformedStatsCases = [
    { sprints: [{ ...stats.sprints[0], distanceM: 'free text' }] },
    { periods: ['free text'] },
    { heartRateHistogram: { minBpm: 100, seconds: ['free text'] } },
    { zoneDistanceM: { def: 'free text', mid: 1, att: 1 } },
  ] as any[];

  test.each(malformedStatsCases)('is refused before generation: %j', async (malformedStats) => {
    const account = await createReadAccount([createWeeklyGame(0, { stats: malformedStats })]);
    const generator = new FakeTextGenerator();
    await expect(account.requestRead(generator)).rejects.toMatchObject({ code: 'not-found' });
    expect(generator.receivedFacts).toEqual([]);
  });

  test('leaves an earlier game out of the facts', async () => {
    const malformedGames = malformedStatsCases.map((malformedStats, index) =>
      createWeeklyGame(-1 - index, { peakSpeedMps: 11, stats: malformedStats }),
    );
    const games = createSeason(5);
    const generator = new FakeTextGenerator();
    await (await createReadAccount([...malformedGames, ...games])).requestRead(generator);
    expect(generator.receivedFacts).toEqual([selectReadFacts(games[4], games, READ_PROFILE)]);
  });
});
