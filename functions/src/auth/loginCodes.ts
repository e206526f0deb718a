import { randomInt, timingSafeEqual } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import {
  LOGIN_CODE_LENGTH,
  LOGIN_CODE_LIFETIME_MINUTES,
  MAX_LOGIN_CODE_ATTEMPT_COUNT,
} from '@/logic/auth/login';
import { checkRateLimit, DAY_MS, HOUR_MS, type RateLimit } from '../platform/rateLimit';
import { runTransaction } from '../platform/runTransaction';
import { getLoginCodeReference } from './references';

const ADDRESS_CODE_LIMIT: RateLimit = { name: 'addressCodes', maxCount: 5, windowMs: HOUR_MS };
const ADDRESS_FAILURE_LIMIT: RateLimit = { name: 'addressFailures', maxCount: 20, windowMs: DAY_MS };

interface LoginCodeDocument {
  codeHash: string;
  expiresAt: Timestamp;
  failedAttemptCount: number;
}

export function generateLoginCode(): string {
  return String(randomInt(10 ** LOGIN_CODE_LENGTH)).padStart(LOGIN_CODE_LENGTH, '0');
}

/** Replaces the address's code. Throws `resource-exhausted` when the address has reached a limit. */
export function storeLoginCode(addressHash: string, codeHash: string): Promise<void> {
  return runTransaction(async (transaction) => {
    // A code for an address that has no attempts left could not be used.
    await checkRateLimit(transaction, ADDRESS_FAILURE_LIMIT, addressHash);
    const recordCode = await checkRateLimit(transaction, ADDRESS_CODE_LIMIT, addressHash);
    recordCode();
    transaction.set(getLoginCodeReference(addressHash), {
      codeHash,
      expiresAt: Timestamp.fromMillis(Date.now() + LOGIN_CODE_LIFETIME_MINUTES * 60_000),
      failedAttemptCount: 0,
    } satisfies LoginCodeDocument);
  });
}

/** Returns whether `codeHash` matches the address's live code, which a match or the last attempt removes. */
export function redeemLoginCode(addressHash: string, codeHash: string): Promise<boolean> {
  const reference = getLoginCodeReference(addressHash);
  return runTransaction(async (transaction) => {
    const recordFailure = await checkRateLimit(transaction, ADDRESS_FAILURE_LIMIT, addressHash);
    const stored = (await transaction.get(reference)).data() as LoginCodeDocument | undefined;
    if (stored === undefined || stored.expiresAt.toMillis() <= Date.now()) return false;

    if (timingSafeEqual(Buffer.from(stored.codeHash), Buffer.from(codeHash))) {
      transaction.delete(reference);
      return true;
    }
    recordFailure();
    const failedAttemptCount = stored.failedAttemptCount + 1;
    if (failedAttemptCount < MAX_LOGIN_CODE_ATTEMPT_COUNT)
      transaction.update(reference, { failedAttemptCount });
    else transaction.delete(reference);
    return false;
  });
}
