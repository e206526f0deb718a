import { convertDistance, type Measurement } from '@/logic/format/measurement';
import type { Units } from '@/logic/profile/profile';

/**
 * Formats `partsM` to one decimal so that they sum to `totalM` as `formatDistance` shows it.
 * Rounding each part separately can give 3.0, 4.3 and 0.2 under a total of 7.4, so this uses the largest remainder method.
 */
export function formatDistanceParts(partsM: readonly number[], totalM: number, units: Units): Measurement[] {
  const sumValues = (values: readonly number[]) => values.reduce((sum, value) => sum + value, 0);
  const total = convertDistance(totalM, units);
  const tenthsPerMeter = (10 * total) / (sumValues(partsM) || Infinity);
  const exactTenths = partsM.map((partM) => partM * tenthsPerMeter);
  const tenths = exactTenths.map(Math.floor);
  const missingTenthCount = Math.round(10 * Number(total.toFixed(1))) - sumValues(tenths);
  const roundedUpIndexes = exactTenths
    .map((_, index) => index)
    .sort((a, b) => (exactTenths[b] % 1) - (exactTenths[a] % 1))
    .slice(0, missingTenthCount);
  return tenths.map((value, index) => ({
    value: ((value + Number(roundedUpIndexes.includes(index))) / 10).toFixed(1),
    unit: units,
  }));
}
