import { useMemo } from 'react';
import type { ReplayPlayer } from '@/components/replay/ReplayMarkers';
import type { SharedGame } from '@/hooks/squad/useSharedGame';
import { turfColors } from '@/theme/tokens';

/** Returns the game's first teammate and then the player, who is drawn on top. */
export function useHeadToHeadPlayers(game: SharedGame): ReplayPlayer[] {
  return useMemo(
    () => [
      { id: 'teammate', view: game.teammates[0].view, color: turfColors.teammate },
      { id: 'own', view: game.ownView, color: turfColors.player },
    ],
    [game],
  );
}
