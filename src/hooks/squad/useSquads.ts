import { useFeatureStore, useSyncStatusStore } from '@/hooks/useAccount';
import type { Leaderboard } from '@/logic/squad/leaderboard';
import type { Squad } from '@/logic/squad/squad';
import { createSquadStore, type SquadState } from '@/store/squad/createSquadStore';
import { findLeaderboard } from '@/store/squad/squadCache';
import { type ServerValue, useServerValue } from './useServerValue';

export function useSquadStore<Selection>(selector: (state: SquadState) => Selection): Selection {
  return useFeatureStore(createSquadStore, selector);
}

/** Returns the player's squads, ordered by name. */
export function useSquads(): ServerValue<Squad[]> {
  const isCacheLoaded = useSquadStore((state) => state.isCacheLoaded);
  const squads = useServerValue(
    'squads',
    useSquadStore((state) => state.squads),
    useSquadStore((state) => state.loadSquads),
  );
  return isCacheLoaded ? squads : { ...squads, status: 'loading' };
}

/** Returns the squad that the Squad tab shows. It loads nothing: use it beside `useSquads`. */
export function useSelectedSquad(): Squad | null {
  return useSquadStore(
    ({ squads, selectedSquadId }) => squads?.find(({ id }) => id === selectedSquadId) ?? squads?.[0] ?? null,
  );
}

/** `month` is "YYYY-MM". It loads again when the squad's size changes and when the player's uploads end. */
export function useLeaderboard(squad: Squad | null, month: string): ServerValue<Leaderboard> {
  const leaderboard = useSquadStore((state) => findLeaderboard(state, squad?.id ?? null, month) ?? null);
  const loadLeaderboard = useSquadStore((state) => state.loadLeaderboard);
  const isUploading = useSyncStatusStore((state) => state.pendingWriteCount > 0);
  return useServerValue(
    squad && [squad.id, squad.memberCount, month, isUploading].join(),
    leaderboard,
    async () => (squad ? loadLeaderboard(squad.id, month) : undefined),
  );
}
