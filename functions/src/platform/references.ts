import { getFirestore } from 'firebase-admin/firestore';

export type UserCollectionName =
  'sessions' | 'points' | 'sessionTombstones' | 'pitches' | 'venues' | 'gameReads' | 'monthlyStats';

export function getUserReference(uid: string) {
  return getFirestore().collection('users').doc(uid);
}

export function getUserCollection(uid: string, collectionName: UserCollectionName) {
  return getUserReference(uid).collection(collectionName);
}
