import type { Profile } from '@/logic/profile/profile';
import type { Session } from '@/logic/session/session';

type Entitlement = Pick<Profile, 'isPro' | 'proExpiresAt'>;

export function hasActivePro({ isPro, proExpiresAt }: Entitlement, nowMs: number): boolean {
  return isPro && (proExpiresAt === null || Date.parse(proExpiresAt) > nowMs);
}

/** Decides, for the screens and the server alike, whether the Pro content of `session` is unlocked. */
export function hasSessionAccess(
  entitlement: Entitlement,
  session: Pick<Session, 'isFreeUnlocked'>,
  nowMs: number,
): boolean {
  return session.isFreeUnlocked || hasActivePro(entitlement, nowMs);
}
