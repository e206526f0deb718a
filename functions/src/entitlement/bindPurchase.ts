import { createHash } from 'node:crypto';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { requireActiveProfile } from '../platform/activeAccount';
import { getUserReference } from '../platform/references';
import { runTransaction } from '../platform/runTransaction';
import type { VerifiedPurchase } from './purchaseVerifier';

/** Binds `purchase` to `uid`, and sets the account's plan from the latest expiry of all its purchases. */
export function bindPurchase(uid: string, { purchaseId, expiresAt }: VerifiedPurchase) {
  const purchases = getFirestore().collection('purchases');
  const reference = purchases.doc(createHash('sha256').update(purchaseId).digest('hex'));

  return runTransaction(async (transaction) => {
    await requireActiveProfile(uid, transaction);
    const binding = await transaction.get(reference);
    if (binding.exists && binding.get('uid') !== uid) {
      throw new HttpsError('already-exists', 'The purchase of proof is bound to another account.');
    }
    const { docs } = await transaction.get(purchases.where('uid', '==', uid));
    const otherExpiries: string[] = docs
      .filter((document) => document.id !== reference.id)
      .map((document) => document.get('expiresAt'));
    const latestExpiryMs = Math.max(...[expiresAt, ...otherExpiries].map(Date.parse));
    const plan = { isPro: latestExpiryMs > Date.now(), proExpiresAt: new Date(latestExpiryMs).toISOString() };
    transaction.set(reference, { uid, expiresAt });
    transaction.update(getUserReference(uid), plan);
    return plan;
  });
}
