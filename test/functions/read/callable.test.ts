import { doc, getDoc } from 'firebase/firestore';
import { createClient, createPlayer } from '@test/support/players';
import { buildRecording } from '@test/support/recordings';
import { deleteGame, uploadGame } from '@test/support/uploadGame';
import { waitUntil } from '@test/support/waitUntil';

test("another player cannot request the read of a player's game", async () => {
  const [owner, otherPlayer] = await Promise.all([createPlayer(), createPlayer({ isPro: true })]);
  const { id: sessionId } = await uploadGame(owner, buildRecording());
  await expect(otherPlayer.callFunction('generateRead', { sessionId, uid: owner.uid })).rejects.toMatchObject(
    { code: 'functions/not-found' },
  );
});

test('a signed-out call is refused', async () => {
  await expect(createClient().callFunction('generateRead', { sessionId: 'a' })).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test.each([{}, { sessionId: 'a/b/c' }])('the input %j is refused', async (input) => {
  const player = await createPlayer();
  await expect(player.callFunction('generateRead', input)).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});

test('deleting a game removes its read', async () => {
  const player = await createPlayer();
  const { id: sessionId } = await uploadGame(player, buildRecording());
  const readStatus = async () =>
    (await getDoc(doc(player.firestore, 'users', player.uid, 'gameReads', sessionId))).get('status');
  await player.callFunction('generateRead', { sessionId });
  expect(await readStatus()).toBe('ready');
  await deleteGame(player, sessionId);
  await waitUntil(async () => expect(await readStatus()).toBeUndefined());
});
