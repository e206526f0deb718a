import { CallError } from '@/firebase/callFunction';

export const INVALID_EMAIL_MESSAGE = "That doesn't look like an e-mail address.";
export const NO_ATTEMPTS_LEFT_MESSAGE = 'That code has had too many tries. Ask for a new one.';

const MESSAGES_BY_CODE: Record<string, string> = {
  unreachable: 'Try again when online.',
  'invalid-argument': INVALID_EMAIL_MESSAGE,
  'permission-denied': 'That code is wrong or has expired. Check it, or ask for a new one.',
  'resource-exhausted': 'Too many tries. Wait a while, then try again.',
};

export function getSignInErrorMessage(error: unknown): string | null {
  if (!error) return null;
  return (error instanceof CallError && MESSAGES_BY_CODE[error.code]) || "Couldn't sign you in. Try again.";
}
