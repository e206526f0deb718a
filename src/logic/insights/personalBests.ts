import { memoizeByIdentity } from '@/logic/cache/memoizeByIdentity';
import { getDistanceM, getPeakSpeedMps, getSprintCount } from '@/logic/history/recordedValues';
import { selectRankedSessions } from '@/logic/ranking/selectRankedSessions';
import type { Session } from '@/logic/session/session';

const BEST_METRICS = [
  { metric: 'distance', getValue: getDistanceM },
  { metric: 'topSpeed', getValue: getPeakSpeedMps },
  { metric: 'sprintCount', getValue: getSprintCount },
] as const;

export type BestMetric = (typeof BEST_METRICS)[number]['metric'];

export interface PersonalBest {
  metric: BestMetric;
  value: number;
  game: Session;
  /** The number of games that measured the metric. */
  sampleCount: number;
}

/** `games` are ranked and newest first. A tie stays with the earlier game, and zero is no best. */
export function findPersonalBests(games: readonly Session[]): PersonalBest[] {
  return BEST_METRICS.flatMap(({ metric, getValue }) => {
    const values = games.map(getValue);
    const recordedValues = values.filter((value) => value !== null);
    const value = Math.max(0, ...recordedValues);
    if (value === 0) return [];
    return { metric, value, game: games[values.lastIndexOf(value)], sampleCount: recordedValues.length };
  });
}

const getPersonalBests = memoizeByIdentity((sessions: readonly Session[]) =>
  findPersonalBests(selectRankedSessions(sessions)),
);

/**
 * Returns the metrics in which the session `sessionId` is the best of at least two games.
 * The bests are computed once for each `sessions` array, so every card of a list can call this.
 */
export function getBestMetrics(sessions: readonly Session[], sessionId: string): BestMetric[] {
  return getPersonalBests(sessions)
    .filter(({ game, sampleCount }) => game.id === sessionId && sampleCount > 1)
    .map(({ metric }) => metric);
}
