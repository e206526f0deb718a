import { z } from 'zod';
import type { KeyValueStorage } from '@/services/keyValueStorage/keyValueStorage';
import { ACCOUNTS_KEY_PREFIX, type AccountStorage, parseStoredText } from './AccountStorage';

const PROJECT_ID_PATH = 'projectId';
const PROJECT_ID_KEY_PATTERN = new RegExp(`^${ACCOUNTS_KEY_PREFIX}([^/]+)/${PROJECT_ID_PATH}$`);

/** Records the Firebase project that has returned the account's profile. */
export function writeProjectId(storage: AccountStorage, projectId: string): Promise<void> {
  return storage.writeValue(PROJECT_ID_PATH, z.string(), projectId);
}

/** Returns the uid of each stored account whose recorded project is `projectId`. */
export async function listProjectUids(storage: KeyValueStorage, projectId: string): Promise<string[]> {
  const uids: string[] = [];
  for (const key of await storage.getAllKeys()) {
    const uid = PROJECT_ID_KEY_PATTERN.exec(key)?.[1];
    if (uid && parseStoredText((await storage.getItem(key)) ?? '', z.string()) === projectId) uids.push(uid);
  }
  return uids;
}
