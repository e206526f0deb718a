import { profileSchema } from '@/logic/profile/profile';
import type { KeyValueStorage } from '@/services/keyValueStorage/keyValueStorage';
import { PROFILE_DIRECTORY, PROFILE_ID } from './AccountDatabase';
import { ACCOUNTS_KEY_PREFIX, parseStoredText } from './AccountStorage';
import { createSyncedRecordSchema } from './syncedRecord';

const PROFILE_KEY_PATTERN = new RegExp(`^${ACCOUNTS_KEY_PREFIX}([^/]+)/${PROFILE_DIRECTORY}/${PROFILE_ID}$`);
const profileRecordSchema = createSyncedRecordSchema(profileSchema);

/** Returns the uid of each account that has a readable profile on this phone. */
export async function listStoredUids(storage: KeyValueStorage): Promise<string[]> {
  const uids: string[] = [];
  for (const key of await storage.getAllKeys()) {
    const uid = PROFILE_KEY_PATTERN.exec(key)?.[1];
    if (uid && parseStoredText((await storage.getItem(key)) ?? '', profileRecordSchema)) uids.push(uid);
  }
  return uids;
}
