import { computeUsualGameValue, selectGameHistory } from '@/logic/history/gameHistory';
import type { Session } from '@/logic/session/session';
import type { SessionStats } from '@/logic/session/sessionStats';

export interface Pattern {
  game: Session;
  value: number;
  /** Null with too few earlier games. */
  usualValue: number | null;
}

/**
 * Compares the latest of the ranked `games` that has a value with the usual value before it, over the same
 * sessions as that game's read. Both arrays are newest first.
 */
export function findPattern(
  sessions: readonly Session[],
  games: readonly Session[],
  getValue: (stats: SessionStats) => number | null,
): Pattern | null {
  for (const game of games) {
    const value = getValue(game.stats);
    if (value === null) continue;
    const history = selectGameHistory(game, sessions, games);
    return { game, value, usualValue: computeUsualGameValue(history, ({ stats }) => getValue(stats)) };
  }
  return null;
}
