import type { Profile } from '@/logic/profile/profile';
import { createSeedSquad } from '@dev/seed/createSeedSquad';
import { SimulatedAccount } from '../sessions/SimulatedAccount';

/** Creates a squad in the isolated project, with one account for each profile. The first is the owner. */
export async function createSquadAccounts(...profiles: Partial<Profile>[]) {
  const accounts = await Promise.all(profiles.map((profile) => SimulatedAccount.createAccount(profile)));
  const [ownerUid, ...memberUids] = accounts.map(({ uid }) => uid);
  return { squad: await createSeedSquad('Rovers', ownerUid, memberUids), accounts };
}
