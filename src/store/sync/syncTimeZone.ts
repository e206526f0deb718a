import { z } from 'zod';
import { type AccountDatabase, PROFILE_ID } from '@/storage/AccountDatabase';

const DEVICE_TIME_ZONE_PATH = 'deviceTimeZone';

/** A phone writes its time zone only when its own has changed, so two phones in different zones do not alternate. */
export async function syncTimeZone(database: AccountDatabase, timeZone: string): Promise<void> {
  const { storage, profile } = database;
  if ((await storage.readValue(DEVICE_TIME_ZONE_PATH, z.string())) === timeZone) return;
  await storage.runExclusive(async () => {
    if (database.getProfile()?.timeZone !== timeZone) await profile.queueEdit(PROFILE_ID, { timeZone });
  });
  await storage.writeValue(DEVICE_TIME_ZONE_PATH, z.string(), timeZone);
}
