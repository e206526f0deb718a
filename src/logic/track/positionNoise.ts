import { clamp, computeQuantiles } from '@/logic/math/statistics';
import type { Fix } from './fix';

/** Over a longer step, a fix's offset from its neighbours is mostly real movement. */
const MAX_STEP_MS = 1500;
/** The number of fixes in a fourth difference. */
const WINDOW_LENGTH = 5;
const NOISE_SAMPLE_COUNT = 100;
const MIN_NOISE_SAMPLE_COUNT = 20;
/** The lower quartile of the length of the fourth difference of 2D unit normal noise: 0.759 × √70. */
const NOISE_QUARTILE_SIGMAS = 6.35;
/** Up to this standard deviation, the speed estimate's own blending absorbs the noise. */
const TOLERATED_NOISE_M = 0.25;
/** At this variance above the tolerated one, the filter cancels an error that alternates between fixes. */
const FULL_FILTER_VARIANCE_M2 = 0.1;
/** Reached at about 1 m of noise. */
const MAX_STRENGTH = 10;

/** Returns the exclusive end, at most `maxIndex`, of the fixes whose steps are within a tenth of the first. */
function findEvenSpacingEnd(fixes: readonly Fix[], startIndex: number, maxIndex: number): number {
  const firstStepMs = fixes[startIndex + 1].t - fixes[startIndex].t;
  let endIndex = startIndex + 1;
  if (firstStepMs > MAX_STEP_MS) return endIndex;
  for (; endIndex < maxIndex; endIndex++) {
    const stepRatio = (fixes[endIndex].t - fixes[endIndex - 1].t) / firstStepMs;
    if (stepRatio < 0.9 || stepRatio > 1.1) break;
  }
  return endIndex;
}

function getFourthDifferenceM(fixes: readonly Fix[], index: number, axis: 'x' | 'y'): number {
  const inner = fixes[index - 1][axis] + fixes[index + 1][axis];
  const outer = fixes[index - 2][axis] + fixes[index + 2][axis];
  return 6 * fixes[index][axis] - 4 * inner + outer;
}

/**
 * Estimates the standard deviation, on each axis, of the error that is independent between fixes.
 * The fourth difference cancels smooth movement and drift, and its lower quartile excludes turns.
 */
export function estimatePositionNoiseM(fixGroups: readonly Fix[][]): number {
  const stride = Math.ceil(fixGroups.reduce((count, fixes) => count + fixes.length, 0) / NOISE_SAMPLE_COUNT);
  const lengthsM: number[] = [];
  for (const fixes of fixGroups) {
    for (let index = 2; index < fixes.length - 2; index += stride) {
      if (findEvenSpacingEnd(fixes, index - 2, index + 3) < index + 3) continue;
      lengthsM.push(
        Math.hypot(getFourthDifferenceM(fixes, index, 'x'), getFourthDifferenceM(fixes, index, 'y')),
      );
    }
  }
  if (lengthsM.length < MIN_NOISE_SAMPLE_COUNT) return 0;
  return computeQuantiles(lengthsM, [0.25])[0] / NOISE_QUARTILE_SIGMAS;
}

/**
 * Applies a symmetric five-point kernel to the inner positions. Up to a `strength` of 1 it subtracts a part of the
 * fourth difference, which leaves a cubic path unchanged. At `MAX_STRENGTH` it is the binomial kernel.
 */
function filterPositionsInPlace(fixes: readonly Fix[], strength: number): void {
  const binomialWeight = clamp((strength - 1) / (MAX_STRENGTH - 1), 0, 1);
  const innerWeight = Math.min(1, strength) / 4;
  const outerWeight = (2 * binomialWeight - Math.min(1, strength)) / 16;
  const centerWeight = 1 - 2 * (innerWeight + outerWeight);
  let [{ x: x0, y: y0 }, { x: x1, y: y1 }, { x: x2, y: y2 }, { x: x3, y: y3 }] = fixes;
  for (let index = 2, endIndex = fixes.length - 2; index < endIndex; index++) {
    const fix = fixes[index];
    const { x: x4, y: y4 } = fixes[index + 2];
    fix.x = centerWeight * x2 + innerWeight * (x1 + x3) + outerWeight * (x0 + x4);
    fix.y = centerWeight * y2 + innerWeight * (y1 + y3) + outerWeight * (y0 + y4);
    x0 = x1;
    x1 = x2;
    x2 = x3;
    x3 = x4;
    y0 = y1;
    y1 = y2;
    y2 = y3;
    y3 = y4;
  }
}

/** Low-pass filters evenly spaced positions with a strength that increases with `noiseM`. */
export function smoothPositionsInPlace(fixes: readonly Fix[], noiseM: number): void {
  const strength = (noiseM ** 2 - TOLERATED_NOISE_M ** 2) / FULL_FILTER_VARIANCE_M2;
  if (strength <= 0) return;
  for (let startIndex = 0; startIndex + WINDOW_LENGTH <= fixes.length;) {
    const endIndex = findEvenSpacingEnd(fixes, startIndex, fixes.length);
    if (endIndex - startIndex >= WINDOW_LENGTH)
      filterPositionsInPlace(fixes.slice(startIndex, endIndex), strength);
    startIndex = Math.max(startIndex + 1, endIndex - 1);
  }
}
