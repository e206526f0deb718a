import {
  formatCount,
  formatDistance,
  formatInteger,
  formatSpeed,
  joinMeasurement,
  parseFormattedNumber,
} from '@/logic/format/measurement';
import { getSprintCountLabel } from '@/logic/format/sprintCountLabel';
import type { Units } from '@/logic/profile/profile';
import type { MonthSummary } from './monthSummary';

export interface RecapStat {
  label: string;
  /** In metres, metres per second, seconds or a count. */
  rawValue: number;
  value: string;
  unit?: string;
}

export interface StatComparison {
  current: RecapStat;
  previous: RecapStat;
  /** Rounded; null when only the previous value is 0. */
  changePercent: number | null;
}

const createCountStat = (label: string, count: number) => ({
  label,
  rawValue: count,
  value: formatInteger(count),
});

/** Returns a month's figures in order of importance. Without GPS there is no distance, speed or sprint count. */
export function getRecapStats(
  { gameCount, durationSec, movement }: MonthSummary,
  units: Units,
  isSprintCountEstimated = movement?.isSprintCountEstimated ?? false,
): RecapStat[] {
  const games = createCountStat('Games', gameCount);
  const timePlayed = {
    label: 'Played',
    rawValue: durationSec,
    value: formatInteger(durationSec / 60),
    unit: 'min',
  };
  if (!movement) return [timePlayed, games];
  return [
    { label: 'Distance', rawValue: movement.distanceM, ...formatDistance(movement.distanceM, units) },
    { label: 'Top speed', rawValue: movement.peakSpeedMps, ...formatSpeed(movement.peakSpeedMps, units) },
    createCountStat(getSprintCountLabel(isSprintCountEstimated), movement.sprintCount),
    games,
    timePlayed,
  ];
}

/** Uses the formatted values, so that the percentage agrees with the two figures on the screen. */
function computeChangePercent(current: RecapStat, previous: RecapStat): number | null {
  const [currentValue, previousValue] = [current, previous].map(({ value }) => parseFormattedNumber(value));
  if (currentValue === previousValue) return 0;
  return previousValue === 0 ? null : Math.round((currentValue / previousValue - 1) * 100);
}

/** Compares the figures that both months have. */
export function compareMonths(
  summary: MonthSummary,
  previousSummary: MonthSummary,
  units: Units,
): StatComparison[] {
  const isSprintCountEstimated = [summary, previousSummary].some(
    ({ movement }) => movement?.isSprintCountEstimated,
  );
  const previousStats = getRecapStats(previousSummary, units, isSprintCountEstimated);
  return getRecapStats(summary, units, isSprintCountEstimated).flatMap((current) => {
    const previous = previousStats.find(({ label }) => label === current.label);
    return previous ? [{ current, previous, changePercent: computeChangePercent(current, previous) }] : [];
  });
}

/** Returns, for example, "4 games · 38.1 km". */
export function describeMonth({ gameCount, movement }: MonthSummary, units: Units): string {
  const games = formatCount(gameCount, 'game');
  return movement ? `${games} · ${joinMeasurement(formatDistance(movement.distanceM, units))}` : games;
}

/** Returns, for example, "1st", "12th" or "23rd". */
export function formatRank(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return `${rank}${(!isTeen && ['st', 'nd', 'rd'][(rank % 10) - 1]) || 'th'}`;
}
