import { getFirestore, type Transaction } from 'firebase-admin/firestore';

/** The SDK's default of 5 is too few when one account uploads many games at once. */
const MAX_ATTEMPT_COUNT = 12;

export function runTransaction<Result>(update: (transaction: Transaction) => Promise<Result>) {
  return getFirestore().runTransaction(update, { maxAttempts: MAX_ATTEMPT_COUNT });
}
