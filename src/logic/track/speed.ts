import { MAX_SPEED_MPS } from './filterFixes';
import type { Fix } from './filterFixes';

/** A lone sample that exceeds both neighbours by more than this is a receiver error. */
const MAX_SPIKE_MPS = 2.5;
const STANDSTILL_SPEED_MPS = 0.4;
const STANDSTILL_HALF_WINDOW_MS = 2500;

/** Returns the mean speed of each step; entry `index` covers the fixes `index - 1` and `index`. */
export function computeStepSpeeds(fixes: readonly Fix[]): Float64Array {
  const speeds = new Float64Array(fixes.length);
  for (let index = 1; index < fixes.length; index++) {
    const from = fixes[index - 1];
    const to = fixes[index];
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    speeds[index] = (Math.sqrt(dx * dx + dy * dy) * 1000) / (to.t - from.t);
  }
  return speeds;
}

/** Uses the device's speed where it is present, else the slope of the positions around the fix. */
export function computeSpeeds(
  fixes: readonly Fix[],
  stepSpeeds: Float64Array,
  hasDeviceSpeed: boolean,
): Float64Array {
  const lastIndex = fixes.length - 1;
  const speeds = new Float64Array(fixes.length);
  for (let index = 0; index <= lastIndex && lastIndex > 0; index++) {
    const deviceSpeedMps = fixes[index].sample.speedMps;
    if (hasDeviceSpeed && deviceSpeedMps !== undefined && deviceSpeedMps <= MAX_SPEED_MPS) {
      speeds[index] = deviceSpeedMps;
      continue;
    }
    const inner = stepSpeeds[index > 0 ? index : 1] + stepSpeeds[index < lastIndex ? index + 1 : index];
    const outer = index > 1 && index < lastIndex - 1 ? stepSpeeds[index - 1] + stepSpeeds[index + 2] : inner;
    speeds[index] = Math.min(MAX_SPEED_MPS, Math.max(0, inner / 2 + (inner - outer) / 12));
  }
  for (let index = 0; index <= lastIndex && lastIndex > 0; index++) {
    const before = speeds[index > 0 ? index - 1 : 1];
    const after = speeds[index < lastIndex ? index + 1 : index - 1];
    if (speeds[index] - MAX_SPIKE_MPS > (before > after ? before : after))
      speeds[index] = (before + after) / 2;
  }
  return speeds;
}

/** Sets the speed to 0 wherever its mean over the surrounding seconds is at the level of receiver noise. */
export function zeroStandstillSpeeds(fixes: readonly Fix[], speeds: Float64Array): Float64Array {
  const result = new Float64Array(speeds.length);
  let startIndex = 0;
  let endIndex = 0;
  let sumMps = 0;
  for (let index = 0; index < fixes.length; index++) {
    const { t } = fixes[index];
    while (endIndex < fixes.length && fixes[endIndex].t <= t + STANDSTILL_HALF_WINDOW_MS)
      sumMps += speeds[endIndex++];
    while (fixes[startIndex].t < t - STANDSTILL_HALF_WINDOW_MS) sumMps -= speeds[startIndex++];
    if (sumMps >= STANDSTILL_SPEED_MPS * (endIndex - startIndex)) result[index] = speeds[index];
  }
  return result;
}
