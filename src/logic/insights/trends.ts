import { startOfMonth } from 'date-fns';
import { type CardioProfile, computeCardioStats } from '@/logic/cardio/cardioStats';
import { getDistanceM, getPeakSpeedMps } from '@/logic/history/recordedValues';
import { computeMedian } from '@/logic/math/statistics';
import type { Session } from '@/logic/session/session';

export const RECENT_TREND_GAME_COUNT = 10;
export const MIN_CHANGE_POINT_COUNT = 4;

export type TrendMetric = 'distance' | 'topSpeed' | 'effort';

export interface TrendPoint {
  /** The start of the game, or of the month. */
  timeMs: number;
  value: number;
}

/** Returns a point for each of `games` (newest first) that measured `metric`, oldest first. */
export function selectTrendPoints(
  games: readonly Session[],
  metric: TrendMetric,
  profile: CardioProfile,
  maxPointCount = Infinity,
): TrendPoint[] {
  const getValue = {
    distance: getDistanceM,
    topSpeed: getPeakSpeedMps,
    effort: (game: Session) => computeCardioStats(game, profile).effortScore,
  }[metric];
  const points: TrendPoint[] = [];
  for (const game of games) {
    const value = getValue(game);
    if (value !== null) points.push({ timeMs: Date.parse(game.startedAt), value });
    if (points.length === maxPointCount) break;
  }
  return points.reverse();
}

/** Returns the median of each month that has a point, in the order of `points`. */
export function computeMonthlyMedians(points: readonly TrendPoint[]): TrendPoint[] {
  const valuesByMonthMs = new Map<number, number[]>();
  for (const { timeMs, value } of points) {
    const monthMs = startOfMonth(timeMs).getTime();
    valuesByMonthMs.set(monthMs, [...(valuesByMonthMs.get(monthMs) ?? []), value]);
  }
  return [...valuesByMonthMs].map(([timeMs, values]) => ({ timeMs, value: computeMedian(values) }));
}

/** Returns the median of the later half minus that of the earlier half, so one odd game makes no trend. */
export function computeTrendChange(points: readonly TrendPoint[]): number | null {
  if (points.length < MIN_CHANGE_POINT_COUNT) return null;
  const values = points.map(({ value }) => value);
  const halfCount = Math.floor(values.length / 2);
  return computeMedian(values.slice(-halfCount)) - computeMedian(values.slice(0, halfCount));
}
