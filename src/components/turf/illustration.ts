import { computeContours, type HeatmapContours } from '@/logic/heatmap/contours';

export const ILLUSTRATION_FRAME = { width: 105, height: 68, isPitch: true };

const COLUMN_COUNT = 42;
const ROW_COUNT = 28;

/** Gaussian peaks, in grid cells. */
const PEAKS = [
  { x: 23, y: 19, radius: 3.6, weight: 0.85 },
  { x: 19, y: 12.5, radius: 3.2, weight: 0.5 },
  { x: 30, y: 16, radius: 3, weight: 0.36 },
  { x: 13, y: 17, radius: 3, weight: 0.3 },
  { x: 33, y: 11, radius: 2.2, weight: 0.24 },
];

/** Returns a synthetic heatmap for illustrations and locked previews. */
export function computeIllustrationContours(): HeatmapContours {
  const values = Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => {
    const columnIndex = index % COLUMN_COUNT;
    const rowIndex = Math.floor(index / COLUMN_COUNT);
    return PEAKS.reduce(
      (sum, { x, y, radius, weight }) =>
        sum + weight * Math.exp(-((columnIndex - x) ** 2 + (rowIndex - y) ** 2) / (2 * radius ** 2)),
      0,
    );
  });
  return computeContours({ columnCount: COLUMN_COUNT, rowCount: ROW_COUNT, values }, ILLUSTRATION_FRAME);
}
