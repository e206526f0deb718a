import type { AccountStorage } from '@/storage/AccountStorage';
import type { Account, AccountRecords } from './accountState';
import { createPitchStore } from './createPitchStore';
import { createProfileStore } from './createProfileStore';
import { createSessionStore } from './createSessionStore';
import { createVenueStore } from './createVenueStore';
import { SyncEngine, type SyncEngineOptions } from './sync/SyncEngine';

function createAccountRecords(storage: AccountStorage): AccountRecords {
  const getPath = (name: string) => `records/${name}`;
  return {
    readRecord: (name, schema) => storage.readValue(getPath(name), schema),
    writeRecord: (name, schema, value) => storage.writeValue(getPath(name), schema, value),
    removeRecord: (name) => storage.runExclusive(() => storage.removePaths([getPath(name)])),
  };
}

async function downloadProfile({
  database,
  remote,
  services,
  authenticated,
  onAccountStatus,
}: SyncEngineOptions) {
  if (!services.connectivity.isOnline()) throw new Error('The profile is not stored and isOnline is false.');
  await authenticated;
  const profile = await remote.profile.fetchProfile();
  onAccountStatus(profile !== null);
  if (profile === null) throw new Error('The account is not active: profile is null.');
  await database.storage.runExclusive(() => database.profile.applyPulledValues([profile]));
}

/** Loads the newest sessions and starts the background work. It uses the network only when no profile is stored. */
export async function openAccount(uid: string, options: SyncEngineOptions): Promise<Account> {
  const { database, services, closeSignal } = options;
  const syncEngine = new SyncEngine(options);
  await Promise.all([database.loadFirstPage(), syncEngine.loadStatus()]);
  if (!database.getProfile()) await downloadProfile(options);
  if (closeSignal.aborted) throw new Error('closeSignal aborted before openAccount completed.');

  const account: Account = {
    uid,
    services,
    closeSignal,
    records: createAccountRecords(database.storage),
    profileStore: createProfileStore(database),
    sessionStore: createSessionStore(database, syncEngine),
    pitchStore: createPitchStore(database),
    venueStore: createVenueStore(database),
    syncStatusStore: syncEngine.statusStore,
  };
  syncEngine.startSync();
  return account;
}
