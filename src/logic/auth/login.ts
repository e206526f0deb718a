import { z } from 'zod';
import { profileSettingsSchema } from '@/logic/profile/profile';

export const LOGIN_CODE_LENGTH = 6;
export const LOGIN_CODE_LIFETIME_MINUTES = 10;
export const MAX_LOGIN_CODE_ATTEMPT_COUNT = 5;

/** RFC 5321, section 4.5.3.1.3: a path holds 256 octets, including its two angle brackets. */
const MAX_EMAIL_LENGTH = 254;

export function normalizeEmail(email: string): string {
  return email.replace(/\s/g, '').toLowerCase();
}

/** Accepts an address as typed, and outputs it without spaces and in lower case. */
export const emailSchema = z
  .string()
  .transform(normalizeEmail)
  .pipe(z.email({ pattern: z.regexes.html5Email }).max(MAX_EMAIL_LENGTH).regex(/@.+\./));

const loginCodeSchema = z.string().regex(/^\d+$/).length(LOGIN_CODE_LENGTH);

export const requestCodeInputSchema = z.object({ email: emailSchema });

export const verifyCodeInputSchema = requestCodeInputSchema.extend({
  code: loginCodeSchema,
  /** The time zone of the profile, if this call creates the account. */
  timeZone: profileSettingsSchema.shape.timeZone,
});
