import { contours } from 'd3-contour';
import type { Point } from '@/logic/geo/projection';
import { MARGIN_CELL_COUNT } from './densityGrid';
import type { DensityGrid, FrameSize } from './densityGrid';

export const CONTOUR_LEVEL_COUNT = 40;

/** A polygon is an outer ring followed by its holes. */
export interface ContourLevel<Vertex> {
  level: number;
  polygons: Vertex[][][];
}

/** Coordinates are metres in the frame, y down. Levels are evenly spaced from 0 to 1, lowest first, and nested. */
export interface HeatmapContours extends FrameSize {
  levels: ContourLevel<Point>[];
}

/** The weights of a vertex's predecessor, itself and its two successors in the point a quarter of the way on. */
const [WEIGHT_0, WEIGHT_1, WEIGHT_2, WEIGHT_3] = [3, 7, 5, 1].map((weight) => weight / 16);

/**
 * Scales a closed ring to metres and hides the grid's corners. The weights combine a 1-2-1 average of the
 * vertices with one pass of Chaikin's algorithm, which doubles their number.
 */
function smoothRing(ring: readonly number[][], cellWidthM: number, cellHeightM: number): Point[] {
  const vertexCount = ring.length - 1;
  const blendVertices = (a: number[], b: number[], c: number[], d: number[]): Point => [
    (a[0] * WEIGHT_0 + b[0] * WEIGHT_1 + c[0] * WEIGHT_2 + d[0] * WEIGHT_3 - MARGIN_CELL_COUNT) * cellWidthM,
    (a[1] * WEIGHT_0 + b[1] * WEIGHT_1 + c[1] * WEIGHT_2 + d[1] * WEIGHT_3 - MARGIN_CELL_COUNT) * cellHeightM,
  ];
  const smoothed: Point[] = [];
  for (let index = 0; index < vertexCount; index++) {
    const previous = ring[index];
    const from = ring[(index + 1) % vertexCount];
    const to = ring[(index + 2) % vertexCount];
    const next = ring[(index + 3) % vertexCount];
    smoothed.push(blendVertices(previous, from, to, next), blendVertices(next, to, from, previous));
  }
  smoothed.push(smoothed[0]);
  return smoothed;
}

export function computeContours(
  { columnCount, rowCount, values }: DensityGrid,
  { width, height }: FrameSize,
  levelCount = CONTOUR_LEVEL_COUNT,
): HeatmapContours {
  const generator = contours().size([columnCount, rowCount]);
  const cellWidthM = width / (columnCount - 2 * MARGIN_CELL_COUNT);
  const cellHeightM = height / (rowCount - 2 * MARGIN_CELL_COUNT);
  const cells = Array.from(values);
  const levels = Array.from({ length: levelCount }, (_, index) => {
    const level = (index + 1) / (levelCount + 1);
    const polygons = generator
      .contour(cells, level)
      .coordinates.map((rings) => rings.map((ring) => smoothRing(ring, cellWidthM, cellHeightM)));
    return { level, polygons };
  });
  return { width, height, levels: levels.filter(({ polygons }) => polygons.length > 0) };
}
