import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import type { Point } from '@/logic/geo/projection';
import { computeFrameContours, computeMapContours } from '@/logic/heatmap/trackContours';
import { summarizeRange } from '@/logic/movement/movement';
import { computeAveragePosition, getFramePath, getMapPath } from '@/logic/pitch/paths';
import type { Sprint } from '@/logic/session/sessionStats';
import type { MapCircle, MapPolygon, MapPolyline } from '@/services/map/mapView';
import { getHeatRgba } from '@/theme/heatColor';
import { turfColors } from '@/theme/tokens';

/** Lets the satellite image show through the edges of the heatmap. */
const MAP_HEAT_OPACITY = 0.5;
const MAP_SPRINT_WIDTH = 1.5;
/** The radius of a sprint's end dot, as a share of the frame's width. */
const MAP_DOT_RADIUS_RATIO = 0.008;

export interface SprintPath {
  sprint: Sprint;
  points: Point[];
}

/** Caches the results of `compute` for as long as the analysis is, so that no tab or filter repeats them. */
function memoizeByPeriod<Result>(compute: (analysis: GameAnalysis, periodIndex: number | null) => Result) {
  const resultsByAnalysis = new WeakMap<GameAnalysis, Map<number | null, Result>>();
  return (analysis: GameAnalysis, periodIndex: number | null = null): Result => {
    const results = resultsByAnalysis.get(analysis) ?? new Map<number | null, Result>();
    const result = results.get(periodIndex) ?? compute(analysis, periodIndex);
    resultsByAnalysis.set(analysis, results.set(periodIndex, result));
    return result;
  };
}

/** Returns what the Pitch view draws for one period, or for the full game. */
export const getPitchLayers = memoizeByPeriod((analysis, periodIndex) => {
  const period = periodIndex === null ? undefined : analysis.periods[periodIndex];
  const summary = period ? summarizeRange(analysis, period) : analysis.stats;
  return {
    summary,
    playRanges: period ? [period] : analysis.periods,
    contours: computeFrameContours(analysis, period),
    averagePosition: computeAveragePosition(analysis, period),
    sprintPaths: summary.sprints.map((sprint): SprintPath => ({
      sprint,
      points: getFramePath(analysis, sprint),
    })),
  };
});

/** Returns the overlays of the satellite map, in latitude and longitude. */
export const getSatelliteLayers = memoizeByPeriod((analysis) => {
  const { track, frame, pitch, stats } = analysis;
  const levels = computeMapContours(analysis);
  const sprintPaths = stats.sprints.map((sprint) => getMapPath(track, sprint));
  const outermostRings = levels[0]?.polygons.flatMap(([ring]) => ring) ?? [];
  return {
    initialCoordinates: [
      stats.centroid ?? track.projection.origin,
      ...outermostRings,
      ...(pitch?.corners ?? []),
    ],
    polygons: levels.flatMap(({ level, polygons }) =>
      polygons.map(([coordinates, ...holes]): MapPolygon => ({
        coordinates,
        holes,
        fillColor: getHeatRgba(level, MAP_HEAT_OPACITY),
      })),
    ),
    sprintOverlays: {
      polylines: sprintPaths.map((coordinates): MapPolyline => ({
        coordinates,
        color: turfColors.sprint,
        width: MAP_SPRINT_WIDTH,
      })),
      circles: sprintPaths.map((path): MapCircle => ({
        center: path[path.length - 1],
        radiusM: frame.width * MAP_DOT_RADIUS_RATIO,
        fillColor: turfColors.sprint,
      })),
    },
  };
});
