import { z } from 'zod';

export const INVITE_CODE_LENGTH = 6;
/** New codes omit the look-alikes 0, O, 1, I and L, and the letters that resemble 2, 5 and 8. */
export const INVITE_CODE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY23456789';

/** Accepts any case, spaces and hyphens, and outputs the code as it is stored. */
export const inviteCodeSchema = z
  .string()
  .max(64)
  .transform((text) => text.replace(/[\s-]/g, '').toUpperCase())
  .pipe(z.string().regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`)));

/** Returns null when `input` cannot be an invite code. */
export function parseInviteCode(input: unknown): string | null {
  return inviteCodeSchema.safeParse(input).data ?? null;
}
