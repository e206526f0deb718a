import type { LatLon } from '@/logic/geo/latLon';
import { createLocalProjection, getDistanceM, wrapLongitude } from '@/logic/geo/projection';
import { computeMedian } from '@/logic/math/statistics';
import type { LocationSample } from '@/logic/recording/recording';
import type { TimeRange } from '@/logic/recording/timeRange';
import { removeExcursions } from './excursions';
import { type Fix, isRunningSpeed, MAX_GAP_MS, MAX_SPEED_MPS } from './fix';
import { removeRepeatedFixes } from './repeatedFixes';

const MAX_ACCURACY_M = 20;
/** A chain, the fixes between two jumps, is an outlier unless it reaches both of these. */
const MIN_CHAIN_LENGTH = 5;
const MIN_CHAIN_DURATION_MS = 10_000;
/** How far a receiver's solution may shift at once and still belong to the same game. */
const MAX_SHIFT_M = 100;
/** Above a footballer's hardest change of direction. */
const MAX_ACCELERATION_MPS2 = 8;
const POSITION_TOLERANCE_M = 1;
const MEDIAN_SAMPLE_COUNT = 200;
const MIN_RUNNING_SAMPLE_COUNT = 8;

/**
 * Returns the median position at which the player ran, from an evenly spaced subset. The median of all fixes
 * would be at home when the watch is left running there for longer than the game.
 */
function estimatePlayPosition(fixes: readonly Fix[]): LatLon {
  const stride = Math.ceil(fixes.length / MEDIAN_SAMPLE_COUNT);
  const samples: LatLon[] = [];
  const runningSamples: LatLon[] = [];
  for (let index = 0; index < fixes.length; index += stride) {
    const { sample } = fixes[index];
    const next = fixes[index + 1]?.sample;
    samples.push(sample);
    if (next && isRunningSpeed((getDistanceM(sample, next) * 1000) / (next.t - sample.t))) {
      runningSamples.push(sample);
    }
  }
  const subset = runningSamples.length >= MIN_RUNNING_SAMPLE_COUNT ? runningSamples : samples;
  // Longitudes are unwrapped around the middle one, so the antimeridian splits no game.
  const referenceLon = subset.map(({ lon }) => lon).sort((a, b) => a - b)[subset.length >> 1];
  const lonOffset = computeMedian(subset.map(({ lon }) => wrapLongitude(lon - referenceLon)));
  return { lat: computeMedian(subset.map(({ lat }) => lat)), lon: wrapLongitude(referenceLon + lonOffset) };
}

/** Selects the fixes inside `activeRanges` that pass the accuracy filter. Exactly (0, 0) means no fix. */
function selectAccurateFixes(
  locations: readonly LocationSample[],
  activeRanges: readonly TimeRange[],
): Fix[] {
  const fixes: Fix[] = [];
  let index = 0;
  activeRanges.forEach(({ startT, endT }, rangeIndex) => {
    for (; index < locations.length && locations[index].t <= endT; index++) {
      const sample = locations[index];
      if (sample.t < startT || (sample.accuracyM ?? 0) > MAX_ACCURACY_M) continue;
      if (sample.lat !== 0 || sample.lon !== 0) fixes.push({ t: sample.t, x: 0, y: 0, rangeIndex, sample });
    }
  });
  return fixes;
}

/** Sets each fix's x and y in a projection around the play, and returns that projection. */
function projectFixes(fixes: readonly Fix[]) {
  const origin = fixes.length > 0 ? estimatePlayPosition(fixes) : { lat: 0, lon: 0 };
  const projection = createLocalProjection(origin);
  const { metersPerLonDegree, metersPerLatDegree } = projection;
  for (let index = 0; index < fixes.length; index++) {
    const fix = fixes[index];
    fix.x = wrapLongitude(fix.sample.lon - origin.lon) * metersPerLonDegree;
    fix.y = (fix.sample.lat - origin.lat) * metersPerLatDegree;
  }
  return projection;
}

function isReachable(from: Fix, to: Fix, toleranceM = 0): boolean {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const maxDistanceM = (MAX_SPEED_MPS * (to.t - from.t)) / 1000 + toleranceM;
  return dx * dx + dy * dy <= maxDistanceM * maxDistanceM;
}

/** Removes each fix that lies further from the line between its neighbours than a player can swerve. */
function removeSpikes(fixes: readonly Fix[]): Fix[] {
  const excessRatios = new Float64Array(fixes.length);
  const suspectIndexes: number[] = [];
  for (let index = 1; index < fixes.length - 1; index++) {
    const previous = fixes[index - 1];
    const fix = fixes[index];
    const next = fixes[index + 1];
    const beforeSec = (fix.t - previous.t) / 1000;
    const afterSec = (next.t - fix.t) / 1000;
    const fraction = beforeSec / (beforeSec + afterSec);
    const dx = fix.x - previous.x - (next.x - previous.x) * fraction;
    const dy = fix.y - previous.y - (next.y - previous.y) * fraction;
    const limitM = POSITION_TOLERANCE_M + (MAX_ACCELERATION_MPS2 * beforeSec * afterSec) / 2;
    excessRatios[index] = (dx * dx + dy * dy) / (limitM * limitM);
    if (excessRatios[index] > 1) suspectIndexes.push(index);
  }
  // A spike also moves its neighbours' lines, so only the worst of adjacent suspects is removed.
  const isSpike = (index: number) =>
    excessRatios[index] >= Math.max(excessRatios[index - 1], excessRatios[index + 1]);
  const boundaries = [-1, ...suspectIndexes.filter(isSpike)];
  return joinChains(
    boundaries.map((spikeIndex, index) => fixes.slice(spikeIndex + 1, boundaries[index + 1])),
  );
}

function splitFixes(fixes: readonly Fix[], isConnected: (from: Fix, to: Fix) => boolean): Fix[][] {
  const groups: Fix[][] = [];
  let startIndex = 0;
  for (let index = 1; index <= fixes.length; index++) {
    if (index < fixes.length && isConnected(fixes[index - 1], fixes[index])) continue;
    groups.push(fixes.slice(startIndex, index));
    startIndex = index;
  }
  return groups;
}

/**
 * Keeps the chains that the player can reach, working outwards from the one nearest the play.
 * Starting from the first fix instead would anchor on a receiver's cold start.
 */
function selectReachableChains(chains: readonly Fix[][]): Fix[][] {
  const offsetsM = chains.map((chain) => Math.hypot(chain[chain.length >> 1].x, chain[chain.length >> 1].y));
  const anchorIndex = offsetsM.indexOf(Math.min(...offsetsM));
  const selected = [chains[anchorIndex]];
  for (const chain of chains.slice(0, anchorIndex).reverse()) {
    if (isReachable(chain[chain.length - 1], selected[0][0], MAX_SHIFT_M)) selected.unshift(chain);
  }
  for (const chain of chains.slice(anchorIndex + 1)) {
    const previous = selected[selected.length - 1];
    if (isReachable(previous[previous.length - 1], chain[0], MAX_SHIFT_M)) selected.push(chain);
  }
  return selected;
}

function joinChains(chains: readonly Fix[][]): Fix[] {
  return ([] as Fix[]).concat(...chains);
}

/** Applies the accuracy and 12 m/s filters, and splits what remains at pauses, long gaps and jumps. */
export function filterFixes(locations: readonly LocationSample[], activeRanges: readonly TimeRange[]) {
  const accurateFixes = selectAccurateFixes(locations, activeRanges);
  let projection = projectFixes(accurateFixes);
  const chains = splitFixes(
    removeExcursions(removeSpikes(removeRepeatedFixes(accurateFixes))),
    isReachable,
  ).filter(
    (chain) =>
      chain.length >= MIN_CHAIN_LENGTH && chain[chain.length - 1].t - chain[0].t >= MIN_CHAIN_DURATION_MS,
  );

  // Without a chain (a drive, or a few fixes) the positions still tell where the recording was made.
  let fixes = accurateFixes;
  if (chains.length > 0) {
    const chainedFixes = joinChains(chains);
    if (chainedFixes.length < accurateFixes.length / 2) projection = projectFixes(chainedFixes);
    fixes = joinChains(selectReachableChains(chains));
  }
  const fixGroups = splitFixes(
    fixes,
    (from, to) => from.rangeIndex === to.rangeIndex && to.t - from.t <= MAX_GAP_MS && isReachable(from, to),
  );
  return { projection, fixGroups };
}
