import { type Fix, getChordSpeedMps } from './fix';

/** A receiver that holds its position while the player stands resumes with a lower mean speed than this. */
const MIN_MOVING_SPEED_MPS = 1;

/**
 * Removes each run of fixes that repeat a position while the player moves. The receiver had no new solution,
 * and the next step would be detected as a sprint. A recording with device speed is returned unchanged.
 */
export function removeRepeatedFixes(fixes: Fix[]): Fix[] {
  const repeatedFixes = new Set<Fix>();
  let firstIndex = 0;
  for (let index = 1; index < fixes.length; index++) {
    const first = fixes[firstIndex];
    const fix = fixes[index];
    if (fix.sample.speedMps) return fixes;
    if (fix.x === first.x && fix.y === first.y && fix.rangeIndex === first.rangeIndex) continue;
    if (
      index > firstIndex + 1 &&
      fix.rangeIndex === first.rangeIndex &&
      getChordSpeedMps(first, fix) >= MIN_MOVING_SPEED_MPS
    ) {
      for (const repeated of fixes.slice(firstIndex + 1, index)) repeatedFixes.add(repeated);
    }
    firstIndex = index;
  }
  return repeatedFixes.size > 0 ? fixes.filter((fix) => !repeatedFixes.has(fix)) : fixes;
}
