import { randomUUID } from 'node:crypto';
import { fetchInbox, findLoginCode } from '@dev/backend/inbox';
import { backendAddress } from './backendAddress';

export function createUniqueEmail(): string {
  return `${randomUUID()}@turfprint.test`;
}

/** Returns the newest mail to `email`. `requestCode` resolves only after the catcher has accepted it. */
export async function readLatestMail(email: string) {
  return (await fetchInbox(backendAddress)).find((mail) => mail.to === email);
}

export async function requestLoginCode(client, email: string): Promise<string> {
  await client.callFunction('requestCode', { email });
  return findLoginCode(await readLatestMail(email));
}
