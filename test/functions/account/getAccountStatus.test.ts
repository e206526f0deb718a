import { randomUUID } from 'node:crypto';
import { getUserReference } from '@functions/platform/references';
import { createAccount } from '@test/support/accounts';
import { createClient } from '@test/support/players';

const getAccountStatus = (input: object) => createClient().callFunction('getAccountStatus', input);

async function createStatusInput() {
  const uid = await createAccount();
  return { uid, createdAt: (await getUserReference(uid).get()).get('createdAt') };
}

test("a signed-out caller who knows the account's createdAt learns that it is active", async () => {
  expect(await getAccountStatus(await createStatusInput())).toEqual({ isActive: true });
});

test('an account whose deletion has started is not active', async () => {
  const input = await createStatusInput();
  await getUserReference(input.uid).update({ deletionStartedAt: new Date().toISOString() });

  expect(await getAccountStatus(input)).toEqual({ isActive: false });
});

test('with another createdAt, an active account and a missing one give the same reply', async () => {
  const createdAt = '2001-01-01T00:00:00.000Z';

  for (const uid of [await createAccount(), randomUUID()]) {
    expect(await getAccountStatus({ uid, createdAt })).toEqual({ isActive: false });
  }
});

test('a uid that is a path is refused', async () => {
  const input = { ...(await createStatusInput()), uid: 'player/sessions/game' };

  await expect(getAccountStatus(input)).rejects.toMatchObject({ code: 'functions/invalid-argument' });
});
