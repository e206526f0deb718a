import type { HeartRateSample, LocationSample } from './recording';

/** Stored units per unit of each field. One millionth of a degree is at most 11 cm. */
export const SAMPLE_SCALES = { degrees: 1e6, speedMps: 100, accuracyM: 10, distanceM: 10 };
export const HEART_RATE_RANGE = { min: 30, max: 230 };

const MAX_SPEED_MPS = 80;
const MAX_ACCURACY_M = 800;
const MAX_DISTANCE_M = 1_000_000;

const MIN_INTERVAL_MS = 500;
const LONG_RECORDING_MS = 3 * 60 * 60 * 1000;
/** How early a sample may arrive without counting as denser than the limit. */
const INTERVAL_JITTER_MS = 200;

/** The most samples of one kind that thinning leaves. */
export const MAX_SAMPLE_COUNT = LONG_RECORDING_MS / MIN_INTERVAL_MS + 1;

type UnknownFields = Record<string, unknown> | null | undefined;

export function isNumberInRange(value: unknown, min: number, max: number): value is number {
  return typeof value === 'number' && value >= min && value <= max;
}

/** Adding 0 turns -0, which the codec cannot store, into 0. */
function quantizeValue(value: number, scale: number): number {
  return Math.round(value * scale) / scale + 0;
}

/** Sorts by time and thins to 2 Hz, or to 1 Hz past three hours, which bounds the encoded size. */
function sortAndThinSamples<Sample extends { t: number }>(samples: Sample[], durationMs: number): Sample[] {
  const intervalMs = durationMs > LONG_RECORDING_MS ? 2 * MIN_INTERVAL_MS : MIN_INTERVAL_MS;
  const thinned: Sample[] = [];
  let previousT = 0;
  let nextT = 0;
  for (let index = 0, count = samples.length; index < count; index++) {
    const sample = samples[index];
    const { t } = sample;
    if (t < previousT)
      return sortAndThinSamples(
        samples.sort((a, b) => a.t - b.t),
        durationMs,
      );
    previousT = t;
    if (t < nextT - INTERVAL_JITTER_MS) continue;
    thinned.push(sample);
    nextT = (t > nextT ? t : nextT) + intervalMs;
  }
  return thinned;
}

/** Drops samples without a valid time or position, and optional fields that are out of range. */
export function normalizeLocations(inputs: readonly unknown[], durationMs: number): LocationSample[] {
  const samples: LocationSample[] = [];
  for (let index = 0; index < inputs.length; index++) {
    const input = inputs[index] as UnknownFields;
    if (!input) continue;
    const { t, lat, lon, speedMps, accuracyM, distanceM } = input;
    if (!isNumberInRange(t, 0, durationMs)) continue;
    if (!isNumberInRange(lat, -90, 90) || !isNumberInRange(lon, -180, 180)) continue;
    const sample: LocationSample = {
      t: quantizeValue(t, 1),
      lat: quantizeValue(lat, SAMPLE_SCALES.degrees),
      lon: quantizeValue(lon, SAMPLE_SCALES.degrees),
    };
    if (isNumberInRange(speedMps, 0, MAX_SPEED_MPS)) {
      sample.speedMps = quantizeValue(speedMps, SAMPLE_SCALES.speedMps);
    }
    if (isNumberInRange(accuracyM, 0, Infinity)) {
      sample.accuracyM = quantizeValue(Math.min(accuracyM, MAX_ACCURACY_M), SAMPLE_SCALES.accuracyM);
    }
    if (isNumberInRange(distanceM, 0, MAX_DISTANCE_M)) {
      sample.distanceM = quantizeValue(distanceM, SAMPLE_SCALES.distanceM);
    }
    samples.push(sample);
  }
  return sortAndThinSamples(samples, durationMs);
}

export function normalizeHeartRates(inputs: readonly unknown[], durationMs: number): HeartRateSample[] {
  const samples: HeartRateSample[] = [];
  for (let index = 0; index < inputs.length; index++) {
    const input = inputs[index] as UnknownFields;
    if (!input) continue;
    const { t, bpm } = input;
    if (
      isNumberInRange(t, 0, durationMs) &&
      isNumberInRange(bpm, HEART_RATE_RANGE.min, HEART_RATE_RANGE.max)
    ) {
      samples.push({ t: quantizeValue(t, 1), bpm: Math.round(bpm) });
    }
  }
  return sortAndThinSamples(samples, durationMs);
}
