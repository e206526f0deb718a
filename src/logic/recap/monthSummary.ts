import { hasEstimatedSprintCount } from '@/logic/format/sprintCountLabel';
import { selectRankedSessions } from '@/logic/ranking/selectRankedSessions';
import type { Session } from '@/logic/session/session';
import { getMonth } from './month';

/** The totals of one month's ranked games, which are those that the leaderboard counts. */
export interface MonthSummary {
  month: string;
  bestGame: Session;
  gameCount: number;
  durationSec: number;
  /** Null when no game of the month has GPS. */
  movement: {
    distanceM: number;
    peakSpeedMps: number;
    sprintCount: number;
    isSprintCountEstimated: boolean;
  } | null;
}

/** Orders from the best game: the greatest distance, then the longest, then the earliest. */
function compareGames(first: Session, second: Session): number {
  return (
    second.stats.distanceM - first.stats.distanceM ||
    second.stats.durationSec - first.stats.durationSec ||
    Date.parse(first.startedAt) - Date.parse(second.startedAt)
  );
}

function summarizeMonth(month: string, games: Session[]): MonthSummary {
  const sumStat = (name: 'durationSec' | 'distanceM' | 'sprintCount') =>
    games.reduce((sum, { stats }) => sum + stats[name], 0);
  const movement = {
    distanceM: sumStat('distanceM'),
    peakSpeedMps: Math.max(...games.map(({ stats }) => stats.peakSpeedMps)),
    sprintCount: sumStat('sprintCount'),
    isSprintCountEstimated: games.some(hasEstimatedSprintCount),
  };
  return {
    month,
    bestGame: [...games].sort(compareGames)[0],
    gameCount: games.length,
    durationSec: sumStat('durationSec'),
    movement: games.some(({ stats }) => stats.centroid !== null) ? movement : null,
  };
}

/** Returns a summary of each month that has a ranked game, newest first. */
export function summarizeMonths(sessions: readonly Session[]): MonthSummary[] {
  const gamesByMonth = new Map<string, Session[]>();
  for (const game of selectRankedSessions(sessions)) {
    // The server's month stays fixed when the phone changes time zone.
    const month = game.ranked?.month ?? getMonth(new Date(game.startedAt));
    gamesByMonth.set(month, [...(gamesByMonth.get(month) ?? []), game]);
  }
  return [...gamesByMonth]
    .sort(([firstMonth], [secondMonth]) => (firstMonth < secondMonth ? 1 : -1))
    .map(([month, games]) => summarizeMonth(month, games));
}

export function findMonthSummary(summaries: readonly MonthSummary[], month: string): MonthSummary | null {
  return summaries.find((summary) => summary.month === month) ?? null;
}
