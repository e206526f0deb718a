import { profileSchema } from '@/logic/profile/profile';
import type { KeyValueStorage } from '@/services/keyValueStorage/keyValueStorage';
import { PROFILE_DIRECTORY, PROFILE_ID } from './AccountDatabase';
import { ACCOUNTS_KEY_PREFIX, parseStoredText } from './AccountStorage';
import { createSyncedRecordSchema } from './syncedRecord';

const PROFILE_KEY_PATTERN = new RegExp(`^${ACCOUNTS_KEY_PREFIX}([^/]+)/${PROFILE_DIRECTORY}/${PROFILE_ID}$`);
const profileRecordSchema = createSyncedRecordSchema(profileSchema.pick({ createdAt: true }));

export interface StoredAccount {
  uid: string;
  createdAt: string;
}

/** Returns the accounts that have a readable profile on this phone. */
export async function listStoredAccounts(storage: KeyValueStorage): Promise<StoredAccount[]> {
  const accounts: StoredAccount[] = [];
  for (const key of await storage.getAllKeys()) {
    const uid = PROFILE_KEY_PATTERN.exec(key)?.[1];
    if (uid === undefined) continue;
    const record = parseStoredText((await storage.getItem(key)) ?? '', profileRecordSchema);
    if (record) accounts.push({ uid, createdAt: record.value.createdAt });
  }
  return accounts;
}
