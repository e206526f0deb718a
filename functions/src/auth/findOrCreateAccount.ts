import { randomUUID } from 'node:crypto';
import { createDefaultProfile } from '@/logic/profile/profile';
import { deleteAccountRecords } from '../account/deleteAccountRecords';
import { readActiveProfile } from '../platform/activeAccount';
import { getUserReference } from '../platform/references';
import { runTransaction } from '../platform/runTransaction';
import { getAddressIndex } from './references';

/** Returns the uid of a verified address. An interrupted deletion is completed, and a new account replaces it. */
export async function findOrCreateAccount(addressHash: string, timeZone: string): Promise<string> {
  const indexReference = getAddressIndex().doc(addressHash);
  const indexedUid: string | undefined = (await indexReference.get()).get('uid');
  if (indexedUid !== undefined) {
    if ((await readActiveProfile(indexedUid)) !== null) return indexedUid;
    await deleteAccountRecords(indexedUid);
  }

  return runTransaction(async (transaction) => {
    const concurrentUid: string | undefined = (await transaction.get(indexReference)).get('uid');
    if (concurrentUid !== undefined) return concurrentUid;
    const uid = randomUUID();
    transaction.create(indexReference, { uid });
    transaction.create(getUserReference(uid), createDefaultProfile(timeZone, new Date().toISOString()));
    return uid;
  });
}
