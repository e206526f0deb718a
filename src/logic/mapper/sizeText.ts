import { formatLength, type Measurement } from '@/logic/format/measurement';
import { PITCH_LENGTH_RANGE_M, PITCH_WIDTH_RANGE_M, type PitchMeasurement } from '@/logic/pitch/pitchCorners';
import type { Units } from '@/logic/profile/profile';

type SizeRange = typeof PITCH_LENGTH_RANGE_M;

/** A side just outside `rangeM` is rounded away from it, so that a refused 39.8 m does not read as 40 m. */
export function formatSide(sizeM: number, rangeM: SizeRange, units: Units): Measurement {
  const { value, unit } = formatLength(sizeM, units);
  const isRoundedToLimit = (limitM: number) => value === formatLength(limitM, units).value;
  if (sizeM < rangeM.min && isRoundedToLimit(rangeM.min)) return { value: String(Number(value) - 1), unit };
  if (sizeM > rangeM.max && isRoundedToLimit(rangeM.max)) return { value: String(Number(value) + 1), unit };
  return { value, unit };
}

/** Returns the measured size of invalid corners, and what to change. */
export function describeRejection({ lengthM, widthM, isConvex }: PitchMeasurement, units: Units): string {
  const { value: length, unit } = formatSide(lengthM, PITCH_LENGTH_RANGE_M, units);
  const { value: width } = formatSide(widthM, PITCH_WIDTH_RANGE_M, units);
  const formatRange = ({ min, max }: SizeRange) =>
    `${formatLength(min, units).value} to ${formatLength(max, units).value} ${unit}`;
  const advice = isConvex
    ? `A pitch is ${formatRange(PITCH_LENGTH_RANGE_M)} long and ${formatRange(PITCH_WIDTH_RANGE_M)} wide.`
    : 'One corner is inside the other three.';
  return `They measure ${length} × ${width} ${unit}. ${advice}`;
}
