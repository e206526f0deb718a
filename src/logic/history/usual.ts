import { computeMedian } from '@/logic/math/statistics';

const MIN_USUAL_GAME_COUNT = 3;
const MAX_USUAL_GAME_COUNT = 10;

/**
 * Returns the player's usual value: the median over the first ten of `games` (newest first) for which
 * `getValue` is not null. Returns null with fewer than three such games.
 */
export function computeUsualValue<Game>(
  games: readonly Game[],
  getValue: (game: Game) => number | null,
): number | null {
  const values: number[] = [];
  for (const game of games) {
    const value = getValue(game);
    if (value !== null) values.push(value);
    if (values.length === MAX_USUAL_GAME_COUNT) break;
  }
  return values.length < MIN_USUAL_GAME_COUNT ? null : computeMedian(values);
}
