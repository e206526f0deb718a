import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

export function readDocument(reference: DocumentReference, transaction?: Transaction) {
  return transaction ? transaction.get(reference) : reference.get();
}
