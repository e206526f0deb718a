import fc from 'fast-check';
import { doc, setDoc, setLogLevel, updateDoc } from 'firebase/firestore';
import { getFirestore } from 'firebase-admin/firestore';
import { createFakeProof } from '@dev/fakes/fakePurchase';
import { createAccount } from '@test/support/accounts';
import { createPlayer } from '@test/support/players';

// The production entry point, run in this process against the Firestore emulator.
const productionFunctions = jest.requireActual('@functions/index');

const FUTURE = '2090-01-01T00:00:00.000Z';
const DEV_PROOF = createFakeProof({ purchaseId: 'purchase', expiresAt: FUTURE });

function callProductionFunction(name: string, uid: string, data: unknown) {
  const request = { auth: { uid, token: { isPro: true } }, data, rawRequest: { get: () => undefined } };
  return productionFunctions[name].run(request);
}

async function expectNoPro(uid: string) {
  const user = await getFirestore().doc(`users/${uid}`).get();
  expect([user.get('isPro'), user.get('proExpiresAt')]).toEqual([false, null]);
}

test('a proof that the dev functions accept is refused, with the reason', async () => {
  const uid = await createAccount();
  await expect(callProductionFunction('setEntitlement', uid, { proof: DEV_PROOF })).rejects.toMatchObject({
    code: 'permission-denied',
    message: expect.stringContaining('no app store is connected'),
  });
  await expectNoPro(uid);
});

test('setEntitlement refuses every input', async () => {
  const uid = await createAccount();
  const inputs = [
    true,
    { isPro: true },
    { proof: true },
    { proof: DEV_PROOF, isPro: true },
    { proof: { status: 'verified', purchase: { purchaseId: 'purchase', expiresAt: FUTURE } } },
    { proof: 'x'.repeat(200_000) },
    ...fc.sample(fc.oneof(fc.jsonValue(), fc.record({ proof: fc.oneof(fc.string(), fc.json()) })), {
      seed: 1,
      numRuns: 40,
    }),
  ];
  for (const input of inputs) {
    await expect(callProductionFunction('setEntitlement', uid, input)).rejects.toMatchObject({
      code: expect.stringMatching(/^(invalid-argument|permission-denied)$/),
    });
  }
  await expectNoPro(uid);
});

test('no other callable copies a plan from its input', async () => {
  const uid = await createAccount();
  const names = Object.keys(productionFunctions).filter(
    (name) => productionFunctions[name].__endpoint.callableTrigger && name !== 'deleteAccount',
  );
  expect(names).toContain('generateRead');
  const input = { isPro: true, proExpiresAt: FUTURE, proof: DEV_PROOF, sessionId: 'a', name: 'Squad A' };
  await Promise.allSettled(names.map((name) => callProductionFunction(name, uid, input)));
  await expectNoPro(uid);
});

test('the rules refuse a direct write of the plan or a purchase', async () => {
  const { uid, firestore } = await createPlayer();
  // The SDK logs a warning for each refused write.
  setLogLevel('silent');
  const denied = { code: 'permission-denied' };
  await expect(updateDoc(doc(firestore, 'users', uid), { isPro: true })).rejects.toMatchObject(denied);
  await expect(setDoc(doc(firestore, 'purchases', uid), { uid, expiresAt: FUTURE })).rejects.toMatchObject(
    denied,
  );
  await expectNoPro(uid);
});
