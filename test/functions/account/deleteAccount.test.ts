import { getAdminClients } from '@dev/backend/admin';
import { getUserReference } from '@functions/platform/references';
import { readAllDocuments } from '@test/support/isolatedProject';
import { createClient, createPlayer } from '@test/support/players';
import { buildRecording } from '@test/support/recordings';
import { uploadGame } from '@test/support/uploadGame';

async function createDeletedPlayer() {
  const player = await createPlayer();
  await uploadGame(player, buildRecording());
  await player.callFunction('deleteAccount');
  return player;
}

test('the callable removes the records and the Auth user', async () => {
  const { uid } = await createDeletedPlayer();

  expect((await getUserReference(uid).get()).exists).toBe(false);
  expect(await readAllDocuments(getUserReference(uid))).toEqual({});
  await expect(getAdminClients().auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test("a deleted account's token cannot upload", async () => {
  const player = await createDeletedPlayer();

  await expect(uploadGame(player, buildRecording())).rejects.toMatchObject({ code: 'permission-denied' });
});

test('a repeated call succeeds and recreates nothing', async () => {
  const player = await createDeletedPlayer();

  await expect(player.callFunction('deleteAccount')).resolves.toEqual({});
  expect((await getUserReference(player.uid).get()).exists).toBe(false);
});

test('a signed-out caller is refused', async () => {
  await expect(createClient().callFunction('deleteAccount')).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});
