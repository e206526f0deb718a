import { formatDistance, formatInteger, formatLength, type Measurement } from '@/logic/format/measurement';
import type { WeeklyActivity } from '@/logic/insights/weeklyActivity';
import type { Units } from '@/logic/profile/profile';

const MAX_MINUTE_COUNT = 180;

export interface FigureText {
  value: string | null;
  unit?: string;
}

/** Returns the props of a `Figure`, which shows a dash for null. */
export function formatNullable(
  value: number | null,
  formatValue = (recordedValue: number): FigureText => ({ value: formatInteger(recordedValue) }),
): FigureText {
  return value === null ? { value } : formatValue(value);
}

export function formatTimePlayed(durationSec: number): Measurement {
  const minuteCount = durationSec / 60;
  return minuteCount < MAX_MINUTE_COUNT
    ? { value: formatInteger(minuteCount), unit: 'min' }
    : { value: formatInteger(minuteCount / 60), unit: 'h' };
}

export function formatDistancePerMinute(distanceM: number, units: Units): Measurement {
  const { value, unit } = formatLength(distanceM, units);
  return { value, unit: `${unit}/min` };
}

export function formatWeekValue({ metric }: WeeklyActivity, value: number, units: Units): Measurement {
  return metric === 'distanceM'
    ? formatDistance(value, units)
    : { value: formatInteger(value / 60), unit: 'min' };
}
