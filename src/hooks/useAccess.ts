import { hasActivePro, hasSessionAccess } from '@/logic/access/access';
import type { Session } from '@/logic/session/session';
import { useProfileStore, useSessionStore } from './useAccount';
import { useNow } from './useNow';

export function useIsPro(): boolean {
  const nowMs = useNow().getTime();
  return useProfileStore((state) => hasActivePro(state.profile, nowMs));
}

/** Returns whether the Pro content of `session` is unlocked, counting the provisional free session. */
export function useHasSessionAccess(session: Session): boolean {
  const nowMs = useNow().getTime();
  const isProvisionallyFree = useSessionStore((state) => state.provisionalFreeSessionId === session.id);
  const isFreeUnlocked = session.isFreeUnlocked || isProvisionallyFree;
  return useProfileStore((state) => hasSessionAccess(state.profile, { isFreeUnlocked }, nowMs));
}
