import { formatDistance, formatInteger, formatLength, type Measurement } from '@/logic/format/measurement';
import type { WeeklyActivity } from '@/logic/insights/weeklyActivity';
import type { Units } from '@/logic/profile/profile';

/** A longer time is shown in hours. */
const MAX_DISPLAYED_MINUTES = 180;
/** Six digits do not fit in the third column of a `StatGrid` at 320 pt. */
const MIN_ABBREVIATED_CALORIES = 100_000;

interface FigureText {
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

function formatCalories(calories: number): FigureText {
  const isAbbreviated = calories >= MIN_ABBREVIATED_CALORIES;
  return { value: isAbbreviated ? `${formatInteger(calories / 1000)}k` : formatInteger(calories) };
}

export function getCaloriesStat(calories: number | null, isEstimated: boolean) {
  return { label: isEstimated ? 'Est. kcal' : 'Calories', ...formatNullable(calories, formatCalories) };
}

export function formatTimePlayed(durationSec: number): Measurement {
  const minuteCount = durationSec / 60;
  return minuteCount < MAX_DISPLAYED_MINUTES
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
