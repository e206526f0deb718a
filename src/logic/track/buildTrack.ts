import type { LocationSample } from '@/logic/recording/recording';
import type { TimeRange } from '@/logic/recording/timeRange';
import { filterFixes } from './filterFixes';
import { type Fix, getChordSpeedMps, MAX_SPEED_MPS } from './fix';
import { estimatePositionNoiseM, smoothPositionsInPlace } from './positionNoise';
import { computeSpeeds } from './speed';
import type { Segment, Track } from './track';

/** Over a longer step, the speeds at its ends say less about its length than its end positions do. */
const MAX_INTEGRATED_STEP_MS = { deviceSpeed: 10_000, derivedSpeed: 3000 };
/** An odometer that does not advance for this long, while the player moves at this speed, has stalled. */
const MIN_STALL = { durationMs: 30_000, speedMps: 1 };

/** A field counts as recorded when most fixes have it and it is not always 0. */
function hasDeviceField(fixGroups: readonly Fix[][], field: 'speedMps' | 'distanceM'): boolean {
  let balance = 0;
  let hasNonZeroValue = false;
  for (const fixes of fixGroups) {
    for (let index = 0; index < fixes.length; index++) {
      const value = fixes[index].sample[field];
      balance += value === undefined ? -1 : 1;
      if (value) hasNonZeroValue = true;
    }
  }
  return hasNonZeroValue && balance > 0;
}

/**
 * Returns the length of each step from the device's odometer, which may update less often than the fixes.
 * While it is stalled, the lengths are those of `integratedStepsM`.
 */
function readDeviceSteps(fixes: readonly Fix[], integratedStepsM: Float64Array): Float64Array {
  const stepsM = new Float64Array(fixes.length);
  let previousM = fixes[0].sample.distanceM;
  let previousIndex = 0;
  let integratedM = 0;
  for (let index = 1; index < fixes.length; index++) {
    const { t, distanceM = previousM } = fixes[index].sample;
    integratedM += integratedStepsM[index];
    if (distanceM === previousM && index < fixes.length - 1) continue;
    const elapsedMs = t - fixes[previousIndex].t;
    if (elapsedMs > MIN_STALL.durationMs && integratedM > (MIN_STALL.speedMps * elapsedMs) / 1000) {
      stepsM.set(integratedStepsM.subarray(previousIndex + 1, index + 1), previousIndex + 1);
    } else if (distanceM !== undefined && previousM !== undefined && distanceM > previousM) {
      stepsM[index] = Math.min(distanceM - previousM, (MAX_SPEED_MPS * elapsedMs) / 1000);
    }
    previousM = distanceM;
    previousIndex = index;
    integratedM = 0;
  }
  return stepsM;
}

function integrateSteps(fixes: readonly Fix[], speeds: Float64Array, maxStepMs: number): Float64Array {
  const stepsM = new Float64Array(fixes.length);
  for (let index = 1; index < fixes.length; index++) {
    const stepMs = fixes[index].t - fixes[index - 1].t;
    const meanSpeedMps = (speeds[index - 1] + speeds[index]) / 2;
    const isGap = stepMs > maxStepMs && meanSpeedMps > 0;
    stepsM[index] =
      ((isGap ? getChordSpeedMps(fixes[index - 1], fixes[index]) : meanSpeedMps) * stepMs) / 1000;
  }
  return stepsM;
}

export function buildTrack(locations: readonly LocationSample[], activeRanges: readonly TimeRange[]): Track {
  const { projection, fixGroups } = filterFixes(locations, activeRanges);
  const hasDeviceSpeed = hasDeviceField(fixGroups, 'speedMps');
  const hasDeviceDistance = hasDeviceField(fixGroups, 'distanceM');
  const positionNoiseM = hasDeviceSpeed ? 0 : estimatePositionNoiseM(fixGroups);
  const maxStepMs = MAX_INTEGRATED_STEP_MS[hasDeviceSpeed ? 'deviceSpeed' : 'derivedSpeed'];
  const sampleCount = fixGroups.reduce((count, fixes) => count + fixes.length, 0);
  const [t, x, y, speedMps, cumulativeDistanceM] = Array.from(
    { length: 5 },
    () => new Float64Array(sampleCount),
  );

  const segments: Segment[] = [];
  let sampleIndex = 0;
  let distanceM = 0;
  for (const fixes of fixGroups) {
    smoothPositionsInPlace(fixes, positionNoiseM);
    const speeds = computeSpeeds(fixes, hasDeviceSpeed);
    const integratedStepsM = integrateSteps(fixes, speeds, maxStepMs);
    const stepsM = hasDeviceDistance ? readDeviceSteps(fixes, integratedStepsM) : integratedStepsM;
    segments.push({ startIndex: sampleIndex, endIndex: sampleIndex + fixes.length });
    speedMps.set(speeds, sampleIndex);
    for (let index = 0; index < fixes.length; index++, sampleIndex++) {
      const fix = fixes[index];
      distanceM += stepsM[index];
      t[sampleIndex] = fix.t;
      x[sampleIndex] = fix.x;
      y[sampleIndex] = fix.y;
      cumulativeDistanceM[sampleIndex] = distanceM;
    }
  }
  return { projection, segments, t, x, y, speedMps, cumulativeDistanceM, hasDeviceSpeed, positionNoiseM };
}
