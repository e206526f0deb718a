import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { memoizeByIdentity } from '@/logic/cache/memoizeByIdentity';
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
/** A sample of the overlays' vertices is enough to fit the camera, which adds a margin. */
const FRAMING_VERTEX_STEP = 4;
/** Only this many of the longest sprints are drawn at full weight, so that the heatmap stays visible under 40 sprints. */
const PROMINENT_SPRINT_COUNT = 10;
/** `width` is in points, and `dotRadiusRatio` is a share of the frame's width. */
const MAP_SPRINT_STYLES = {
  prominent: { color: turfColors.sprint, width: 1.8, dotRadiusRatio: 0.011 },
  minor: { color: `${turfColors.sprint}99`, width: 1, dotRadiusRatio: 0.007 },
};

type SprintWeight = keyof typeof MAP_SPRINT_STYLES;

export interface SprintPath {
  sprint: Sprint;
  points: Point[];
  weight: SprintWeight;
}

function assignSprintWeights(sprints: readonly Sprint[]): { sprint: Sprint; weight: SprintWeight }[] {
  const longestSprints = [...sprints]
    .sort((a, b) => b.distanceM - a.distanceM)
    .slice(0, PROMINENT_SPRINT_COUNT);
  return sprints.map((sprint) => ({
    sprint,
    weight: longestSprints.includes(sprint) ? 'prominent' : 'minor',
  }));
}

/** Caches the results of `compute` for as long as the analysis is, so that no tab or filter repeats them. */
function memoizeByPeriod<Result>(compute: (analysis: GameAnalysis, periodIndex: number | null) => Result) {
  const getResults = memoizeByIdentity(() => new Map<number | null, Result>());
  return (analysis: GameAnalysis, periodIndex: number | null = null): Result => {
    const results = getResults(analysis);
    const result = results.get(periodIndex) ?? compute(analysis, periodIndex);
    results.set(periodIndex, result);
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
    sprintPaths: assignSprintWeights(summary.sprints).map(({ sprint, weight }): SprintPath => ({
      sprint,
      weight,
      points: getFramePath(analysis, sprint),
    })),
  };
});

/** Returns the overlays of the satellite map, in latitude and longitude. */
export const getSatelliteLayers = memoizeByPeriod((analysis) => {
  const { track, frame, stats } = analysis;
  const polygons = computeMapContours(analysis).flatMap(({ level, polygons: levelPolygons }) =>
    levelPolygons.map(([coordinates, ...holes]): MapPolygon => ({
      coordinates,
      holes,
      fillColor: getHeatRgba(level, MAP_HEAT_OPACITY),
    })),
  );
  const polylines: MapPolyline[] = [];
  const circles: MapCircle[] = [];
  for (const { sprint, weight } of assignSprintWeights(stats.sprints)) {
    const { color, width, dotRadiusRatio } = MAP_SPRINT_STYLES[weight];
    const coordinates = getMapPath(track, sprint);
    polylines.push({ coordinates, color, width });
    circles.push({
      center: coordinates[coordinates.length - 1],
      radiusM: frame.width * dotRadiusRatio,
      fillColor: color,
    });
  }
  return {
    initialCoordinates: [
      stats.centroid ?? track.projection.origin,
      ...[...polygons, ...polylines].flatMap(({ coordinates }) =>
        coordinates.filter((_, index) => index % FRAMING_VERTEX_STEP === 0),
      ),
    ],
    polygons,
    sprintOverlays: { polylines, circles },
  };
});
