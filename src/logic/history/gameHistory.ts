import { hasSameGameOverlap } from '@/logic/ranking/overlap';
import { getSessionInterval } from '@/logic/ranking/selectRankedSessions';
import type { Session } from '@/logic/session/session';
import { compareNewestFirst } from '@/logic/session/sessionOrder';
import { getPlayingTimeSec } from './gameMetrics';
import { computeUsualValue } from './usual';

/** The usual values come from this many sessions before a game. */
export const RECENT_GAME_COUNT = 20;

/** Two games whose playing times differ by at most this factor are of similar length. */
const SIMILAR_LENGTH_RATIO = 1.3;

export type HistoryGame = Pick<Session, 'id' | 'startedAt' | 'stats'>;

/** Both arrays hold ranked games, newest first, and no other recording of `game`. */
export interface GameHistory {
  game: HistoryGame;
  /** The games that started before `game`. */
  earlierGames: HistoryGame[];
  /** Those of `earlierGames` that are among the latest `RECENT_GAME_COUNT` earlier sessions. */
  recentGames: HistoryGame[];
}

/** `rankedGames` is the result of `selectRankedSessions(sessions)`. */
export function selectGameHistory(
  game: HistoryGame,
  sessions: readonly HistoryGame[],
  rankedGames: readonly HistoryGame[],
): GameHistory {
  const selectEarlier = (games: readonly HistoryGame[]) =>
    games.filter(({ startedAt }) => startedAt < game.startedAt).sort(compareNewestFirst);
  const interval = getSessionInterval(game);
  const earlierGames = selectEarlier(rankedGames).filter(
    (other) => !hasSameGameOverlap(interval, getSessionInterval(other)),
  );
  const recentSessions = new Set(selectEarlier(sessions).slice(0, RECENT_GAME_COUNT));
  return { game, earlierGames, recentGames: earlierGames.filter((other) => recentSessions.has(other)) };
}

/**
 * Returns the usual value in recent games of similar length, so that five-a-side is compared with
 * five-a-side. With too few of those, it uses all recent games.
 */
export function computeUsualGameValue(
  { game, recentGames }: GameHistory,
  getValue: (game: HistoryGame) => number | null,
): number | null {
  const playingTimeSec = getPlayingTimeSec(game.stats);
  const similarGames = recentGames.filter(({ stats }) => {
    const ratio = getPlayingTimeSec(stats) / playingTimeSec;
    return Math.max(ratio, 1 / ratio) <= SIMILAR_LENGTH_RATIO;
  });
  return computeUsualValue(similarGames, getValue) ?? computeUsualValue(recentGames, getValue);
}
