import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { type Profile, profileSchema } from '@/logic/profile/profile';
import { readDocument } from './readDocument';
import { getUserReference } from './references';
import { runTransaction } from './runTransaction';

/** Returns null when the account is missing or its deletion has started. An ID token outlives both. */
function parseActiveProfile(userSnapshot: DocumentSnapshot): Profile | null {
  if (!userSnapshot.exists || userSnapshot.get('deletionStartedAt') !== undefined) return null;
  return profileSchema.parse(userSnapshot.data());
}

/** Pass `transaction` before a write, so that the write cannot commit after the account's deletion starts. */
export async function readActiveProfile(uid: string, transaction?: Transaction): Promise<Profile | null> {
  return parseActiveProfile(await readDocument(getUserReference(uid), transaction));
}

export async function requireActiveProfile(uid: string, transaction?: Transaction): Promise<Profile> {
  const profile = await readActiveProfile(uid, transaction);
  if (profile === null)
    throw new HttpsError('unauthenticated', 'The account of request.auth.uid is not active.');
  return profile;
}

/** Runs `update` in a transaction, unless the account is missing or its deletion has started. */
export function runAccountTransaction(
  uid: string,
  update: (transaction: Transaction, profile: Profile) => Promise<void>,
): Promise<void> {
  return runTransaction(async (transaction) => {
    const profile = await readActiveProfile(uid, transaction);
    if (profile !== null) await update(transaction, profile);
  });
}
