import { runTransaction } from '../platform/runTransaction';
import { generateUnusedInviteCode, writeNewInviteCode } from './inviteCodes';
import { getSquadCollection, requireOwnedSquad } from './squadDocuments';

export function renameSquad(uid: string, squadId: string, name: string): Promise<void> {
  return runTransaction(async (transaction) => {
    await requireOwnedSquad(uid, squadId, transaction);
    transaction.update(getSquadCollection().doc(squadId), { name });
  });
}

export function replaceInviteCode(uid: string, squadId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const squad = await requireOwnedSquad(uid, squadId, transaction);
    writeNewInviteCode(transaction, squad, await generateUnusedInviteCode(transaction));
  });
}
