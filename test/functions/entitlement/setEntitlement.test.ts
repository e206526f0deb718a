import { randomUUID } from 'node:crypto';
import { createFakeProof } from '@dev/fakes/fakePurchase';
import { getUserReference } from '@test/support/accounts';
import { createPlayer, type Player } from '@test/support/players';

const PAST = '2020-01-01T00:00:00.000Z';
const FUTURE = '2090-01-01T00:00:00.000Z';
const LATER_FUTURE = '2090-02-01T00:00:00.000Z';

function submitPurchase(player: Player, purchaseId: string, expiresAt: string) {
  return player.callFunction('setEntitlement', { proof: createFakeProof({ purchaseId, expiresAt }) });
}

async function readPlan({ uid }: Player) {
  const user = await getUserReference(uid).get();
  return [user.get('isPro'), user.get('proExpiresAt')];
}

test('a purchase stores its expiry, a renewal extends it and a refund ends it', async () => {
  const player = await createPlayer();
  const purchaseId = randomUUID();
  for (const expectedPlan of [
    [true, FUTURE],
    [true, LATER_FUTURE],
    [false, PAST],
  ] as const) {
    await submitPurchase(player, purchaseId, expectedPlan[1]);
    expect(await readPlan(player)).toEqual(expectedPlan);
  }
});

test('an expired purchase does not end another one that is active', async () => {
  const player = await createPlayer();
  await submitPurchase(player, randomUUID(), FUTURE);
  await submitPurchase(player, randomUUID(), PAST);
  expect(await readPlan(player)).toEqual([true, FUTURE]);
});

test('a purchase that two accounts submit at once unlocks one of them', async () => {
  const players = await Promise.all([createPlayer(), createPlayer()]);
  const purchaseId = randomUUID();
  const results = await Promise.allSettled(
    players.map((player) => submitPurchase(player, purchaseId, FUTURE)),
  );
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'functions/already-exists' } },
  ]);
  expect((await Promise.all(players.map(readPlan))).filter(([isPro]) => isPro)).toHaveLength(1);
});

test('deleting the account lets a new account restore the purchase', async () => {
  const [oldPlayer, newPlayer] = await Promise.all([createPlayer(), createPlayer()]);
  const purchaseId = randomUUID();
  await submitPurchase(oldPlayer, purchaseId, FUTURE);
  await oldPlayer.callFunction('deleteAccount');
  await submitPurchase(newPlayer, purchaseId, FUTURE);
  expect(await readPlan(newPlayer)).toEqual([true, FUTURE]);
});

test('a proof that the verifier refuses changes nothing', async () => {
  const player = await createPlayer();
  await expect(player.callFunction('setEntitlement', { proof: 'forged' })).rejects.toMatchObject({
    code: 'functions/permission-denied',
  });
  expect(await readPlan(player)).toEqual([false, null]);
});
