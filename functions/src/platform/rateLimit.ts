import { createHash } from 'node:crypto';
import { getFirestore, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { runTransaction } from './runTransaction';

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

/** At most `maxCount` events in any sliding window of `windowMs`. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** All limits of one subject (a uid, or the keyed hash of an address) share a `subjectHash`. */
function hashSubject(subject: string): string {
  return createHash('sha256').update(subject).digest('hex');
}

export function getRateLimitQuery(subject: string) {
  return getFirestore().collection('rateLimits').where('subjectHash', '==', hashSubject(subject));
}

/**
 * Throws `resource-exhausted` when `subject` has reached `limit`.
 * Otherwise returns a function that records one event in `transaction`.
 */
export async function checkRateLimit(transaction: Transaction, limit: RateLimit, subject: string) {
  const subjectHash = hashSubject(subject);
  const reference = getFirestore().collection('rateLimits').doc(`${limit.name}-${subjectHash}`);
  const nowMs = Date.now();
  const storedTimesMs: number[] = (await transaction.get(reference)).get('eventTimesMs') ?? [];
  const eventTimesMs = storedTimesMs.filter((timeMs) => timeMs > nowMs - limit.windowMs);
  if (eventTimesMs.length >= limit.maxCount) {
    throw new HttpsError(
      'resource-exhausted',
      `${limit.name} allows ${limit.maxCount} per ${limit.windowMs} ms.`,
    );
  }
  return function recordEvent() {
    transaction.set(reference, {
      subjectHash,
      eventTimesMs: [...eventTimesMs, nowMs],
      expiresAt: Timestamp.fromMillis(nowMs + limit.windowMs),
    });
  };
}

export function consumeRateLimit(limit: RateLimit, subject: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const recordEvent = await checkRateLimit(transaction, limit, subject);
    recordEvent();
  });
}
