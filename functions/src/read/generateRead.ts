import { randomUUID } from 'node:crypto';
import { logger } from 'firebase-functions';
import { HttpsError } from 'firebase-functions/v2/https';
import { hasSessionAccess } from '@/logic/access/access';
import type { ReadResult } from '@/logic/read/gameRead';
import { hashReadFacts, type ReadFacts } from '@/logic/read/readFacts';
import { selectReadFacts } from '@/logic/read/selectReadFacts';
import { requireActiveProfile, runAccountTransaction } from '../platform/activeAccount';
import type { Caller } from '../platform/callable';
import { checkRateLimit, consumeRateLimit, DAY_MS, HOUR_MS, type RateLimit } from '../platform/rateLimit';
import { redactError } from '../platform/redactError';
import { getUserCollection } from '../platform/references';
import { runTransaction } from '../platform/runTransaction';
import { parseHistoryGame, readGameHistory } from './readGameHistory';
import type { TextGenerator } from './textGenerator';
import { validateReadText } from './validateReadText';

/** The function's timeout. A read that has been pending for longer was abandoned, and is generated again. */
export const GENERATION_TIMEOUT_MS = 60_000;
export const READ_CALL_LIMIT: RateLimit = { name: 'readCalls', maxCount: 120, windowMs: HOUR_MS };
export const GENERATION_LIMIT: RateLimit = { name: 'readGenerations', maxCount: 100, windowMs: DAY_MS };

/** `users/{uid}/gameReads/{sessionId}`. */
interface GameReadDocument {
  formatVersion: 1;
  sessionId: string;
  status: 'pending' | 'ready' | 'failed';
  /** Empty unless `status` is 'ready'. */
  text: string;
  createdAt: string;
  factsHash: string;
  /** Identifies the call that may write the result. */
  attemptId: string;
}

interface Attempt extends Pick<GameReadDocument, 'sessionId' | 'factsHash' | 'attemptId'> {
  uid: string;
}

function createNotFoundError(): HttpsError {
  return new HttpsError('not-found', 'The caller has no readable session with this sessionId.');
}

async function readFacts(sessionId: string, { uid, profile }: Caller): Promise<ReadFacts> {
  const snapshot = await getUserCollection(uid, 'sessions').doc(sessionId).get();
  const game = parseHistoryGame(snapshot);
  if (game === null) throw createNotFoundError();
  if (!hasSessionAccess(profile, { isFreeUnlocked: snapshot.get('isFreeUnlocked') === true }, Date.now())) {
    throw new HttpsError('permission-denied', 'The read of sessionId requires Pro or the free session.');
  }
  return selectReadFacts(game, await readGameHistory(uid, game), profile);
}

/** Resolves to the result that another call has or will have, or to null after it has written 'pending'. */
function startAttempt({ uid, ...attempt }: Attempt): Promise<ReadResult | null> {
  const { sessionId, factsHash } = attempt;
  const reference = getUserCollection(uid, 'gameReads').doc(sessionId);
  return runTransaction(async (transaction) => {
    await requireActiveProfile(uid, transaction);
    // The session trigger removes the read of a deleted session once, so none may be written after it.
    const [session, snapshot] = await transaction.getAll(
      getUserCollection(uid, 'sessions').doc(sessionId),
      reference,
    );
    if (!session.exists) throw createNotFoundError();

    const stored = snapshot.data() as GameReadDocument | undefined;
    if (stored?.factsHash === factsHash) {
      if (stored.status === 'ready') return { status: 'ready', text: stored.text, factsHash };
      const isRunning =
        stored.status === 'pending' && Date.now() - Date.parse(stored.createdAt) < GENERATION_TIMEOUT_MS;
      if (isRunning) return { status: 'pending' };
    }
    const recordGeneration = await checkRateLimit(transaction, GENERATION_LIMIT, uid);
    recordGeneration();
    const createdAt = new Date().toISOString();
    transaction.set(reference, {
      formatVersion: 1,
      ...attempt,
      status: 'pending',
      text: '',
      createdAt,
    } satisfies GameReadDocument);
    return null;
  });
}

/** Writes nothing when the read was deleted or a later attempt has replaced this one. */
function finishAttempt({ uid, sessionId, attemptId }: Attempt, text: string | null): Promise<void> {
  const reference = getUserCollection(uid, 'gameReads').doc(sessionId);
  return runAccountTransaction(uid, async (transaction) => {
    if ((await transaction.get(reference)).get('attemptId') !== attemptId) return;
    transaction.update(reference, text === null ? { status: 'failed' } : { status: 'ready', text });
  });
}

async function generateValidText(generator: TextGenerator, facts: ReadFacts): Promise<string | null> {
  try {
    return validateReadText(await generator.generateText(facts), facts);
  } catch (error) {
    logger.warn('generateText failed.', redactError(error));
    return null;
  }
}

export async function generateRead(
  sessionId: string,
  caller: Caller,
  generator: TextGenerator,
): Promise<ReadResult> {
  await consumeRateLimit(READ_CALL_LIMIT, caller.uid);
  const facts = await readFacts(sessionId, caller);
  const attempt = { uid: caller.uid, sessionId, factsHash: hashReadFacts(facts), attemptId: randomUUID() };
  const existingResult = await startAttempt(attempt);
  if (existingResult !== null) return existingResult;

  const text = await generateValidText(generator, facts);
  await finishAttempt(attempt, text);
  return text === null ? { status: 'failed' } : { status: 'ready', text, factsHash: attempt.factsHash };
}
