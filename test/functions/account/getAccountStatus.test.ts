import { getUserReference } from '@functions/platform/references';
import { createAccount } from '@test/support/accounts';
import { createClient } from '@test/support/players';

const getAccountStatus = (uid: string) => createClient().callFunction('getAccountStatus', { uid });

test('a signed-out caller learns only that an active account is not deleted', async () => {
  expect(await getAccountStatus(await createAccount())).toEqual({ isDeleted: false });
});

test.each([
  ['is missing', (user) => user.delete()],
  ['has deletionStartedAt', (user) => user.update({ deletionStartedAt: new Date().toISOString() })],
])('an account whose user document %s is deleted', async (_, changeUser) => {
  const uid = await createAccount();
  await changeUser(getUserReference(uid));

  expect(await getAccountStatus(uid)).toEqual({ isDeleted: true });
});

test('an invalid user document gives an error, not a deletion', async () => {
  const uid = await createAccount();
  await getUserReference(uid).update({ createdAt: 'invalid' });

  await expect(getAccountStatus(uid)).rejects.toMatchObject({ code: 'functions/internal' });
});

test('a uid that is a path is refused', async () => {
  await expect(getAccountStatus('player/sessions/game')).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});
