import { FirebaseError } from 'firebase/app';
import { type Functions, httpsCallable } from 'firebase/functions';
import type { z } from 'zod';

/** A failed call. `code` is the server's error code, or 'unreachable' when no usable reply arrived. */
export class CallError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly details?: unknown,
  ) {
    super(message);
    this.name = 'CallError';
  }
}

/** The SDK reports a network failure as `internal`, the same code as an unhandled server error. */
const UNREACHABLE_CODES = ['internal', 'deadline-exceeded', 'unavailable'];

export function hasCallErrorCode(error: unknown, code: string): boolean {
  return error instanceof CallError && error.code === code;
}

export async function callFunction<Output>(
  functions: Functions,
  name: string,
  input: unknown,
  outputSchema: z.ZodType<Output>,
  timeoutMs = 30_000,
): Promise<Output> {
  try {
    const { data } = await httpsCallable(functions, name, { timeout: timeoutMs })(input);
    return outputSchema.parse(data);
  } catch (error) {
    if (!(error instanceof FirebaseError)) throw error;
    const code = error.code.replace('functions/', '');
    const details = 'details' in error ? error.details : undefined;
    throw new CallError(
      UNREACHABLE_CODES.includes(code) ? 'unreachable' : code,
      `${name}: ${error.message}`,
      details,
    );
  }
}
