import { openIsolatedProject } from '@test/support/isolatedProject';
import { buildRecording, offsetPosition } from '@test/support/recordings';
import { SimulatedAccount } from './SimulatedAccount';

const HACKNEY_MARSHES = { lat: 51.557, lon: -0.03 };
let account: SimulatedAccount;

openIsolatedProject();

beforeEach(async () => {
  account = await SimulatedAccount.createAccount();
});

const buildGameAt = (eastM: number, northM = 0) =>
  buildRecording({ center: offsetPosition(HACKNEY_MARSHES, eastM, northM), radiusM: 5, durationSec: 60 });

async function readSessionCounts() {
  return (await account.readCollection('venues')).map(({ sessionCount }) => sessionCount).sort();
}

test.each([
  [295, 0, [2]],
  [0, -295, [2]],
  [305, 0, [1, 1]],
  [0, 305, [1, 1]],
])('a second game %i m east and %i m north gives the session counts %j', async (eastM, northM, expected) => {
  await account.uploadAndDeliverGames(buildGameAt(0), buildGameAt(eastM, northM));
  expect(await readSessionCounts()).toEqual(expected);
});

test('sessionCount follows deletes, and the last one removes the venue', async () => {
  const games = [buildGameAt(0), buildGameAt(50)];
  await account.uploadAndDeliverGames(...games);
  for (const [index, expectedCounts] of [[1], []].entries()) {
    await account.deleteSession(games[index].id);
    await account.deliverAllEvents();
    expect(await readSessionCounts()).toEqual(expectedCounts);
  }
});

test("a later upload keeps the player's name for the venue", async () => {
  await account.uploadAndDeliverGames(buildGameAt(0));
  const [{ id }] = await account.readCollection('venues');
  await account.getReference('venues', id).update({ name: 'Pitch 12' });
  await account.uploadAndDeliverGames(buildGameAt(50));
  expect(await account.readCollection('venues')).toMatchObject([{ name: 'Pitch 12', sessionCount: 2 }]);
});

test('a trim that moves the centroid moves the game to another venue', async () => {
  const getPosition = (timeSec: number): [number, number] => [Math.max(0, timeSec - 400) * 5, 0];
  const game = buildRecording({ center: HACKNEY_MARSHES, getPosition });
  await account.uploadAndDeliverGames(game);
  await account.editSession(game.id, { trim: { startT: 550_000, endT: 600_000 } });
  await account.deliverAllEvents();
  const { venueId } = await account.readSession(game.id);
  expect(await account.readCollection('venues')).toMatchObject([
    { id: venueId, defaultName: expect.stringMatching(/^Pitch near /), sessionCount: 1 },
  ]);
});

test('a game without GPS has no venue', async () => {
  const game = buildRecording({ hasGps: false });
  await account.uploadAndDeliverGames(game);
  expect(await account.readSession(game.id)).toMatchObject({ venueId: null, placeName: 'Unnamed pitch' });
  expect(await readSessionCounts()).toEqual([]);
});
