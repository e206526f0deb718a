import { disableNetwork } from 'firebase/firestore';
import { createAccount } from '@test/support/accounts';
import { waitUntil } from '@test/support/waitUntil';
import { EmulatorPhone } from './support/EmulatorPhone';
import { buildGame, buildPitch } from './support/games';
import { readCollection } from './support/readCollection';

const game = buildGame();
let uid: string;
let phone: EmulatorPhone;

beforeEach(async () => {
  uid = await createAccount();
  phone = await EmulatorPhone.startPhone(uid);
});

async function uploadGameAndStartSecondPhone() {
  await phone.sessionState.addRecording(game, 'watch');
  await phone.waitUntilSynced();
  const secondPhone = await EmulatorPhone.startPhone(uid);
  await secondPhone.waitUntilSynced();
  return secondPhone;
}

test('a game received offline is local, survives a restart and uploads on reconnection', async () => {
  await phone.setOnline(false);
  await phone.sessionState.addRecording(game, 'watch');
  await phone.restartApp();
  expect(phone.findSession(game.id).syncState).toBe('local');
  expect(await readCollection(uid, 'sessions')).toEqual({});

  await phone.setOnline(true);

  await waitUntil(() => expect(phone.findSession(game.id).syncState).toBe('synced'));
  expect(Object.keys(await readCollection(uid, 'points'))).toEqual([game.id]);
});

test('a second phone receives the game and its track', async () => {
  const secondPhone = await uploadGameAndStartSecondPhone();

  expect(secondPhone.findSession(game.id).stats).toEqual(phone.findSession(game.id).stats);
  expect(await secondPhone.sessionState.loadRecording(game.id)).toEqual(game);
});

test('offline edits of different fields on two phones are both kept', async () => {
  const secondPhone = await uploadGameAndStartSecondPhone();
  const trim = { startT: 0, endT: 400_000 };
  await phone.setOnline(false);
  await phone.sessionState.editSession(game.id, { title: 'Sunday 5s' });
  await secondPhone.sessionState.editSession(game.id, { trim });
  await secondPhone.waitUntilSynced();

  await phone.setOnline(true);

  for (const eachPhone of [phone, secondPhone]) {
    await waitUntil(() =>
      expect(eachPhone.findSession(game.id)).toMatchObject({
        title: 'Sunday 5s',
        trim,
        stats: { durationSec: 400 },
        syncState: 'synced',
      }),
    );
  }
});

test('periods without a rotation reach a second phone', async () => {
  const secondPhone = await uploadGameAndStartSecondPhone();
  const periods = [{ startT: 0, endT: 600_000, isRotated: null }];

  await phone.sessionState.editSession(game.id, { periods });

  await waitUntil(() => expect(secondPhone.findSession(game.id).periods).toEqual(periods));
});

test('an upload whose reply is lost is stored once, and a later edit follows it', async () => {
  await phone.waitUntilSynced();
  phone.monitor.lostReplyCount = 1;

  await phone.sessionState.addRecording(game, 'watch');
  await phone.sessionState.editSession(game.id, { title: 'Sunday 5s' });

  await phone.waitUntilSynced();
  expect(Object.values(await readCollection(uid, 'sessions'))).toMatchObject([{ title: 'Sunday 5s' }]);
});

test('two phones that receive the same recording upload one game', async () => {
  await phone.setOnline(false);
  await phone.sessionState.addRecording(game, 'watch');
  const secondPhone = await EmulatorPhone.startPhone(uid);
  await secondPhone.sessionState.addRecording(game, 'watch');
  await secondPhone.sessionState.editSession(game.id, { title: 'Sunday 5s' });
  await secondPhone.waitUntilSynced();

  await phone.setOnline(true);

  await waitUntil(() =>
    expect(phone.sessionState.sessions).toMatchObject([{ title: 'Sunday 5s', syncState: 'synced' }]),
  );
});

test('a delete removes the remote copy and reaches a second phone', async () => {
  const secondPhone = await uploadGameAndStartSecondPhone();

  await phone.sessionState.deleteSession(game.id);

  await waitUntil(() => expect(secondPhone.sessionState.sessions).toEqual([]));
  expect(await readCollection(uid, 'sessions')).toEqual({});
  expect(await readCollection(uid, 'points')).toEqual({});
  expect(await secondPhone.sessionState.addRecording(game, 'health')).toEqual({ status: 'deleted' });
});

test('a late edit does not bring a deleted game back', async () => {
  const secondPhone = await uploadGameAndStartSecondPhone();
  await secondPhone.setOnline(false);
  await secondPhone.sessionState.editSession(game.id, { title: 'Sunday 5s' });
  await phone.sessionState.deleteSession(game.id);
  await phone.waitUntilSynced();

  await secondPhone.setOnline(true);

  await secondPhone.waitUntilSynced();
  expect(secondPhone.sessionState.sessions).toEqual([]);
  expect(await readCollection(uid, 'sessions')).toEqual({});
});

test('a write that the rules refuse fails without holding back the next one', async () => {
  await phone.pitchState.savePitch({ ...buildPitch(), lengthM: 10 });
  await phone.sessionState.addRecording(game, 'watch');

  await waitUntil(() => expect(phone.findSession(game.id).syncState).toBe('synced'));
  expect(phone.syncStatus.failedWriteCount).toBe(1);
});

test('a saved pitch, then its removal, reach the stats on both phones and the server', async () => {
  const secondPhone = await uploadGameAndStartSecondPhone();
  const pitch = buildPitch();
  const waitForPitchId = (pitchId: string | null) =>
    waitUntil(async () => {
      const remoteSession = (await readCollection(uid, 'sessions'))[game.id];
      const sessions = [phone.findSession(game.id), secondPhone.findSession(game.id), remoteSession];
      expect(sessions.map(({ stats }) => stats.pitchId)).toEqual([pitchId, pitchId, pitchId]);
    });

  await phone.pitchState.savePitch(pitch);
  await waitForPitchId(pitch.id);
  await secondPhone.pitchState.removePitch(pitch.id);
  await waitForPitchId(null);

  expect(phone.pitchState.pitches).toEqual([]);
});

test('an upload that is in flight when the connection drops is stored once', async () => {
  await phone.waitUntilSynced();
  await disableNetwork(phone.client.firestore);
  await phone.sessionState.addRecording(game, 'watch');
  await waitUntil(() => expect(phone.findSession(game.id).syncState).toBe('uploading'));
  await phone.setOnline(false);
  expect(phone.findSession(game.id).syncState).toBe('local');

  await phone.setOnline(true);

  await waitUntil(() =>
    expect(phone.findSession(game.id)).toMatchObject({ syncState: 'synced', isFreeUnlocked: true }),
  );
  expect(Object.keys(await readCollection(uid, 'sessions'))).toEqual([game.id]);
});
