import type { LatLon } from '@/logic/geo/latLon';
import { fitUnmarkedFrame } from '@/logic/pitch/fitFrame';
import { projectFromFrame } from '@/logic/pitch/frame';
import { getPlayRanges, projectTrackToView } from '@/logic/pitch/trackView';
import type { TrackView } from '@/logic/pitch/trackView';
import type { TimeRange } from '@/logic/recording/timeRange';
import type { ContourLevel, HeatmapContours } from './contours';
import { computeContours } from './contours';
import { computeDensityGrid, computeSampleWeights } from './densityGrid';

const INNER_COLUMN_COUNT = 34;

/** Computes the heatmap of the play in `range` (default: all of it) in the view's frame. The break is left out. */
export function computeFrameContours(view: TrackView, range?: TimeRange): HeatmapContours {
  const weights = computeSampleWeights(view.track, getPlayRanges(view, range));
  const grid = computeDensityGrid(projectTrackToView(view), weights, view.frame, INNER_COLUMN_COUNT);
  return computeContours(grid, view.frame);
}

/** Computes the heatmap where it lies on the ground, with no period turned. */
export function computeMapContours(view: TrackView, range?: TimeRange): ContourLevel<LatLon>[] {
  const frame = fitUnmarkedFrame(view.track, view.periods);
  return computeFrameContours({ ...view, pitch: null, frame }, range).levels.map(({ level, polygons }) => ({
    level,
    polygons: polygons.map((rings) =>
      rings.map((ring) => ring.map((point) => projectFromFrame(frame, point))),
    ),
  }));
}
