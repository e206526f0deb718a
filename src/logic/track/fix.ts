import type { LocationSample } from '@/logic/recording/recording';

export const MAX_SPEED_MPS = 12;
/** Nothing accumulates across a longer step. */
export const MAX_GAP_MS = 30_000;

/** A recorded sample, its position in metres and the index of the active range that holds it. */
export interface Fix {
  t: number;
  x: number;
  y: number;
  rangeIndex: number;
  sample: LocationSample;
}

export function getChordSpeedMps(from: Fix, to: Fix): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  return (Math.sqrt(dx * dx + dy * dy) * 1000) / (to.t - from.t);
}

/** Faster than a receiver at rest drifts, and slower than most of a drive. */
export function isRunningSpeed(speedMps: number): boolean {
  return speedMps >= 2 && speedMps < 6;
}
