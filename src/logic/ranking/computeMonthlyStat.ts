import { type RankingCandidate, selectRankedGames } from './eligibility';
import type { MonthlyStat } from './ranking';

/**
 * Returns null when `month` has no ranked game. `games` must also hold the games of adjacent months that
 * overlap a game of `month`.
 */
export function computeMonthlyStat(month: string, games: readonly RankingCandidate[]): MonthlyStat | null {
  const rankedGames = selectRankedGames(games)
    .filter((game) => game.month === month)
    .sort((first, second) => first.endMs - second.endMs || first.startMs - second.startMs);
  if (rankedGames.length === 0) return null;

  const stat: MonthlyStat = {
    month,
    distanceM: 0,
    distanceAttainedAtMs: null,
    peakSpeedMps: 0,
    peakSpeedAttainedAtMs: null,
    sessions: rankedGames.length,
    sessionsAttainedAtMs: rankedGames[rankedGames.length - 1].endMs,
  };
  for (const game of rankedGames.filter(({ centroid }) => centroid !== null)) {
    if (game.distanceM > 0) {
      stat.distanceM += game.distanceM;
      stat.distanceAttainedAtMs = game.endMs;
    }
    if (game.peakSpeedMps > stat.peakSpeedMps) {
      stat.peakSpeedMps = game.peakSpeedMps;
      stat.peakSpeedAttainedAtMs = game.endMs;
    }
  }
  return stat;
}
