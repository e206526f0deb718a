import type { LatLon } from '@/logic/geo/latLon';
import { projectToLatLon } from '@/logic/geo/projection';
import type { Point } from '@/logic/geo/projection';
import { computeSampleWeights } from '@/logic/heatmap/densityGrid';
import type { TimeRange } from '@/logic/recording/timeRange';
import { clipRanges } from '@/logic/recording/timeRanges';
import { findSampleIndexes, getPositionAt, interpolatePoint } from '@/logic/track/track';
import type { Track } from '@/logic/track/track';
import { projectToFrame } from './frame';
import type { TrackView } from './trackView';
import { getFrameAt, getPlayRanges, projectToView, projectTrackToView } from './trackView';

const MAX_PATH_POINT_COUNT = 1500;
const MIN_PATH_SPACING_M = 2;

/** Returns the positions from the start of `range` to its end, skipping those within `spacingM` of the last one. */
export function getMapPath(track: Track, range: TimeRange, spacingM = 0): LatLon[] {
  if (track.t.length === 0) return [];
  const { startIndex, endIndex } = findSampleIndexes(track, range);
  const points = [interpolatePoint(track, range.startT)];
  let [lastX, lastY] = points[0];
  for (let index = startIndex; index < endIndex; index++) {
    if (Math.hypot(track.x[index] - lastX, track.y[index] - lastY) <= spacingM) continue;
    lastX = track.x[index];
    lastY = track.y[index];
    points.push([lastX, lastY]);
  }
  if (track.t[endIndex - 1] !== range.endT || spacingM > 0) points.push(interpolatePoint(track, range.endT));
  return points.map((point) => projectToLatLon(track.projection, point));
}

/** Returns the path of a short range, such as a sprint or a replay's tail, in the frame of its start. */
export function getFramePath(view: TrackView, range: TimeRange, spacingM = 0): Point[] {
  const frame = getFrameAt(view, range.startT);
  return getMapPath(view.track, range, spacingM).map((position) => projectToFrame(frame, position));
}

function mapSegments<Path>(
  view: TrackView,
  range: TimeRange | undefined,
  getPath: (range: TimeRange, spacingM: number) => Path,
): Path[] {
  const { t, segments, cumulativeDistanceM } = view.track;
  const spacingM = Math.max(MIN_PATH_SPACING_M, cumulativeDistanceM[t.length - 1] / MAX_PATH_POINT_COUNT);
  const segmentRanges = segments.map(({ startIndex, endIndex }) => ({
    startT: t[startIndex],
    endT: t[endIndex - 1],
  }));
  return getPlayRanges(view, range)
    .flatMap((playRange) => clipRanges(segmentRanges, playRange))
    .map((pathRange) => getPath(pathRange, spacingM));
}

/** Returns the play as polylines of about 1,500 points in all, split at pauses, gaps and the break. */
export function getSimplifiedMapPaths(view: TrackView, range?: TimeRange): LatLon[][] {
  return mapSegments(view, range, (pathRange, spacingM) => getMapPath(view.track, pathRange, spacingM));
}

export function getSimplifiedFramePaths(view: TrackView, range?: TimeRange): Point[][] {
  return mapSegments(view, range, (pathRange, spacingM) => getFramePath(view, pathRange, spacingM));
}

/** Returns the position for a replay, or null while the player is not tracked. */
export function getFramePositionAt(view: TrackView, t: number): Point | null {
  const position = getPositionAt(view.track, t);
  return position && projectToView(view, position, t);
}

/** Returns the mean position with the heatmap's weights, or null without samples. */
export function computeAveragePosition(view: TrackView, range?: TimeRange): Point | null {
  const weights = computeSampleWeights(view.track, getPlayRanges(view, range));
  const { x, y } = projectTrackToView(view);
  let [sumX, sumY, totalWeight] = [0, 0, 0];
  for (let index = 0; index < weights.length; index++) {
    sumX += x[index] * weights[index];
    sumY += y[index] * weights[index];
    totalWeight += weights[index];
  }
  return totalWeight > 0 ? [sumX / totalWeight, sumY / totalWeight] : null;
}
