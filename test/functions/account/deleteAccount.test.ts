import { getAdminClients } from '@dev/backend/admin';
import { getUserReference } from '@functions/platform/references';
import { readAllDocuments } from '@test/support/isolatedProject';
import { createClient, createPlayer } from '@test/support/players';
import { buildRecording } from '@test/support/recordings';
import { uploadGame } from '@test/support/uploadGame';

test('the callable removes the records and the Auth user, and the old token recreates nothing', async () => {
  const player = await createPlayer();
  await uploadGame(player, buildRecording());

  await player.callFunction('deleteAccount');

  await expect(uploadGame(player, buildRecording())).rejects.toMatchObject({ code: 'permission-denied' });
  await expect(player.callFunction('deleteAccount')).resolves.toEqual({});
  expect((await getUserReference(player.uid).get()).exists).toBe(false);
  expect(await readAllDocuments(getUserReference(player.uid))).toEqual({});
  await expect(getAdminClients().auth.getUser(player.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('a signed-out caller is refused', async () => {
  await expect(createClient().callFunction('deleteAccount')).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});
