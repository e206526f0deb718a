import { type DocumentSnapshot, getFirestore, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { readActiveProfile } from '../platform/activeAccount';
import { readDocument } from '../platform/readDocument';

/** `squads/{id}`. Functions read `memberIds`, which is in joining order; rules read the `members` documents. */
export interface StoredSquad {
  id: string;
  name: string;
  inviteCode: string;
  ownerId: string;
  memberIds: string[];
}

export function getSquadCollection() {
  return getFirestore().collection('squads');
}

export function getMemberReference(squadId: string, uid: string) {
  return getSquadCollection().doc(squadId).collection('members').doc(uid);
}

/** `inviteCodes/{code}` holds a `squadId`. */
export function getInviteCodeReference(code: string) {
  return getFirestore().collection('inviteCodes').doc(code);
}

/** `squadMemberships/{uid}` holds `squadIds`. Concurrent joins of one player conflict on it. */
export function getMembershipReference(uid: string) {
  return getFirestore().collection('squadMemberships').doc(uid);
}

function parseSquad(snapshot: DocumentSnapshot): StoredSquad | null {
  return snapshot.exists ? ({ ...snapshot.data(), id: snapshot.id } as StoredSquad) : null;
}

export async function readSquad(squadId: string, transaction?: Transaction): Promise<StoredSquad | null> {
  return parseSquad(await readDocument(getSquadCollection().doc(squadId), transaction));
}

export async function readSquadIds(uid: string, transaction?: Transaction): Promise<string[]> {
  return (await readDocument(getMembershipReference(uid), transaction)).get('squadIds') ?? [];
}

export async function readSquadsOfPlayer(uid: string): Promise<StoredSquad[]> {
  const squads = await Promise.all((await readSquadIds(uid)).map((squadId) => readSquad(squadId)));
  return squads.filter((squad): squad is StoredSquad => squad?.memberIds.includes(uid) === true);
}

/** A missing squad gives the same error as another player's squad. */
export async function requireMemberSquad(uid: string, squadId: string, transaction?: Transaction) {
  const squad = await readSquad(squadId, transaction);
  if (!squad?.memberIds.includes(uid)) {
    throw new HttpsError('permission-denied', 'The caller is not a member of squadId.');
  }
  return squad;
}

export async function requireOwnedSquad(uid: string, squadId: string, transaction: Transaction) {
  const squad = await requireMemberSquad(uid, squadId, transaction);
  if (squad.ownerId !== uid) throw new HttpsError('permission-denied', 'The caller does not own squadId.');
  return squad;
}

export async function requireInvitingSquad(code: string, transaction?: Transaction): Promise<StoredSquad> {
  const squadId: string | undefined = (await readDocument(getInviteCodeReference(code), transaction)).get(
    'squadId',
  );
  const squad = squadId === undefined ? null : await readSquad(squadId, transaction);
  if (squad === null) throw new HttpsError('not-found', 'code belongs to no squad.');
  return squad;
}

/** Returns null when the account of `uid` is not active. */
export async function readDisplayName(uid: string): Promise<string | null> {
  const profile = await readActiveProfile(uid);
  return profile && (profile.displayName ?? 'Player');
}
