import { buildGame } from '@test/sync/support/games';
import { setUpMemoryAccount } from '@test/sync/support/setUpMemoryAccount';
import { advanceTime, finishBackgroundWork, runToCompletion } from '@test/sync/support/virtualTime';

const { startPhone, getRemoteAccount } = setUpMemoryAccount();
const games = [0, 1, 2].map((dayIndex) => buildGame(dayIndex));
const [game] = games;

test('syncState goes from local through uploading to synced', async () => {
  const phone = await startPhone();
  const states = new Set();
  phone.account.sessionStore.subscribe(({ sessions }) => states.add(sessions[0].syncState));

  await phone.sessionState.addRecording(game, 'watch');
  await finishBackgroundWork();

  expect([...states]).toEqual(['local', 'uploading', 'synced']);
});

test('games upload oldest first', async () => {
  const phone = await startPhone();
  await phone.setOnline(false);
  for (const index of [1, 2, 0]) await phone.sessionState.addRecording(games[index], 'watch');
  expect(phone.syncStatus).toMatchObject({ isOnline: false, pendingWriteCount: 3, failedWriteCount: 0 });

  await phone.setOnline(true);
  await finishBackgroundWork();

  expect(phone.monitor.writes.map(([, session]) => session.id)).toEqual(games.map(({ id }) => id));
});

test('a rename sends only the title', async () => {
  const phone = await startPhone();
  await phone.sessionState.addRecording(game, 'watch');
  await finishBackgroundWork();

  await phone.sessionState.editSession(game.id, { title: 'Sunday 5s' });
  await finishBackgroundWork();

  expect(phone.monitor.writes.slice(1)).toEqual([['updateSession', game.id, { title: 'Sunday 5s' }]]);
});

test('a failed upload is retried after 1, 2 and 4 seconds', async () => {
  const phone = await startPhone();
  phone.isServerReachable = false;
  await phone.sessionState.addRecording(game, 'watch');

  const attemptCounts = [];
  for (const durationMs of [900, 200, 1800, 200, 3800, 200]) {
    await advanceTime(durationMs);
    attemptCounts.push(phone.monitor.writes.length);
  }

  expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4]);
  expect(phone.findSession(game.id).syncState).toBe('failed');
});

test('an upload that is cut off by going offline is local, not failed', async () => {
  const phone = await startPhone();
  await phone.sessionState.addRecording(game, 'watch');
  await advanceTime(5);

  await phone.setOnline(false);
  await finishBackgroundWork();

  expect(phone.findSession(game.id).syncState).toBe('local');
});

describe('a permanently rejected upload', () => {
  async function startPhoneWithRejectedGame() {
    const phone = await startPhone();
    phone.monitor.shouldReject = (_methodName, session) => session.id === game.id;
    for (const each of games) await phone.sessionState.addRecording(each, 'watch');
    await finishBackgroundWork();
    return phone;
  }

  test('shows as failed, is not repeated and does not block the queue', async () => {
    const phone = await startPhoneWithRejectedGame();

    expect(phone.sessionState.sessions.map(({ syncState }) => syncState)).toEqual([
      'synced',
      'synced',
      'failed',
    ]);
    expect(phone.syncStatus).toMatchObject({ pendingWriteCount: 1, failedWriteCount: 1 });
    expect(phone.monitor.writes).toHaveLength(3);
  });

  test('is retried by syncNow', async () => {
    const phone = await startPhoneWithRejectedGame();
    phone.monitor.shouldReject = () => false;

    await runToCompletion(phone.syncStatus.syncNow());

    expect(phone.syncStatus).toMatchObject({ pendingWriteCount: 0, failedWriteCount: 0 });
    expect(getRemoteAccount().sessions.get(game.id)).not.toBeNull();
  });
});

test('syncNow resolves at once when offline', async () => {
  const phone = await startPhone();
  await phone.setOnline(false);

  await expect(phone.syncStatus.syncNow()).resolves.toBeUndefined();
});

test('the phone and the server agree when another edit overtakes the reply to a rename', async () => {
  const phone = await startPhone();
  phone.listenerDelayMs = 1;
  await phone.restartApp();
  await phone.sessionState.addRecording(game, 'watch');
  await finishBackgroundWork();

  await phone.sessionState.editSession(game.id, { title: 'First phone' });
  await advanceTime(12);
  getRemoteAccount().sessions.update(game.id, { title: 'Second phone' });
  await finishBackgroundWork();

  expect(phone.findSession(game.id).title).toBe(getRemoteAccount().sessions.get(game.id).title);
});

describe('the time zone', () => {
  test('follows the phone when it moves', async () => {
    const phone = await startPhone();

    phone.timeZone = 'Asia/Tokyo';
    await phone.restartApp();
    await finishBackgroundWork();

    expect(getRemoteAccount().profile.timeZone).toBe('Asia/Tokyo');
  });

  test('does not alternate between two phones in different zones', async () => {
    const phone = await startPhone({ timeZone: 'Europe/London' });
    await startPhone({ timeZone: 'Asia/Tokyo' });

    await phone.restartApp();
    await finishBackgroundWork();

    expect(getRemoteAccount().profile.timeZone).toBe('Asia/Tokyo');
  });
});
