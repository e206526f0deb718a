import { type CallableOptions, type CallableRequest, HttpsError, onCall } from 'firebase-functions/v2/https';
import { z } from 'zod';
import type { Profile } from '@/logic/profile/profile';
import { requireActiveProfile } from './activeAccount';
import { redactError } from './redactError';

export interface Caller {
  uid: string;
  profile: Profile;
}

/** A value that is safe as one segment of a Firestore path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);

export function parseRequestData<Input>(inputSchema: z.ZodType<Input>, request: CallableRequest): Input {
  const result = inputSchema.safeParse(request.data);
  if (!result.success) throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  return result.data;
}

export function requireUid(request: CallableRequest): string {
  if (!request.auth) throw new HttpsError('unauthenticated', 'request.auth is missing.');
  return request.auth.uid;
}

/** The framework logs an unhandled error, so it is redacted first. */
export function createCallable<Output>(
  options: CallableOptions,
  handleRequest: (request: CallableRequest) => Promise<Output>,
) {
  return onCall(options, (request) =>
    handleRequest(request).catch((error: unknown) => {
      throw error instanceof HttpsError ? error : redactError(error);
    }),
  );
}

/** Creates a callable that validates its input and refuses a caller who is signed out or deleted. */
export function createAccountCallable<Input, Output>(
  inputSchema: z.ZodType<Input>,
  handleCall: (input: Input, caller: Caller) => Promise<Output>,
  options: CallableOptions = {},
) {
  return createCallable(options, async (request) => {
    const uid = requireUid(request);
    const profile = await requireActiveProfile(uid);
    return handleCall(parseRequestData(inputSchema, request), { uid, profile });
  });
}
