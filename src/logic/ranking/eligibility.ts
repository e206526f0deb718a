import { hasSameGameOverlap } from './overlap';
import { MIN_RANKED_DURATION_SEC, type RankedValues } from './ranking';

export type RankingExclusion = 'tooShort' | 'notPitchSized';

/** `RankedValues` and a session's `stats` both have these fields. */
type EligibilityValues = Pick<RankedValues, 'durationSec' | 'centroid' | 'isPitchSized'>;

export type RankingCandidate = Omit<RankedValues, 'sprintCount'> & { id: string };

/** Returns why a game is on no leaderboard, or null. A game without GPS is not excluded. */
export function getRankingExclusion(values: EligibilityValues): RankingExclusion | null {
  if (values.durationSec < MIN_RANKED_DURATION_SEC) return 'tooShort';
  if (values.centroid !== null && !values.isPitchSized) return 'notPitchSized';
  return null;
}

/** Orders duplicates from the preferred one: with GPS, then longer, then farther, then by id. */
function compareDuplicates(first: RankingCandidate, second: RankingCandidate): number {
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
export function selectRankedGames<Game extends RankingCandidate>(games: readonly Game[]): Game[] {
  const eligibleGames = games.filter((game) => getRankingExclusion(game) === null);
  return eligibleGames.filter((game) =>
    eligibleGames.every(
      (other) => other === game || !hasSameGameOverlap(game, other) || compareDuplicates(game, other) < 0,
    ),
  );
}
