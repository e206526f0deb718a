import type { CallableOptions } from 'firebase-functions/v2/https';
import { z } from 'zod';
import { createAccountCallable, documentIdSchema } from '../platform/callable';
import { generateRead, GENERATION_TIMEOUT_MS } from './generateRead';
import type { TextGenerator } from './textGenerator';

export interface ReadDependencies {
  /** The secrets that `getTextGenerator` reads. */
  secrets: CallableOptions['secrets'];
  /** Selects the generator of an account. The generator itself never receives `uid`. */
  getTextGenerator(uid: string): Promise<TextGenerator>;
}

export function createReadFunctions({ secrets, getTextGenerator }: ReadDependencies) {
  return {
    generateRead: createAccountCallable(
      z.object({ sessionId: documentIdSchema }),
      async ({ sessionId }, caller) => generateRead(sessionId, caller, await getTextGenerator(caller.uid)),
      { secrets, timeoutSeconds: GENERATION_TIMEOUT_MS / 1000 },
    ),
  };
}
