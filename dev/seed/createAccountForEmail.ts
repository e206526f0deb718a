import { normalizeEmail } from '@/logic/auth/login';
import { authDependencies } from '@dev/functions/authDependencies';
import { findOrCreateAccount } from '@functions/auth/findOrCreateAccount';
import { createKeyedHasher } from '@functions/auth/keyedHasher';

/** Returns the uid that `email` signs in to on the emulators. Call `getAdminClients` first. */
export function createAccountForEmail(email: string, timeZone: string): Promise<string> {
  const { hashAddress } = createKeyedHasher(authDependencies.getHashKey);
  return findOrCreateAccount(hashAddress(normalizeEmail(email)), timeZone);
}
