import type { Units } from '@/logic/profile/profile';
import type { MonthSummary } from '@/logic/recap/monthSummary';
import { getRecapStats, type RecapStat } from '@/logic/recap/recapStats';

/** Returns a month's figures for labels that follow the value, where a count of 1 takes the singular. */
export function getMonthPosterStats(summary: MonthSummary, units: Units): RecapStat[] {
  return getRecapStats(summary, units).map((stat) =>
    stat.rawValue === 1 && !stat.unit ? { ...stat, label: stat.label.replace(/s$/, '') } : stat,
  );
}
