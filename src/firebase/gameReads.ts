import type { Functions } from 'firebase/functions';
import { type ReadResult, readResultSchema } from '@/logic/read/gameRead';
import { callFunction } from './callFunction';

/** Longer than the function's own timeout of 60 s. */
const GENERATE_READ_TIMEOUT_MS = 70_000;

export function generateRead(functions: Functions, sessionId: string): Promise<ReadResult> {
  return callFunction(functions, 'generateRead', { sessionId }, readResultSchema, GENERATE_READ_TIMEOUT_MS);
}
