import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { MAX_MEMBER_COUNT, MAX_SQUAD_COUNT, type SquadLimit } from '@/logic/squad/squad';
import { requireActiveProfile } from '../platform/activeAccount';
import { runTransaction } from '../platform/runTransaction';
import { generateUnusedInviteCode, writeNewInviteCode } from './inviteCodes';
import {
  getInviteCodeReference,
  getMemberReference,
  getMembershipReference,
  getSquadCollection,
  readSquad,
  readSquadIds,
  requireInvitingSquad,
  requireOwnedSquad,
  type StoredSquad,
} from './squadDocuments';

function requireBelowLimit(limit: SquadLimit, count: number, maxCount: number): void {
  if (count >= maxCount) {
    throw new HttpsError('failed-precondition', `${limit} must be below ${maxCount}, is ${count}.`, limit);
  }
}

async function requireSquadCapacity(transaction: Transaction, uid: string): Promise<void> {
  await requireActiveProfile(uid, transaction);
  requireBelowLimit('squadCount', (await readSquadIds(uid, transaction)).length, MAX_SQUAD_COUNT);
}

function writeMembership(transaction: Transaction, squadId: string, uid: string): void {
  transaction.create(getMemberReference(squadId, uid), { joinedAt: FieldValue.serverTimestamp() });
  transaction.set(getMembershipReference(uid), { squadIds: FieldValue.arrayUnion(squadId) }, { merge: true });
}

/** Ownership passes to the earliest remaining member, and a squad without members is deleted. */
function deleteMembership(transaction: Transaction, squad: StoredSquad, uid: string): void {
  const squadReference = getSquadCollection().doc(squad.id);
  const memberIds = squad.memberIds.filter((memberId) => memberId !== uid);
  transaction.delete(getMemberReference(squad.id, uid));
  transaction.update(getMembershipReference(uid), { squadIds: FieldValue.arrayRemove(squad.id) });
  if (memberIds.length === 0) {
    transaction.delete(squadReference);
    transaction.delete(getInviteCodeReference(squad.inviteCode));
  } else {
    transaction.update(squadReference, {
      memberIds,
      ownerId: squad.ownerId === uid ? memberIds[0] : squad.ownerId,
    });
  }
}

export function createSquad(uid: string, name: string): Promise<StoredSquad> {
  const reference = getSquadCollection().doc();
  return runTransaction(async (transaction) => {
    await requireSquadCapacity(transaction, uid);
    const inviteCode = await generateUnusedInviteCode(transaction);
    const fields = { name, inviteCode, ownerId: uid, memberIds: [uid] };
    transaction.create(reference, fields);
    transaction.create(getInviteCodeReference(inviteCode), { squadId: reference.id });
    writeMembership(transaction, reference.id, uid);
    return { ...fields, id: reference.id };
  });
}

/** Resolves to the squad's id. A repeated call changes nothing. */
export function joinSquad(uid: string, code: string): Promise<string> {
  return runTransaction(async (transaction) => {
    const squad = await requireInvitingSquad(code, transaction);
    if (squad.memberIds.includes(uid)) return squad.id;
    requireBelowLimit('memberCount', squad.memberIds.length, MAX_MEMBER_COUNT);
    await requireSquadCapacity(transaction, uid);
    transaction.update(getSquadCollection().doc(squad.id), { memberIds: [...squad.memberIds, uid] });
    writeMembership(transaction, squad.id, uid);
    return squad.id;
  });
}

/** A repeated call changes nothing. */
export function leaveSquad(uid: string, squadId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const squad = await readSquad(squadId, transaction);
    if (squad?.memberIds.includes(uid)) deleteMembership(transaction, squad, uid);
  });
}

/** Also replaces the invite code, with which `memberUid` could otherwise join again. */
export function removeMember(uid: string, squadId: string, memberUid: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const squad = await requireOwnedSquad(uid, squadId, transaction);
    if (memberUid === uid) throw new HttpsError('invalid-argument', 'memberUid must not be the caller.');
    if (!squad.memberIds.includes(memberUid)) return;
    writeNewInviteCode(transaction, squad, await generateUnusedInviteCode(transaction));
    deleteMembership(transaction, squad, memberUid);
  });
}
