import { useEffect, useEffectEvent, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useAccount, useFeatureStore } from '@/hooks/useAccount';
import type { Leaderboard, MonthlyTotals } from '@/logic/squad/leaderboard';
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

/** Returns the squad that the Squad tab shows. It loads nothing: call `useSquads` too. */
export function useSelectedSquad(): Squad | null {
  return useSquadStore(
    ({ squads, selectedSquadId }) => squads?.find(({ id }) => id === selectedSquadId) ?? squads?.[0] ?? null,
  );
}

/** Returns the player's totals for `month` as the server last counted them, or null until they arrive. */
function useOwnTotals(month: string, isEnabled: boolean): MonthlyTotals | null {
  const subscribeToOwnTotals = useSquadStore((state) => state.subscribeToOwnTotals);
  const [latest, setLatest] = useState<{ month: string; totals: MonthlyTotals } | null>(null);
  useEffect(
    () => (isEnabled ? subscribeToOwnTotals(month, (totals) => setLatest({ month, totals })) : undefined),
    [subscribeToOwnTotals, month, isEnabled],
  );
  return latest?.month === month ? latest.totals : null;
}

/**
 * `month` is "YYYY-MM". It loads again when the squad's size changes, and when the server has recounted the
 * player's totals, which happens some seconds after an upload, a trim or a delete.
 */
export function useLeaderboard(squad: Squad | null, month: string): ServerValue<Leaderboard> {
  const { uid } = useAccount();
  const leaderboard = useSquadStore((state) => findLeaderboard(state, squad?.id ?? null, month) ?? null);
  const loadLeaderboard = useSquadStore((state) => state.loadLeaderboard);
  const result = useServerValue(
    squad && [squad.id, squad.memberCount, month].join(),
    leaderboard,
    async () => (squad ? loadLeaderboard(squad.id, month) : undefined),
  );

  const ownTotals = useOwnTotals(month, squad !== null);
  const listedTotals = leaderboard?.members.find((member) => member.uid === uid)?.totals;
  const isOutdated = ownTotals !== null && listedTotals !== undefined && !shallow(ownTotals, listedTotals);
  const refresh = useEffectEvent(result.refresh);
  useEffect(() => {
    if (isOutdated) void refresh();
  }, [isOutdated, ownTotals]);
  return result;
}
