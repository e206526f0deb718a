import { logger } from 'firebase-functions';
import { openIsolatedProject } from '@test/support/isolatedProject';
import { buildRecording } from '@test/support/recordings';
import { SimulatedAccount } from './SimulatedAccount';

const firstGame = buildRecording({ startedAt: '2026-09-06T10:00:00.000Z' });
const secondGame = buildRecording({ startedAt: '2026-09-13T10:00:00.000Z' });
let account: SimulatedAccount;

openIsolatedProject();

beforeEach(async () => {
  account = await SimulatedAccount.createAccount();
});

async function readFreeSessionIds() {
  const sessions = await account.readCollection('sessions');
  return sessions.filter((session) => session.isFreeUnlocked).map(({ id }) => id);
}

describe('ranked values', () => {
  test('come from the points, not from the stats that the client wrote', async () => {
    await account.uploadGame(firstGame, { session: { stats: { distanceM: 99_000 } } });
    await account.deliverAllEvents();
    expect((await account.readSession(firstGame.id)).ranked).toMatchObject({
      distanceM: 1800,
      durationSec: 600,
    });
  });

  test('follow the trim', async () => {
    await account.uploadAndDeliverGames(firstGame);
    await account.editSession(firstGame.id, { trim: { startT: 200_000, endT: 500_000 } });
    await account.deliverAllEvents();
    expect((await account.readSession(firstGame.id)).ranked).toMatchObject({
      distanceM: 900,
      startMs: Date.parse('2026-09-06T10:03:20Z'),
      endMs: Date.parse('2026-09-06T10:08:20Z'),
    });
  });

  test('are null for points that cannot be decoded, and the other games still count', async () => {
    const warn = jest.spyOn(logger, 'warn').mockImplementation();
    await account.uploadGame(firstGame, { points: { track: 'not a track!' } });
    await account.uploadAndDeliverGames(secondGame);
    expect(await account.readSession(firstGame.id)).toMatchObject({
      ranked: null,
      gameKey: null,
      venueId: null,
    });
    expect(await account.readCollection('monthlyStats')).toMatchObject([{ sessions: 1 }]);
    expect(warn).toHaveBeenCalled();
  });
});

describe('the free session', () => {
  test('is the earliest upload, even when its event arrives last and its game is newer', async () => {
    await account.uploadGame(secondGame);
    await account.uploadGame(firstGame);
    account.pendingEvents.reverse();
    await account.deliverAllEvents();
    expect(await readFreeSessionIds()).toEqual([secondGame.id]);
  });

  test('is not assigned again after it is deleted', async () => {
    await account.uploadAndDeliverGames(firstGame);
    await account.deleteSession(firstGame.id);
    await account.uploadAndDeliverGames(secondGame);
    expect(await readFreeSessionIds()).toEqual([]);
  });
});

describe('monthly stats', () => {
  async function readSessionCounts() {
    const stats = await account.readCollection('monthlyStats');
    return Object.fromEntries(stats.map(({ month, sessions }) => [month, sessions]));
  }

  test.each([
    ['Europe/London', '2026-08-31T22:59:59.000Z', '2026-08'],
    ['Europe/London', '2026-08-31T23:00:00.000Z', '2026-09'],
    ['Pacific/Kiritimati', '2026-12-31T10:00:00.000Z', '2027-01'],
    ['Pacific/Pago_Pago', '2026-10-01T10:59:00.000Z', '2026-09'],
    ['Asia/Kathmandu', '2026-08-31T18:15:00.000Z', '2026-09'],
    ['Unknown/Zone', '2026-08-31T23:59:00.000Z', '2026-08'],
  ])('in %s a game at %s counts in %s', async (timeZone, startedAt, expectedMonth) => {
    await account.updateProfile({ timeZone });
    await account.uploadAndDeliverGames(buildRecording({ startedAt, timeZone: 'America/Lima' }));
    expect(await readSessionCounts()).toEqual({ [expectedMonth]: 1 });
  });

  test('a trim after a change of time zone keeps the month', async () => {
    const game = buildRecording({ startedAt: '2026-08-31T23:30:00.000Z' });
    await account.uploadAndDeliverGames(game);
    await account.updateProfile({ timeZone: 'Asia/Tokyo' });
    await account.editSession(game.id, { trim: { startT: 0, endT: 400_000 } });
    await account.deliverAllEvents();
    expect(await readSessionCounts()).toEqual({ '2026-08': 1 });
  });

  test("a game displaces an overlapping one across a month's edge until it is deleted", async () => {
    const longerGame = buildRecording({ startedAt: '2026-08-31T23:59:00.000Z', durationSec: 900 });
    await account.uploadAndDeliverGames(buildRecording({ startedAt: '2026-09-01T00:01:00.000Z' }));
    await account.uploadAndDeliverGames(longerGame);
    expect(await readSessionCounts()).toEqual({ '2026-08': 1 });

    await account.deleteSession(longerGame.id);
    await account.deliverAllEvents();
    expect(await readSessionCounts()).toEqual({ '2026-09': 1 });
  });
});

test('deleting a session removes its read', async () => {
  await account.uploadAndDeliverGames(firstGame);
  await account.getReference('gameReads', firstGame.id).set({ status: 'ready' });
  await account.deleteSession(firstGame.id);
  await account.deliverAllEvents();
  expect(await account.readCollection('gameReads')).toEqual([]);
});
