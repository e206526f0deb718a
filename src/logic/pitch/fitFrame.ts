import type { LatLon } from '@/logic/geo/latLon';
import { projectToLatLon } from '@/logic/geo/projection';
import { clamp, computeQuantiles } from '@/logic/math/statistics';
import type { TimeRange } from '@/logic/recording/timeRange';
import { findSampleIndexes } from '@/logic/track/track';
import type { Track } from '@/logic/track/track';
import {
  computeExtent,
  computeMedianPoint,
  computePrincipalAngleRad,
  samplePositions,
} from '@/logic/track/trackShape';
import type { Frame } from './frame';
import { createFrame, getFrameCorners } from './frame';
import { PITCH_LENGTH_RANGE_M, PITCH_WIDTH_RANGE_M } from './pitchCorners';

const UNMARKED_ASPECT_RATIO = 3 / 2;
const UNMARKED_MARGIN_RATIO = 1.35;
const UNMARKED_TAIL_FRACTION = 0.01;
const MIN_UNMARKED_WIDTH_M = 24;
/** Players reach the lines only a few times in a game, so the pitch takes almost every position. */
const PITCH_TAIL_FRACTION = 0.002;
/** Pitches are seldom narrower than this share of their length, even when a player keeps to one side. */
const MIN_PITCH_WIDTH_RATIO = 0.6;
const RUN_DURATION_MS = 10_000;
/** The core of the play is the circle around the median position that holds this share of the positions. */
const CORE_FRACTION = 0.8;
const MAX_CORE_RADIUS_M = PITCH_LENGTH_RANGE_M.max;

/**
 * Play flows between the goals, so the pitch's length is the main axis of the player's runs. The main axis
 * of the positions would be a diagonal for a wide player who swaps ends.
 */
function estimatePlayAngleRad(track: Track, playRanges: readonly TimeRange[]): number {
  const { t, x, y } = track;
  const runs = { x: [] as number[], y: [] as number[] };
  for (const range of playRanges) {
    const { startIndex, endIndex } = findSampleIndexes(track, range);
    for (let fromIndex = startIndex, index = startIndex; index < endIndex; index++) {
      if (t[index] - t[fromIndex] < RUN_DURATION_MS) continue;
      const [east, north] = [x[index] - x[fromIndex], y[index] - y[fromIndex]];
      // Both directions count, so that a run in one direction only still has an axis.
      runs.x.push(east, -east);
      runs.y.push(north, -north);
      fromIndex = index;
    }
  }
  return computePrincipalAngleRad(runs);
}

/** Narrows `range` to the first and last position in the core of its play, which cuts off the walk from the car. */
function excludeApproach(track: Track, range: TimeRange): TimeRange {
  const points = samplePositions(track, [range]);
  if (points.x.length === 0) return range;
  const [centerX, centerY] = computeMedianPoint(points);
  const getOffsetM = (x: number, y: number) => Math.hypot(x - centerX, y - centerY);
  const offsetsM = points.x.map((x, index) => getOffsetM(x, points.y[index]));
  const [coreRadiusM] = computeQuantiles(offsetsM, [CORE_FRACTION]);
  // A run or a drive has no core, and is framed whole.
  if (coreRadiusM > MAX_CORE_RADIUS_M) return range;
  const isOutsideCore = (index: number) => getOffsetM(track.x[index], track.y[index]) > coreRadiusM;
  let { startIndex, endIndex } = findSampleIndexes(track, range);
  while (isOutsideCore(startIndex)) startIndex++;
  while (isOutsideCore(endIndex - 1)) endIndex--;
  return { startT: track.t[startIndex], endT: track.t[endIndex - 1] };
}

/** Returns the rectangle along the play's axis that leaves out `tailFraction` of the positions on each side. */
function fitRectangle(track: Track, periods: readonly TimeRange[], tailFraction: number): Frame {
  const playRanges = periods.map((period) => excludeApproach(track, period));
  const points = samplePositions(track, playRanges);
  if (points.x.length === 0) return createFrame(track.projection.origin, 0, 0, 0);
  const angleRad = estimatePlayAngleRad(track, playRanges);
  const along = computeExtent(points, angleRad, tailFraction);
  const across = computeExtent(points, angleRad + Math.PI / 2, tailFraction);
  const [cos, sin] = [Math.cos(angleRad), Math.sin(angleRad)];
  const center = projectToLatLon(track.projection, [
    along.middleM * cos - across.middleM * sin,
    along.middleM * sin + across.middleM * cos,
  ]);
  return along.sizeM >= across.sizeM
    ? createFrame(center, angleRad, along.sizeM, across.sizeM)
    : createFrame(center, angleRad + Math.PI / 2, across.sizeM, along.sizeM);
}

/** Returns a 3:2 frame around the play, with its long axis horizontal. */
export function fitUnmarkedFrame(track: Track, playRanges: readonly TimeRange[]): Frame {
  const frame = fitRectangle(track, playRanges, UNMARKED_TAIL_FRACTION);
  const extentM = Math.max(frame.width, frame.height * UNMARKED_ASPECT_RATIO);
  const width = Math.max(MIN_UNMARKED_WIDTH_M, extentM * UNMARKED_MARGIN_RATIO);
  return { ...frame, width, height: width / UNMARKED_ASPECT_RATIO };
}

/** Returns a rectangle fitted to the play, at least a metre inside the valid sizes; no corners without GPS. */
export function suggestPitchCorners({
  track,
  periods,
}: {
  track: Track;
  periods: readonly TimeRange[];
}): LatLon[] {
  if (track.t.length === 0) return [];
  const frame = fitRectangle(track, periods, PITCH_TAIL_FRACTION);
  const width = clamp(frame.width, PITCH_LENGTH_RANGE_M.min + 1, PITCH_LENGTH_RANGE_M.max - 1);
  const minHeight = Math.max(PITCH_WIDTH_RANGE_M.min + 1, width * MIN_PITCH_WIDTH_RATIO);
  const height = clamp(frame.height, minHeight, Math.min(width, PITCH_WIDTH_RANGE_M.max) - 1);
  return getFrameCorners({ ...frame, width, height });
}
