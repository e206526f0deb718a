import { CallError } from '@/firebase/callFunction';
import { INVITE_CODE_LENGTH, parseInviteCode } from '@/logic/squad/inviteCode';
import { MAX_MEMBER_COUNT, MAX_SQUAD_COUNT, type Squad, squadNameSchema } from '@/logic/squad/squad';

export const ALREADY_MEMBER_MESSAGE = "You're already in this squad.";

const MESSAGES_BY_CODE: Record<string, string | undefined> = {
  unreachable: "Couldn't reach Turfprint. Check your connection and try again.",
  'not-found': 'No squad has this code. Check it, or ask for a new one.',
  'resource-exhausted': 'Too many tries. Try again later.',
  'permission-denied': "Only the squad's owner can do that.",
};

export function getSquadErrorMessage(error: unknown): string {
  const { code, details } = error instanceof CallError ? error : { code: '', details: null };
  if (details === 'memberCount') return `This squad is full. It can have ${MAX_MEMBER_COUNT} players.`;
  if (details === 'squadCount') return `You're already in ${MAX_SQUAD_COUNT} squads. Leave one first.`;
  return MESSAGES_BY_CODE[code] ?? "That didn't work. Try again.";
}

export function validateInviteCode(text: string): string | null {
  if (parseInviteCode(text) !== null) return null;
  return `A code has ${INVITE_CODE_LENGTH} letters and numbers.`;
}

export function validateSquadName(text: string): string | null {
  return squadNameSchema.safeParse(text).success ? null : 'Give your squad a name.';
}

export function createInviteText({ name, inviteCode, inviteUrl }: Squad): string {
  return `Join ${name} on Turfprint with the code ${inviteCode}\n${inviteUrl}`;
}
