import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore, type Query } from 'firebase-admin/firestore';
import { getAddressIndex, getLoginCodeReference } from '../auth/references';
import { getRateLimitQuery } from '../platform/rateLimit';
import { getUserReference } from '../platform/references';
import { runTransaction } from '../platform/runTransaction';
import { removePlayerFromAllSquads } from '../squad/removePlayerFromAllSquads';

/** From this write on, rules, callables and triggers refuse to write for the account. */
function markDeletionStarted(uid: string): Promise<void> {
  const reference = getUserReference(uid);
  return runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) {
      transaction.update(reference, { deletionStartedAt: new Date().toISOString() });
    }
  });
}

async function deleteQueryResults(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  await Promise.all(docs.map((document) => document.ref.delete()));
}

async function deleteUserCollections(uid: string): Promise<void> {
  const collections = await getUserReference(uid).listCollections();
  await Promise.all(collections.map((collection) => getFirestore().recursiveDelete(collection)));
}

async function deleteAuthUser(uid: string): Promise<void> {
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}

/**
 * Removes every record of `uid`. Each step can be repeated. The address index goes with the user document
 * and the Auth user goes last, so that a repeated call or the next sign-in completes an interrupted deletion.
 */
export async function deleteAccountRecords(uid: string): Promise<void> {
  await markDeletionStarted(uid);
  await removePlayerFromAllSquads(uid);
  const addressEntries = (await getAddressIndex().where('uid', '==', uid).get()).docs;
  const addressHashes = addressEntries.map((entry) => entry.id);
  await Promise.all([
    deleteUserCollections(uid),
    deleteQueryResults(getFirestore().collection('purchases').where('uid', '==', uid)),
    ...[uid, ...addressHashes].map((subject) => deleteQueryResults(getRateLimitQuery(subject))),
    ...addressHashes.map((addressHash) => getLoginCodeReference(addressHash).delete()),
  ]);

  await runTransaction(async (transaction) => {
    // A concurrent sign-in may have given the address to a new account, so the entries are read again.
    const { docs } = await transaction.get(getAddressIndex().where('uid', '==', uid));
    for (const entry of docs) transaction.delete(entry.ref);
    transaction.delete(getUserReference(uid));
  });
  await deleteAuthUser(uid);
}
