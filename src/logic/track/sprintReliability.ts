import type { Track } from './track';

/** A typical sprint lasts two to three seconds, and a fix every two seconds misses up to one in four. */
const MAX_STEP_MS = 1500;
const MIN_COVERED_FRACTION = 0.8;
/** The mean absolute second difference of speed at 1 Hz; real play stays well below it. */
const MAX_SPEED_ROUGHNESS_MPS = 1.2;
/** The smoothing that a higher standard deviation requires also removes short sprints. */
const MAX_POSITION_NOISE_M = 0.5;

/** False when the samples are too sparse, or their speed or positions too noisy, for the sprint count to be trusted. */
export function isSprintCountReliable(
  { t, speedMps, segments, positionNoiseM }: Track,
  durationSec: number,
): boolean {
  if (positionNoiseM > MAX_POSITION_NOISE_M) return false;
  let coveredMs = 0;
  let roughnessSumMps = 0;
  for (const { startIndex, endIndex } of segments) {
    for (let index = startIndex + 1; index < endIndex; index++) {
      const stepMs = t[index] - t[index - 1];
      if (stepMs <= MAX_STEP_MS) coveredMs += stepMs;
      if (index + 1 < endIndex) {
        roughnessSumMps += Math.abs(speedMps[index - 1] - 2 * speedMps[index] + speedMps[index + 1]);
      }
    }
  }
  return (
    coveredMs > MIN_COVERED_FRACTION * durationSec * 1000 &&
    roughnessSumMps <= MAX_SPEED_ROUGHNESS_MPS * t.length
  );
}
