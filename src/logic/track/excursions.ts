import { type Fix, getChordSpeedMps, isRunningSpeed, MAX_GAP_MS } from './fix';

/** No two points of the largest pitch are further apart. */
const SITE_RADIUS_M = 165;
const MIN_ON_SITE_FRACTION = 2 / 3;
/** No amateur keeps up the lower speed in a straight line for this long. Above the upper one, the position jumped. */
const VEHICLE = { minSpeedMps: 6, maxSpeedMps: 60, minDurationMs: 30_000 };
/** A vehicle needs at most this long between its parking space and the edge of the site. */
const VEHICLE_MARGIN_MS = 60_000;

const isOnSite = ({ x, y }: Fix) => x * x + y * y <= SITE_RADIUS_M * SITE_RADIUS_M;

/** Distinguishes a game from a run on the road, which is not filtered. */
function isRunningMostlyOnSite(fixes: readonly Fix[]): boolean {
  const runningFixes = fixes.filter(
    (fix, index) => index > 0 && isRunningSpeed(getChordSpeedMps(fixes[index - 1], fix)),
  );
  return runningFixes.filter(isOnSite).length > MIN_ON_SITE_FRACTION * runningFixes.length;
}

function hasVehicleSpeed(fixes: readonly Fix[]): boolean {
  let fromIndex = 0;
  for (let index = 1; index < fixes.length; index++) {
    const [previous, fix] = [fixes[index - 1], fixes[index]];
    if (previous.rangeIndex !== fix.rangeIndex || getChordSpeedMps(previous, fix) > VEHICLE.maxSpeedMps) {
      fromIndex = index;
    } else if (fix.t - fixes[fromIndex].t >= VEHICLE.minDurationMs) {
      if (getChordSpeedMps(fixes[fromIndex], fix) >= VEHICLE.minSpeedMps) return true;
      fromIndex++;
    }
  }
  return false;
}

/** True when the player did not pause, and yet no fixes lead from one to the other. */
function isUntrackedStep(from: Fix | undefined, to: Fix | undefined): boolean {
  return !!from && !!to && from.rangeIndex === to.rangeIndex && to.t - from.t > MAX_GAP_MS;
}

/**
 * An excursion is a run of fixes off the site around the projection's origin. This removes those made in a
 * vehicle (the drive home) and those that no fixes connect with the game (a receiver's last known position).
 * A walk, and play elsewhere after a pause, are kept.
 */
export function removeExcursions(fixes: Fix[]): Fix[] {
  if (fixes.every(isOnSite) || !isRunningMostlyOnSite(fixes)) return fixes;
  const isRemoved = new Uint8Array(fixes.length);
  for (let startIndex = 0, endIndex = 1; startIndex < fixes.length; startIndex = endIndex++) {
    if (isOnSite(fixes[startIndex])) continue;
    while (endIndex < fixes.length && !isOnSite(fixes[endIndex])) endIndex++;
    const [first, last] = [fixes[startIndex], fixes[endIndex - 1]];
    const isInMargin = (fix: Fix | undefined, edge: Fix) =>
      fix?.rangeIndex === edge.rangeIndex && Math.abs(fix.t - edge.t) <= VEHICLE_MARGIN_MS;
    let [marginStartIndex, marginEndIndex] = [startIndex, endIndex];
    while (isInMargin(fixes[marginStartIndex - 1], first)) marginStartIndex--;
    while (isInMargin(fixes[marginEndIndex], last)) marginEndIndex++;

    if (hasVehicleSpeed(fixes.slice(marginStartIndex, marginEndIndex))) {
      isRemoved.fill(1, marginStartIndex, marginEndIndex);
    } else if (isUntrackedStep(fixes[startIndex - 1], first) || isUntrackedStep(last, fixes[endIndex])) {
      isRemoved.fill(1, startIndex, endIndex);
    }
  }
  return fixes.filter((_, index) => !isRemoved[index]);
}
