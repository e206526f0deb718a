import { useProfileStore } from '@/hooks/useAccount';
import { type CardioStats, computeCardioStats } from '@/logic/cardio/cardioStats';
import type { Session } from '@/logic/session/session';

/** Returns the zones, effort and calories of `session` for the player's current profile. */
export function useCardioStats(session: Session): CardioStats {
  return computeCardioStats(
    session,
    useProfileStore((state) => state.profile),
  );
}
