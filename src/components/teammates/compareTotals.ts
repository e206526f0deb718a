import { formatDistance, formatInteger, formatLength, formatSpeed } from '@/logic/format/measurement';
import type { Units } from '@/logic/profile/profile';
import type { GameTotals } from '@/logic/squad/teammates';

interface ComparedStat {
  label: string;
  getValue(totals: GameTotals): number;
  formatValue(value: number, units: Units): { value: string; unit?: string };
}

const formatPlainNumber = (value: number) => ({ value: formatInteger(value) });

const COMPARED_STATS: ComparedStat[] = [
  { label: 'Distance', getValue: (totals) => totals.distanceM, formatValue: formatDistance },
  { label: 'Top speed', getValue: (totals) => totals.peakSpeedMps, formatValue: formatSpeed },
  { label: 'Minutes', getValue: (totals) => totals.durationSec / 60, formatValue: formatPlainNumber },
  { label: 'Sprints', getValue: (totals) => totals.sprintCount, formatValue: formatPlainNumber },
  {
    label: 'Per minute',
    getValue: (totals) => totals.distanceM / (totals.durationSec / 60),
    formatValue: formatLength,
  },
];

export interface TotalComparison {
  caption: string;
  ownValue: string;
  teammateValue: string;
  /** The player's share of the sum of both values, from 0 to 1. It is 0.5 when both are 0. */
  ownFraction: number;
}

/** Returns the rows of a head-to-head in order of importance. */
export function compareTotals(
  ownTotals: GameTotals,
  teammateTotals: GameTotals,
  units: Units,
): TotalComparison[] {
  return COMPARED_STATS.map(({ label, getValue, formatValue }) => {
    const [own, teammate] = [ownTotals, teammateTotals].map(getValue);
    const { value: ownValue, unit } = formatValue(own, units);
    return {
      caption: unit === undefined ? label : `${label}, ${unit}`,
      ownValue,
      teammateValue: formatValue(teammate, units).value,
      ownFraction: own + teammate > 0 ? own / (own + teammate) : 0.5,
    };
  });
}
