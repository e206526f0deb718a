import { createSquad, joinSquad } from '@functions/squad/membership';

/** The accounts must exist. Call `getAdminClients` first. */
export async function createSeedSquad(name: string, ownerUid: string, memberUids: readonly string[] = []) {
  const { id, inviteCode } = await createSquad(ownerUid, name);
  for (const uid of memberUids) await joinSquad(uid, inviteCode);
  return { id, inviteCode };
}
