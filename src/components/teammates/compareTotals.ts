import { formatDistance, formatInteger, formatSpeed } from '@/logic/format/measurement';
import { getSprintCountLabel, hasEstimatedSprintCount } from '@/logic/format/sprintCountLabel';
import type { Units } from '@/logic/profile/profile';
import type { SessionStats } from '@/logic/session/sessionStats';
import type { GameTotals } from '@/logic/squad/teammates';

interface ComparedStat {
  label: string;
  getValue(totals: GameTotals): number;
  formatValue(value: number, units: Units): { value: string; unit?: string };
}

const formatPlainNumber = (value: number) => ({ value: formatInteger(value) });

/** Distance per minute is absent: it excludes half time, and `GameTotals` has no periods. */
function getComparedStats(ownStats: SessionStats): ComparedStat[] {
  return [
    { label: 'Distance', getValue: (totals) => totals.distanceM, formatValue: formatDistance },
    { label: 'Top speed', getValue: (totals) => totals.peakSpeedMps, formatValue: formatSpeed },
    { label: 'Minutes', getValue: (totals) => totals.durationSec / 60, formatValue: formatPlainNumber },
    {
      label: getSprintCountLabel(hasEstimatedSprintCount({ stats: ownStats })),
      getValue: (totals) => totals.sprintCount,
      formatValue: formatPlainNumber,
    },
  ];
}

export interface TotalComparison {
  caption: string;
  ownValue: string;
  teammateValue: string;
  /** The player's share of the sum of both values, from 0 to 1. It is 0.5 when both are 0. */
  ownFraction: number;
}

/** Returns the rows of a head-to-head in order of importance. */
export function compareTotals(
  ownStats: SessionStats,
  teammateTotals: GameTotals,
  units: Units,
): TotalComparison[] {
  return getComparedStats(ownStats).map(({ label, getValue, formatValue }) => {
    const [own, teammate] = [ownStats, teammateTotals].map(getValue);
    const { value: ownValue, unit } = formatValue(own, units);
    return {
      caption: unit === undefined ? label : `${label}, ${unit}`,
      ownValue,
      teammateValue: formatValue(teammate, units).value,
      ownFraction: own + teammate > 0 ? own / (own + teammate) : 0.5,
    };
  });
}
