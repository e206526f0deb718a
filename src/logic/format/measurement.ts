import type { Units } from '@/logic/profile/profile';

const METERS_PER_UNIT = { km: 1000, mi: 1609.344 };
const SPEED_UNITS = { km: 'km/h', mi: 'mph' };
const METERS_PER_YARD = 0.9144;

/** A formatted number and its unit, kept apart so that a screen can style them differently. */
export interface Measurement {
  value: string;
  unit: string;
}

export function convertDistance(distanceM: number, units: Units): number {
  return distanceM / METERS_PER_UNIT[units];
}

function convertSpeed(speedMps: number, units: Units): number {
  return convertDistance(speedMps * 3600, units);
}

export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns the number in a `Measurement.value` or in a result of `formatInteger`. */
export function parseFormattedNumber(text: string): number {
  return Number(text.replaceAll(',', ''));
}

export function formatDistance(distanceM: number, units: Units): Measurement {
  const distance = convertDistance(distanceM, units);
  return { value: distance < 99.95 ? distance.toFixed(1) : formatInteger(distance), unit: units };
}

/** Formats a length on the pitch, in metres or yards. */
export function formatLength(lengthM: number, units: Units): Measurement {
  return units === 'km'
    ? { value: formatInteger(lengthM), unit: 'm' }
    : { value: formatInteger(lengthM / METERS_PER_YARD), unit: 'yd' };
}

export function formatSpeed(speedMps: number, units: Units): Measurement {
  return { value: convertSpeed(speedMps, units).toFixed(1), unit: SPEED_UNITS[units] };
}

export function joinMeasurement({ value, unit }: Measurement): string {
  return `${value} ${unit}`;
}

/** Returns, for example, "1 game" or "3 games". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
