import { MemoryPhone } from '@test/sync/support/MemoryPhone';
import { setUpMemoryAccount, UID } from '@test/sync/support/setUpMemoryAccount';
import { advanceTime, finishBackgroundWork } from '@test/sync/support/virtualTime';

const { startPhone, getServer, getRemoteAccount, addRemoteGames } = setUpMemoryAccount();

test('a first pull of 500 games updates the store once per page', async () => {
  addRemoteGames(500);
  const phone = await MemoryPhone.startPhone(getServer(), UID);
  const sessionCounts = [];
  phone.account.sessionStore.subscribe(({ sessions }) => sessionCounts.push(sessions.length));
  expect(phone.syncStatus.hasCompletedFirstPull).toBe(false);

  await finishBackgroundWork();

  expect(sessionCounts).toEqual([100, 200, 300, 400, 500]);
  expect(phone.syncStatus.hasCompletedFirstPull).toBe(true);
});

test('a pull does not overwrite a queued edit, and still applies the other fields', async () => {
  addRemoteGames(1);
  const phone = await startPhone();
  phone.monitor.shouldReject = () => true;
  await phone.sessionState.editSession('game-0', { title: 'This phone' });

  getRemoteAccount().sessions.update('game-0', { title: 'Other phone', placeName: 'Venue B' });
  await finishBackgroundWork();

  expect(phone.findSession('game-0')).toMatchObject({ title: 'This phone', placeName: 'Venue B' });
});

test('changes that did not fit on the disk are pulled again', async () => {
  const phone = await startPhone();
  phone.storage.freeWriteCount = 1;
  addRemoteGames(3);
  await advanceTime(5000);
  expect(phone.sessionState.sessions).toHaveLength(1);

  phone.storage.freeWriteCount = Infinity;
  await finishBackgroundWork();

  expect(phone.sessionState.sessions).toHaveLength(3);
});

test('a write that commits just after a pull, with a timestamp inside that pull, is received', async () => {
  addRemoteGames(2);
  const { sessions } = getRemoteAccount();
  const phone = await MemoryPhone.startPhone(getServer(), UID);
  await advanceTime(500);

  sessions.set({ ...sessions.get('game-0'), placeName: 'Venue B' }, 1);
  await advanceTime(500);

  expect(phone.findSession('game-0').placeName).toBe('Venue B');
});

test('a failed pull keeps the games on the phone, and is retried', async () => {
  addRemoteGames(1);
  const phone = await startPhone();
  phone.isServerReachable = false;
  await phone.restartApp();
  await finishBackgroundWork();
  expect(phone.sessionState.sessions).toHaveLength(1);

  addRemoteGames(2);
  phone.isServerReachable = true;
  await finishBackgroundWork();

  expect(phone.sessionState.sessions).toHaveLength(2);
});

test('a first pull that cannot reach the server is reported until a retry succeeds', async () => {
  const phone = await MemoryPhone.startPhone(getServer(), UID);
  phone.isServerReachable = false;
  await finishBackgroundWork();
  expect(phone.syncStatus).toMatchObject({ hasCompletedFirstPull: false, hasFirstPullFailed: true });

  phone.isServerReachable = true;
  await finishBackgroundWork();

  expect(phone.syncStatus).toMatchObject({ hasCompletedFirstPull: true, hasFirstPullFailed: false });
});

describe('a game in a format that the app does not know', () => {
  async function startPhoneWithSkippedGame() {
    const phone = await startPhone();
    phone.unknownFormatIds = ['game-0'];
    addRemoteGames(2);
    await finishBackgroundWork();
    expect(phone.sessionState.sessions).toMatchObject([{ id: 'game-1' }]);
    return phone;
  }

  async function countRelaunchReads(phone: MemoryPhone) {
    phone.monitor.documentReadCount = 0;
    await phone.restartApp();
    await finishBackgroundWork();
    return phone.monitor.documentReadCount;
  }

  test('arrives after an update of the app, however many launches later', async () => {
    const phone = await startPhoneWithSkippedGame();
    await phone.restartApp();
    await finishBackgroundWork();

    phone.unknownFormatIds = [];
    await phone.restartApp();
    await finishBackgroundWork();

    expect(phone.sessionState.sessions).toMatchObject([{ id: 'game-1' }, { id: 'game-0' }]);
  });

  test('is no longer requested once it is deleted', async () => {
    const phone = await startPhoneWithSkippedGame();
    expect(await countRelaunchReads(phone)).toBe(11);
    getRemoteAccount().deleteSession('game-0');
    phone.unknownFormatIds = [];
    await countRelaunchReads(phone);

    expect(await countRelaunchReads(phone)).toBe(10);
  });
});

describe('a launch with 500 games', () => {
  async function relaunchWithGames() {
    addRemoteGames(500);
    const phone = await startPhone();
    phone.monitor.documentReadCount = 0;
    await phone.restartApp();
    return phone;
  }

  test('opens with the newest 20, and reads no other session until then', async () => {
    const phone = await relaunchWithGames();

    expect(phone.sessionState.loadStatus).toBe('partial');
    expect(phone.sessionState.sessions[0].id).toBe('game-499');
    expect(phone.storage.readKeys.filter((key) => key.includes('/sessions/'))).toHaveLength(20);
  });

  test('publishes the rest in one update', async () => {
    const phone = await relaunchWithGames();
    const listener = jest.fn();
    phone.account.sessionStore.subscribe(listener);

    await finishBackgroundWork();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('loads the rest without reading a track from storage or a session from the server', async () => {
    const phone = await relaunchWithGames();

    await finishBackgroundWork();

    expect(phone.sessionState.loadStatus).toBe('complete');
    expect(phone.sessionState.sessions).toHaveLength(500);
    expect(phone.storage.readKeys.filter((key) => key.includes('/tracks/'))).toEqual([]);
    expect(phone.monitor.documentReadCount).toBe(10);
  });
});

describe('the provisional free game, when freeSessionUsed arrives first', () => {
  async function startPhoneWithUsedFreeSession() {
    addRemoteGames(1);
    const phone = await startPhone();
    getRemoteAccount().setProfile({ ...getRemoteAccount().profile, freeSessionUsed: true });
    await finishBackgroundWork();
    return phone;
  }

  test('stays unlocked', async () => {
    const phone = await startPhoneWithUsedFreeSession();

    expect(phone.sessionState.provisionalFreeSessionId).toBe('game-0');
  });

  test('is locked once the trigger has handled it without unlocking it', async () => {
    const phone = await startPhoneWithUsedFreeSession();

    getRemoteAccount().sessions.update('game-0', { venueId: 'venue' });
    await finishBackgroundWork();

    expect(phone.sessionState.provisionalFreeSessionId).toBeNull();
  });
});
