import { getRankingExclusion } from './eligibility';
import type { RankedValues } from './ranking';

/**
 * Returns a coarse label: the UTC date of the game's midpoint and a grid cell of 0.01°. It is null for a game
 * that can match no other. Matching is not transitive, so teammates are found by comparing pairs, not keys.
 */
export function deriveGameKey(values: RankedValues): string | null {
  const { startMs, endMs, centroid } = values;
  if (centroid === null || getRankingExclusion(values) !== null) return null;
  const date = new Date((startMs + endMs) / 2).toISOString().slice(0, 'yyyy-mm-dd'.length);
  return [date, Math.round(centroid.lat * 100), Math.round(centroid.lon * 100)].join('_');
}
