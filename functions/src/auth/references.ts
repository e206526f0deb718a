import { getFirestore } from 'firebase-admin/firestore';

/** Each document has the keyed hash of an e-mail address as its id, and holds the account's `uid`. */
export function getAddressIndex() {
  return getFirestore().collection('accountAddresses');
}

export function getLoginCodeReference(addressHash: string) {
  return getFirestore().collection('loginCodes').doc(addressHash);
}
