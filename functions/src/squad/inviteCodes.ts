import { randomInt } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@/logic/squad/inviteCode';
import { getInviteCodeReference, getSquadCollection, type StoredSquad } from './squadDocuments';

export async function generateUnusedInviteCode(transaction: Transaction): Promise<string> {
  const getCharacter = () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)];
  const code = Array.from({ length: INVITE_CODE_LENGTH }, getCharacter).join('');
  const isUsed = (await transaction.get(getInviteCodeReference(code))).exists;
  return isUsed ? generateUnusedInviteCode(transaction) : code;
}

export function writeNewInviteCode(transaction: Transaction, squad: StoredSquad, inviteCode: string): void {
  transaction.delete(getInviteCodeReference(squad.inviteCode));
  transaction.create(getInviteCodeReference(inviteCode), { squadId: squad.id });
  transaction.update(getSquadCollection().doc(squad.id), { inviteCode });
}
