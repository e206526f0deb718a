import { leaveSquad } from './membership';
import { getMembershipReference, readSquadIds } from './squadDocuments';

/** Removes every squad record of `uid`, whose deletion has started. It can be repeated. */
export async function removePlayerFromAllSquads(uid: string): Promise<void> {
  for (const squadId of await readSquadIds(uid)) await leaveSquad(uid, squadId);
  await getMembershipReference(uid).delete();
}
