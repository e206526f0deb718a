import { startOfISOWeek, subWeeks } from 'date-fns';
import { computeUsualValue } from '@/logic/history/usual';
import { sumByBand } from '@/logic/math/statistics';
import type { Session } from '@/logic/session/session';

export const WEEK_COUNT = 12;

export interface WeeklyActivity {
  /** What each `value` holds: time when most of the games have no GPS. */
  metric: 'distanceM' | 'durationSec';
  /** Oldest first. The last is the current week. */
  weeks: { startMs: number; gameCount: number; value: number }[];
  /** The usual value of the earlier weeks that have a value. */
  usualValue: number | null;
}

/** Weeks start on Monday in the phone's time zone. */
export function computeWeeklyActivity(games: readonly Session[], now: Date | number): WeeklyActivity {
  const currentWeekStart = startOfISOWeek(now);
  // The last bound is the start of the next week, and its band is discarded.
  const boundsMs = Array.from({ length: WEEK_COUNT + 1 }, (_, index) =>
    subWeeks(currentWeekStart, WEEK_COUNT - 1 - index).getTime(),
  );
  const recentGames = games.filter(({ startedAt }) => Date.parse(startedAt) >= boundsMs[0]);
  const startTimesMs = recentGames.map(({ startedAt }) => Date.parse(startedAt));
  const sumByWeek = (getAmount: (game: Session) => number) =>
    sumByBand(boundsMs, startTimesMs, recentGames.map(getAmount)).slice(0, WEEK_COUNT);

  const sampleGames = recentGames.length > 0 ? recentGames : games;
  const gpsGameCount = sampleGames.filter(({ stats }) => stats.centroid !== null).length;
  const metric = gpsGameCount * 2 >= sampleGames.length ? 'distanceM' : 'durationSec';
  const values = sumByWeek(({ stats }) => stats[metric]);
  return {
    metric,
    weeks: sumByWeek(() => 1).map((gameCount, index) => ({
      startMs: boundsMs[index],
      gameCount,
      value: values[index],
    })),
    usualValue: computeUsualValue(values.slice(0, -1).reverse(), (value) => value || null),
  };
}
