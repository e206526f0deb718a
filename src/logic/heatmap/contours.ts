import { contours } from 'd3-contour';
import type { Point } from '@/logic/geo/projection';
import { MARGIN_CELL_COUNT } from './densityGrid';
import type { DensityGrid, FrameSize } from './densityGrid';

export const CONTOUR_LEVEL_COUNT = 24;

/** A polygon is an outer ring followed by its holes. */
export interface ContourLevel<Vertex> {
  level: number;
  polygons: Vertex[][][];
}

/** Coordinates are metres in the frame, y down. Levels are in 0..1, lowest first, and nest inside each other. */
export interface HeatmapContours extends FrameSize {
  levels: ContourLevel<Point>[];
}

/** Rounds the corners of a closed ring with one pass of Chaikin's algorithm, and scales it to metres. */
function smoothRing(ring: readonly number[][], cellWidthM: number, cellHeightM: number): Point[] {
  const smoothed: Point[] = [];
  for (let index = 1; index < ring.length; index++) {
    const fromX = (ring[index - 1][0] - MARGIN_CELL_COUNT) * cellWidthM;
    const fromY = (ring[index - 1][1] - MARGIN_CELL_COUNT) * cellHeightM;
    const toX = (ring[index][0] - MARGIN_CELL_COUNT) * cellWidthM;
    const toY = (ring[index][1] - MARGIN_CELL_COUNT) * cellHeightM;
    smoothed.push(
      [0.75 * fromX + 0.25 * toX, 0.75 * fromY + 0.25 * toY],
      [0.25 * fromX + 0.75 * toX, 0.25 * fromY + 0.75 * toY],
    );
  }
  smoothed.push(smoothed[0]);
  return smoothed;
}

export function computeContours(
  { columnCount, rowCount, values }: DensityGrid,
  { width, height }: FrameSize,
): HeatmapContours {
  const generator = contours().size([columnCount, rowCount]);
  const cellWidthM = width / (columnCount - 2 * MARGIN_CELL_COUNT);
  const cellHeightM = height / (rowCount - 2 * MARGIN_CELL_COUNT);
  const cells = Array.from(values);
  const levels = Array.from({ length: CONTOUR_LEVEL_COUNT }, (_, index) => {
    const level = (index + 1) / (CONTOUR_LEVEL_COUNT + 1);
    const polygons = generator
      .contour(cells, level)
      .coordinates.map((rings) => rings.map((ring) => smoothRing(ring, cellWidthM, cellHeightM)));
    return { level, polygons };
  });
  return { width, height, levels: levels.filter(({ polygons }) => polygons.length > 0) };
}
