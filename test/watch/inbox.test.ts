import { getFeatureStore } from '@/store/getFeatureStore';
import { connectWatch } from '@/store/watch/connectWatch';
import { createWatchInboxStore } from '@/store/watch/watchInboxStore';
import { FakeNotifications } from '@dev/fakes/FakeNotifications';
import { MemoryStorage } from '@dev/fakes/MemoryStorage';
import { SimulatedWatch } from '@dev/watch/SimulatedWatch';
import { createAccount } from '@test/support/accounts';
import { buildRecording } from '@test/support/recordings';
import { waitUntil } from '@test/support/waitUntil';
import { EmulatorPhone } from '@test/sync/support/EmulatorPhone';
import { buildGame } from '@test/sync/support/games';

let uid: string;
let phone: EmulatorPhone;
let watch: SimulatedWatch;
let notifications: FakeNotifications;

const getInbox = () => getFeatureStore(phone.account, createWatchInboxStore).getState();
const listSessionIds = () => phone.sessionState.sessions.map(({ id }) => id);
const listPendingReasons = () => getInbox().pendingFiles.map(({ reason }) => reason);

function connectPhone() {
  Object.assign(phone.account.services, { watch, notifications });
  connectWatch(phone.account);
}

async function switchAccount(nextUid: string) {
  await phone.auth.signOut();
  await phone.signIn(nextUid);
  connectPhone();
  await getInbox().scanFiles();
}

async function deliverRecording(recording) {
  await watch.sendRecording(recording);
  await getInbox().scanFiles();
}

async function deliverFile(text: string) {
  await watch.sendFile(text);
  await getInbox().scanFiles();
}

async function countCopies() {
  return { phone: (await watch.listFiles()).length, watch: watch.store.getState().queuedFileNames.length };
}

beforeEach(async () => {
  uid = await createAccount();
  phone = await EmulatorPhone.startPhone(uid);
  watch = new SimulatedWatch(new MemoryStorage());
  notifications = new FakeNotifications();
  connectPhone();
});

describe('a recording stamped with the signed-in account', () => {
  test('is stored on its transfer event, then deleted from the inbox and the watch', async () => {
    const game = buildGame();
    await watch.sendRecording(game);

    await waitUntil(async () => expect(await countCopies()).toEqual({ phone: 0, watch: 0 }));
    expect(listSessionIds()).toEqual([game.id]);
  });

  test('is announced by a notification that opens the game', async () => {
    const game = buildRecording({ durationSec: 600, speedMps: 3 });
    await deliverRecording(game);

    expect(notifications.notifications).toMatchObject([
      {
        title: 'Your game is ready',
        body: '1.8 km in 10 min, top speed 10.8 km/h.',
        path: `/game/${game.id}`,
      },
    ]);
  });

  test('is announced without a distance when it has no GPS', async () => {
    await deliverRecording(buildGame(0, { hasGps: false }));

    expect(notifications.notifications[0].body).toBe('You played for 10 min.');
  });

  test('is stored when the notification fails', async () => {
    jest.spyOn(notifications, 'scheduleNotification').mockRejectedValue(new Error('denied'));
    await deliverRecording(buildGame());

    expect(listSessionIds()).toHaveLength(1);
    expect(listPendingReasons()).toEqual([]);
  });

  test('is stored and announced once when its acknowledgement is lost', async () => {
    const scheduleNotification = jest.spyOn(notifications, 'scheduleNotification');
    jest.spyOn(watch, 'acknowledgeRecording').mockRejectedValueOnce(new Error('inactive session'));
    await deliverRecording(buildGame());
    expect(await countCopies()).toEqual({ phone: 0, watch: 1 });

    await watch.setReachable(true);
    await getInbox().scanFiles();

    expect(await countCopies()).toEqual({ phone: 0, watch: 0 });
    expect(listSessionIds()).toHaveLength(1);
    expect(scheduleNotification).toHaveBeenCalledTimes(1);
  });

  test('does not bring back a deleted game', async () => {
    const game = buildGame();
    await deliverRecording(game);
    await phone.sessionState.deleteSession(game.id);
    await deliverRecording(game);

    expect(listSessionIds()).toEqual([]);
    expect(await countCopies()).toEqual({ phone: 0, watch: 0 });
  });

  test('stays on both devices while the phone is full', async () => {
    phone.storage.freeWriteCount = 0;
    await deliverRecording(buildGame());
    expect(listPendingReasons()).toEqual(['storageError']);
    expect(await countCopies()).toEqual({ phone: 1, watch: 1 });

    phone.storage.freeWriteCount = Infinity;
    await getInbox().scanFiles();
    expect(listPendingReasons()).toEqual([]);
    expect(listSessionIds()).toHaveLength(1);
  });

  test('waits for the next sign-in when it arrives while signed out', async () => {
    const game = buildGame();
    await watch.setReachable(false);
    await watch.sendRecording(game);
    await phone.auth.signOut();
    await watch.setReachable(true);
    expect(await countCopies()).toEqual({ phone: 1, watch: 1 });

    await phone.signIn(uid);
    connectPhone();

    await waitUntil(() => expect(listSessionIds()).toEqual([game.id]));
  });

  test('is stored before the newer recordings that arrive with it', async () => {
    const games = [buildGame(2), buildGame(0), buildGame(1)];
    await watch.setReachable(false);
    for (const game of games) await watch.sendRecording(game);
    const removeFile = jest.spyOn(watch, 'removeFile');
    await watch.setReachable(true);
    await getInbox().scanFiles();

    expect(removeFile.mock.calls.flat()).toEqual([1, 2, 0].map((index) => `${games[index].id}.json`));
  });
});

describe('a recording stamped with another account', () => {
  test('waits for that account, even after it is claimed or dismissed', async () => {
    const otherUid = await createAccount();
    const game = buildGame();
    await deliverFile(JSON.stringify({ accountId: otherUid, ...game }));
    await getInbox().claimFile(`${game.id}.json`);
    expect(listPendingReasons()).toEqual(['otherAccount']);
    await getInbox().dismissFile(`${game.id}.json`);
    expect(listSessionIds()).toEqual([]);

    await switchAccount(otherUid);

    expect(listSessionIds()).toEqual([game.id]);
  });

  test('stays dismissed after the next sign-in', async () => {
    await deliverFile(JSON.stringify({ accountId: 'other-account', ...buildGame() }));
    await getInbox().dismissFile(getInbox().pendingFiles[0].fileName);
    await switchAccount(uid);

    expect(listPendingReasons()).toEqual([]);
    expect(await countCopies()).toEqual({ phone: 1, watch: 1 });
  });

  test('can be deleted from the phone and the watch', async () => {
    await deliverFile(JSON.stringify({ accountId: 'deleted-account', ...buildGame() }));
    await getInbox().discardFile(getInbox().pendingFiles[0].fileName);

    expect(await countCopies()).toEqual({ phone: 0, watch: 0 });
  });

  test('is not offered for export when it is damaged', async () => {
    await deliverFile(JSON.stringify({ accountId: 'other-account', ...buildGame() }).slice(0, 500));

    expect(listPendingReasons()).toEqual(['otherAccount']);
  });
});

test('an unstamped copy of a stored game is acknowledged without a question', async () => {
  const game = buildGame();
  await deliverRecording(game);
  await deliverFile(JSON.stringify(game));

  expect(await countCopies()).toEqual({ phone: 0, watch: 0 });
});

test.each(['', 'null', '{"version":1,', '{"version":2}'])(
  'the unreadable file %j is kept, and does not block the next one',
  async (text) => {
    await deliverFile(text);
    await deliverRecording(buildGame());

    expect(listPendingReasons()).toEqual(['unreadable']);
    expect(await countCopies()).toEqual({ phone: 1, watch: 1 });
    expect(listSessionIds()).toHaveLength(1);
  },
);

test('a failed scan is reported until a scan succeeds', async () => {
  await watch.setReachable(true);
  await getInbox().scanFiles();
  jest.spyOn(watch, 'listFiles').mockRejectedValueOnce(new Error('unreadable directory'));

  await getInbox().scanFiles();
  expect(getInbox().hasScanError).toBe(true);

  await getInbox().scanFiles();
  expect(getInbox().hasScanError).toBe(false);
});

describe('the watch context', () => {
  const expectContext = (context) => waitUntil(() => expect(watch.store.getState().context).toEqual(context));

  test('follows the units', async () => {
    await phone.profileState.updateSettings({ units: 'mi' });

    await expectContext({ accountId: uid, units: 'mi' });
  });

  test('loses its account on sign-out', async () => {
    await expectContext({ accountId: uid, units: 'km' });
    await phone.auth.signOut();

    await expectContext({ accountId: null, units: 'km' });
  });
});
