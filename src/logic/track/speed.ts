import { clamp, computeQuantiles } from '@/logic/math/statistics';
import { type Fix, getChordSpeedMps, MAX_SPEED_MPS } from './fix';

/** A lone sample that exceeds both neighbours by more than this at 1 Hz is a receiver error. */
const MAX_SPIKE_MPS = 2.5;
/** A reading that repeats for this long is compared with the positions. */
const MIN_REPEAT = { durationMs: 4000, sampleCount: 4 };
/** Above the speed that position noise gives a player who stands still. */
const MAX_REPEAT_ERROR_MPS = 0.8;
const ACQUISITION_MS = 5000;
const STANDSTILL_SPEED_MPS = 0.5;
const STANDSTILL_HALF_WINDOW_MS = 2500;
/** Noise lengthens a path by about half the square of noise over speed: 12 % at `min`, 1 % at `max`. */
const SPEED_TO_NOISE_RANGE = { min: 2, max: 6 };
/** The upper limit keeps sprints out of the smoothing. */
const SPEED_NOISE_RANGE_MPS = { min: 0.05, max: 0.7 };
const NOISE_SAMPLE_COUNT = 300;
/** The lower quartile of the length of the difference of two 2D vectors with unit normal components. */
const NOISE_QUARTILE_SIGMAS = 1.073;
/** One second each way, and an allowance for timing jitter. */
const DISPLACEMENT_HALF_WINDOW_MS = 1200;

/** Estimates the noise in a step's velocity from the smallest changes of velocity, which are not real turns. */
function estimateSpeedNoiseMps(fixes: readonly Fix[]): number {
  const changesMps: number[] = [];
  for (let index = 2; index < fixes.length; index += Math.ceil(fixes.length / NOISE_SAMPLE_COUNT)) {
    const [previous, fix, next] = [fixes[index - 2], fixes[index - 1], fixes[index]];
    const getChangeMps = (axis: 'x' | 'y') =>
      1000 *
      ((next[axis] - fix[axis]) / (next.t - fix.t) - (fix[axis] - previous[axis]) / (fix.t - previous.t));
    changesMps.push(Math.hypot(getChangeMps('x'), getChangeMps('y')));
  }
  const [quartileMps] = changesMps.length > 0 ? computeQuantiles(changesMps, [0.25]) : [0];
  return clamp(quartileMps / NOISE_QUARTILE_SIGMAS, SPEED_NOISE_RANGE_MPS.min, SPEED_NOISE_RANGE_MPS.max);
}

/**
 * Estimates the speed at each fix from positions. Well above the noise it is the fourth-order central difference
 * of the path length, which keeps turns and the peaks of short sprints. Near the noise, which would lengthen
 * the path, it is the net displacement over two seconds. In between the two are blended.
 */
function derivePositionSpeeds(fixes: readonly Fix[]): Float64Array {
  const lastIndex = fixes.length - 1;
  const stepSpeeds = new Float64Array(fixes.length + 1);
  for (let index = 1; index <= lastIndex; index++)
    stepSpeeds[index] = getChordSpeedMps(fixes[index - 1], fixes[index]);
  stepSpeeds[0] = stepSpeeds[1];
  stepSpeeds[lastIndex + 1] = stepSpeeds[lastIndex];

  const speeds = new Float64Array(fixes.length);
  const noiseMps = estimateSpeedNoiseMps(fixes);
  const blendStartMps = SPEED_TO_NOISE_RANGE.min * noiseMps;
  const blendSpanMps = SPEED_TO_NOISE_RANGE.max * noiseMps - blendStartMps;
  let fromIndex = 0;
  let toIndex = 0;
  for (let index = 0; index <= lastIndex; index++) {
    const inner = stepSpeeds[index] + stepSpeeds[index + 1];
    const outer = index > 0 && index < lastIndex ? stepSpeeds[index - 1] + stepSpeeds[index + 2] : inner;
    // Comparisons replace `clamp` in this loop, as calls are slow without a JIT.
    const differenceMps = inner / 2 + (inner - outer) / 12;
    const pathSpeedMps =
      differenceMps < 0 ? 0 : differenceMps > MAX_SPEED_MPS ? MAX_SPEED_MPS : differenceMps;

    const { t } = fixes[index];
    while (fixes[fromIndex].t < t - DISPLACEMENT_HALF_WINDOW_MS) fromIndex++;
    while (toIndex < lastIndex && fixes[toIndex + 1].t <= t + DISPLACEMENT_HALF_WINDOW_MS) toIndex++;
    const hasWindow = fromIndex < index && toIndex > index;
    const netSpeedMps = hasWindow ? getChordSpeedMps(fixes[fromIndex], fixes[toIndex]) : pathSpeedMps;
    const blendFraction = (inner / 2 - blendStartMps) / blendSpanMps;
    const pathWeight = blendFraction < 0 ? 0 : blendFraction > 1 ? 1 : blendFraction;
    speeds[index] = netSpeedMps + (pathSpeedMps - netSpeedMps) * pathWeight;
  }
  return speeds;
}

/** Reads the device's speeds, and derives those that are missing, above the 12 m/s limit or stale. */
function readDeviceSpeeds(fixes: readonly Fix[]): Float64Array {
  const speeds = new Float64Array(fixes.length);
  let positionSpeeds: Float64Array | undefined;
  const getPositionSpeeds = () => (positionSpeeds ??= derivePositionSpeeds(fixes));
  for (let index = 0; index < fixes.length; index++) {
    const { speedMps = Infinity } = fixes[index].sample;
    speeds[index] = speedMps <= MAX_SPEED_MPS ? speedMps : getPositionSpeeds()[index];
  }
  for (let startIndex = 0, endIndex = 1; startIndex < fixes.length; startIndex = endIndex++) {
    const repeatedMps = speeds[startIndex];
    while (speeds[endIndex] === repeatedMps) endIndex++;
    if (endIndex - startIndex < MIN_REPEAT.sampleCount) continue;
    if (fixes[endIndex - 1].t - fixes[startIndex].t < MIN_REPEAT.durationMs) continue;
    const derivedSpeeds = getPositionSpeeds().subarray(startIndex, endIndex);
    const errorSumMps = derivedSpeeds.reduce((sum, speedMps) => sum + Math.abs(speedMps - repeatedMps), 0);
    if (errorSumMps > MAX_REPEAT_ERROR_MPS * derivedSpeeds.length) speeds.set(derivedSpeeds, startIndex);
  }
  return speeds;
}

function removeSpikesInPlace(fixes: readonly Fix[], speeds: Float64Array): void {
  const lastIndex = speeds.length - 1;
  for (let index = 0; index <= lastIndex; index++) {
    if (speeds[index] <= MAX_SPIKE_MPS) continue;
    const beforeIndex = index > 0 ? index - 1 : 1;
    const afterIndex = index < lastIndex ? index + 1 : index - 1;
    const stepSec = Math.max(1, (fixes[afterIndex].t - fixes[beforeIndex].t) / 2000);
    if (
      speeds[index] - Math.max(speeds[beforeIndex], speeds[afterIndex]) >
      MAX_SPIKE_MPS * Math.sqrt(stepSec)
    ) {
      speeds[index] = (speeds[beforeIndex] + speeds[afterIndex]) / 2;
    }
  }
}

/** A receiver's first speeds are unreliable, so they may not exceed those that follow them. */
function capAcquisitionSpeedsInPlace(fixes: readonly Fix[], speeds: Float64Array): void {
  const settledIndex = fixes.findIndex(({ t }) => t >= fixes[0].t + ACQUISITION_MS);
  if (settledIndex < 0) return;
  const maxSpeedMps = Math.max(...speeds.subarray(settledIndex, 3 * settledIndex));
  for (let index = 0; index < settledIndex; index++) speeds[index] = Math.min(speeds[index], maxSpeedMps);
}

/** Sets the speed to 0 wherever its mean over the surrounding seconds is at the level of receiver noise. */
function zeroStandstillSpeeds(fixes: readonly Fix[], speeds: Float64Array): Float64Array {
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

/** Returns the speed at each fix of one segment. */
export function computeSpeeds(fixes: readonly Fix[], hasDeviceSpeed: boolean): Float64Array {
  if (fixes.length < 2) return new Float64Array(fixes.length);
  const speeds = hasDeviceSpeed ? readDeviceSpeeds(fixes) : derivePositionSpeeds(fixes);
  removeSpikesInPlace(fixes, speeds);
  capAcquisitionSpeedsInPlace(fixes, speeds);
  return zeroStandstillSpeeds(fixes, speeds);
}
