import { getAuth } from 'firebase-admin/auth';
import { Firestore, getFirestore } from 'firebase-admin/firestore';
import { authDependencies } from '@dev/functions/authDependencies';
import { createAccountForEmail } from '@dev/seed/createAccountForEmail';
import { createGameDocuments } from '@dev/seed/createGameDocuments';
import { createSeedSquad } from '@dev/seed/createSeedSquad';
import { deleteAccountRecords } from '@functions/account/deleteAccountRecords';
import { createKeyedHasher } from '@functions/auth/keyedHasher';
import { redeemLoginCode, storeLoginCode } from '@functions/auth/loginCodes';
import { consumeRateLimit, HOUR_MS } from '@functions/platform/rateLimit';
import { getUserCollection, getUserReference } from '@functions/platform/references';
import { openIsolatedProject, readAllDocuments } from '@test/support/isolatedProject';
import { createUniqueEmail } from '@test/support/loginCodes';
import { buildRecording } from '@test/support/recordings';
import { SimulatedAccount } from '../sessions/SimulatedAccount';

const { hashAddress, hashCode } = createKeyedHasher(authDependencies.getHashKey);

openIsolatedProject();
afterEach(() => jest.restoreAllMocks());

/** Creates an account with a record of every kind, and returns its uid. */
async function createFullAccount(gameCount: number): Promise<string> {
  const email = createUniqueEmail();
  const uid = await createAccountForEmail(email, 'UTC');
  await getAuth().createUser({ uid });
  await storeLoginCode(hashAddress(email), hashCode(email, '123456'));
  await redeemLoginCode(hashAddress(email), hashCode(email, '654321'));
  await consumeRateLimit({ name: 'example', maxCount: 1, windowMs: HOUR_MS }, uid);

  await createSeedSquad('Squad A', uid, []);

  const { session, points } = createGameDocuments(buildRecording());
  const batch = getFirestore().batch().set(getFirestore().collection('purchases').doc(), { uid });
  for (let index = 0; index < gameCount; index++) {
    batch.set(getUserCollection(uid, 'sessions').doc(`game-${index}`), session);
    batch.set(getUserCollection(uid, 'points').doc(`game-${index}`), points);
  }
  for (const name of ['sessionTombstones', 'pitches', 'venues', 'gameReads', 'monthlyStats'] as const) {
    batch.set(getUserCollection(uid, name).doc(), {});
  }
  await batch.commit();
  return uid;
}

async function expectNoAuthUser(uid: string) {
  await expect(getAuth().getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
}

test('deleting an account with 500 games leaves the whole database as it was before the account', async () => {
  const otherUid = await createFullAccount(2);
  const expectedDocuments = await readAllDocuments();
  const uid = await createFullAccount(500);

  await deleteAccountRecords(uid);

  expect(await readAllDocuments()).toEqual(expectedDocuments);
  await expectNoAuthUser(uid);
  await expect(getAuth().getUser(otherUid)).resolves.toMatchObject({ uid: otherUid });
});

test('a shared squad stays, with no trace of its deleted owner', async () => {
  const [uid, otherUid] = [await createFullAccount(0), await createFullAccount(0)];
  const squad = await createSeedSquad('Squad B', uid, [otherUid]);

  await deleteAccountRecords(uid);

  const documents = await readAllDocuments();
  expect(documents[`squads/${squad.id}`]).toMatchObject({ ownerId: otherUid });
  expect(JSON.stringify(documents)).not.toContain(uid);
});

test.each([
  ['the games', () => jest.spyOn(Firestore.prototype, 'recursiveDelete')],
  ['the Auth user', () => jest.spyOn(getAuth(), 'deleteUser')],
])('a deletion that failed to remove %s is completed by a repeat', async (_name, createSpy) => {
  const expectedDocuments = await readAllDocuments();
  const uid = await createFullAccount(2);
  createSpy().mockRejectedValueOnce(new Error('interrupted'));
  await expect(deleteAccountRecords(uid)).rejects.toThrow('interrupted');

  await deleteAccountRecords(uid);

  expect(await readAllDocuments()).toEqual(expectedDocuments);
  await expectNoAuthUser(uid);
});

describe('a trigger in flight', () => {
  /** Leaves one upload and one recount pending. */
  async function createAccountWithPendingEvents() {
    const account = await SimulatedAccount.createAccount();
    await account.uploadGame(buildRecording());
    await account.deliverEvent(account.pendingEvents.shift());
    await account.uploadGame(buildRecording({ startedAt: '2026-10-04T10:00:00.000Z' }));
    return account;
  }

  test('writes nothing once the deletion has started', async () => {
    const account = await createAccountWithPendingEvents();
    await account.updateProfile({ deletionStartedAt: new Date().toISOString() });
    const expectedDocuments = await readAllDocuments(getUserReference(account.uid));
    await account.deliverAllEvents();
    expect(await readAllDocuments(getUserReference(account.uid))).toEqual(expectedDocuments);
  });

  test('recreates nothing when the deletion completes just before its transaction', async () => {
    const expectedDocuments = await readAllDocuments();
    const account = await createAccountWithPendingEvents();
    jest.spyOn(Firestore.prototype, 'runTransaction').mockImplementationOnce(async (update, options) => {
      await deleteAccountRecords(account.uid);
      return getFirestore().runTransaction(update, options);
    });
    await account.deliverAllEvents();
    expect(await readAllDocuments()).toEqual(expectedDocuments);
  });
});
