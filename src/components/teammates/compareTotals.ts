import { formatDistance, formatInteger, formatLength, formatSpeed } from '@/logic/format/measurement';
import { getSprintCountLabel } from '@/logic/format/sprintCountLabel';
import { computeDistancePerMinuteM } from '@/logic/history/gameMetrics';
import type { Units } from '@/logic/profile/profile';
import type { SessionStats } from '@/logic/session/sessionStats';
import type { GameTotals } from '@/logic/squad/teammates';

interface ComparedStat {
  label: string;
  getValue(totals: GameTotals): number | null;
  formatValue(value: number, units: Units): { value: string; unit?: string };
}

const formatPlainNumber = (value: number) => ({ value: formatInteger(value) });

function getComparedStats(isSprintCountEstimated: boolean): ComparedStat[] {
  return [
    { label: 'Distance', getValue: (totals) => totals.distanceM, formatValue: formatDistance },
    { label: 'Top speed', getValue: (totals) => totals.peakSpeedMps, formatValue: formatSpeed },
    { label: 'Minutes', getValue: (totals) => totals.durationSec / 60, formatValue: formatPlainNumber },
    {
      label: getSprintCountLabel(isSprintCountEstimated),
      getValue: (totals) => totals.sprintCount,
      formatValue: formatPlainNumber,
    },
    {
      label: 'Per minute in play',
      getValue: (totals) => totals.distancePerMinuteM,
      formatValue: formatLength,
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

/** Returns the rows of a head-to-head in order of importance, without a row that either player has no value for. */
export function compareTotals(
  ownStats: SessionStats,
  teammateTotals: GameTotals,
  units: Units,
): TotalComparison[] {
  const bothTotals = [
    { ...ownStats, distancePerMinuteM: computeDistancePerMinuteM(ownStats) },
    teammateTotals,
  ];
  const isSprintCountEstimated = bothTotals.some((totals) => !totals.isSprintCountReliable);
  return getComparedStats(isSprintCountEstimated).flatMap(({ label, getValue, formatValue }) => {
    const [own, teammate] = bothTotals.map(getValue);
    if (own === null || teammate === null) return [];
    const { value: ownValue, unit } = formatValue(own, units);
    return {
      caption: unit === undefined ? label : `${label}, ${unit}`,
      ownValue,
      teammateValue: formatValue(teammate, units).value,
      ownFraction: own + teammate > 0 ? own / (own + teammate) : 0.5,
    };
  });
}
