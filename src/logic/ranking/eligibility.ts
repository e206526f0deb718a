import { hasSameGameOverlap } from './overlap';
import { MIN_RANKED_DURATION_SEC, type RankedValues } from './ranking';

export type RankingExclusion = 'tooShort' | 'notPitchSized';

/** `RankedValues` and a session's `stats` both have these fields. */
type EligibilityValues = Pick<RankedValues, 'durationSec' | 'centroid' | 'isPitchSized'>;

export type RankingCandidate = Omit<RankedValues, 'sprintCount'> & { id: string };

type DuplicateValues = Omit<RankingCandidate, 'month' | 'peakSpeedMps'>;

/** Returns why a game is on no leaderboard, or null. A game without GPS is not excluded. */
export function getRankingExclusion(values: EligibilityValues): RankingExclusion | null {
  if (values.durationSec < MIN_RANKED_DURATION_SEC) return 'tooShort';
  if (values.centroid !== null && !values.isPitchSized) return 'notPitchSized';
  return null;
}

/** Orders duplicates from the preferred one: with GPS, then longer, then farther, then by id. */
function compareDuplicates(first: DuplicateValues, second: DuplicateValues): number {
  return (
    Number(second.centroid !== null) - Number(first.centroid !== null) ||
    second.durationSec - first.durationSec ||
    second.distanceM - first.distanceM ||
    (first.id < second.id ? -1 : 1)
  );
}

/**
 * Returns those of one player's games that are ranked: the games that are not excluded and overlap no
 * preferred game. The result for a game depends only on the games that overlap it.
 */
export function selectRankedGames<Game extends DuplicateValues>(games: readonly Game[]): Game[] {
  const eligibleGames = games.filter((game) => getRankingExclusion(game) === null);
  const gamesByStart = [...eligibleGames].sort((first, second) => first.startMs - second.startMs);
  const duplicates = new Set<Game>();
  gamesByStart.forEach((game, index) => {
    for (let laterIndex = index + 1; gamesByStart[laterIndex]?.startMs < game.endMs; laterIndex++) {
      const laterGame = gamesByStart[laterIndex];
      if (!hasSameGameOverlap(game, laterGame)) continue;
      duplicates.add(compareDuplicates(game, laterGame) < 0 ? laterGame : game);
    }
  });
  return eligibleGames.filter((game) => !duplicates.has(game));
}
