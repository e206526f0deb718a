import { z } from 'zod';
import { buildGame } from '@test/sync/support/games';
import type { MemoryPhone } from '@test/sync/support/MemoryPhone';
import { setUpMemoryAccount } from '@test/sync/support/setUpMemoryAccount';
import { finishBackgroundWork, runToCompletion } from '@test/sync/support/virtualTime';

const CORRUPT_TEXT = '{"value":{"id":';

const { startPhone, getRemoteAccount } = setUpMemoryAccount();
const [game, otherGame] = [buildGame(0), buildGame(1)];
let phone: MemoryPhone;

beforeEach(async () => {
  phone = await startPhone();
});

async function addGames() {
  for (const each of [game, otherGame]) await phone.sessionState.addRecording(each, 'watch');
  await phone.sessionState.editSession(game.id, { title: 'Sunday 5s' });
  await finishBackgroundWork();
}

async function corruptAndRestart(keyPart: string, text = CORRUPT_TEXT) {
  const [key] = phone.storage.findKeys(keyPart);
  phone.storage.items.set(key, text);
  await phone.restartApp();
  await finishBackgroundWork();
  return key;
}

const getKeptTexts = () => phone.storage.findKeys('/unreadable/').map((key) => phone.storage.items.get(key));

test.each([CORRUPT_TEXT, '', 'null', '{"value":{}}'])(
  'a session stored as %j is kept and reported, and the others open',
  async (text) => {
    await addGames();
    await phone.setOnline(false);

    const key = await corruptAndRestart(`Z/${game.id}`, text);

    expect(phone.sessionState).toMatchObject({ sessions: [{ id: otherGame.id }], unreadableRecordCount: 1 });
    expect(phone.storage.items.get(key)).toBe(text);
  },
);

test('a corrupt session is restored from the server', async () => {
  await addGames();

  await corruptAndRestart(`Z/${game.id}`);

  expect(phone.findSession(game.id).title).toBe('Sunday 5s');
  expect(phone.sessionState.unreadableRecordCount).toBe(0);
  expect(getKeptTexts()).toEqual([CORRUPT_TEXT]);
});

test('a corrupt session that was never uploaded is rebuilt from its track', async () => {
  await phone.setOnline(false);
  await addGames();
  await corruptAndRestart(`Z/${game.id}`);

  await phone.setOnline(true);
  await finishBackgroundWork();

  expect(getRemoteAccount().sessions.get(game.id).startedAt).toBe(game.startedAt);
  expect(getKeptTexts()).toEqual([CORRUPT_TEXT]);
});

test('a corrupt track is downloaded again', async () => {
  await addGames();

  await corruptAndRestart(`/tracks/${game.id}`);

  expect(await runToCompletion(phone.sessionState.loadRecording(game.id))).toEqual(game);
  expect(getKeptTexts()).toEqual([CORRUPT_TEXT]);
});

test('deleting a game also removes the copies of its unreadable records', async () => {
  await addGames();
  await corruptAndRestart(`Z/${game.id}`);

  await phone.sessionState.deleteSession(game.id);

  expect(getKeptTexts()).toEqual([]);
});

test('a corrupt tombstone still hides its game, and the deletion reaches the server', async () => {
  await addGames();
  await phone.setOnline(false);
  await phone.sessionState.deleteSession(game.id);
  await corruptAndRestart('/tombstones/');

  await phone.setOnline(true);
  await finishBackgroundWork();

  expect(getRemoteAccount().sessions.get(game.id)).toBeNull();
  expect(phone.sessionState).toMatchObject({ sessions: [{ id: otherGame.id }], unreadableRecordCount: 0 });
});

test('a corrupt profile is downloaded again', async () => {
  await phone.profileState.updateSettings({ units: 'mi' });
  await finishBackgroundWork();

  await corruptAndRestart('/profile/');

  expect(phone.profileState.profile.units).toBe('mi');
});

test('a corrupt feature record reads as null, and is kept when it is replaced', async () => {
  await phone.account.records.writeRecord('count', z.number(), 1);
  await corruptAndRestart('/records/count');
  const { records } = phone.account;
  expect(await records.readRecord('count', z.number())).toBeNull();

  await records.writeRecord('count', z.number(), 2);

  expect(await records.readRecord('count', z.number())).toBe(2);
  expect(getKeptTexts()).toEqual([CORRUPT_TEXT]);
});
