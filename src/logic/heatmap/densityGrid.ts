import type { TimeRange } from '@/logic/recording/timeRange';
import { findSampleIndexes } from '@/logic/track/track';
import type { Positions, Track } from '@/logic/track/track';

/** Cells beyond each side of the frame, so that heat on a touchline fades out instead of being cut off. */
export const MARGIN_CELL_COUNT = 3;

/** Of each spell of standing still, only this much counts, so that waiting on the touchline does not dominate. */
const MAX_STANDSTILL_MS = 15_000;
/** Drift does not end a spell of standing still; leaving this radius does. */
const STANDSTILL_RADIUS_M = 5;
const MAX_SAMPLE_WEIGHT_MS = 10_000;
/** The standard deviation of the Gaussian kernel, as a share of the frame's width: 3.5 m on a full pitch. */
const BANDWIDTH_RATIO = 1 / 30;
/** Below 1, this lifts the areas of occasional play, which a linear scale hides beside the peak. */
const DENSITY_EXPONENT = 0.9;

/** Row-major values in 0..1 at the centres of cells that tile the frame and its margin. */
export interface DensityGrid {
  columnCount: number;
  rowCount: number;
  values: ArrayLike<number>;
}

export interface FrameSize {
  width: number;
  height: number;
}

/** Convolves each row with `kernel` and transposes the result, so two calls blur both axes. */
function blurAndTransposeGrid(
  values: Float64Array,
  columnCount: number,
  kernel: readonly number[],
): Float64Array {
  const rowCount = values.length / columnCount;
  const radius = kernel.length >> 1;
  const result = new Float64Array(values.length);
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const value = values[row * columnCount + column];
      if (value === 0) continue;
      const lastColumn = Math.min(columnCount - 1, column + radius);
      for (let target = Math.max(0, column - radius); target <= lastColumn; target++) {
        result[target * rowCount + row] += value * kernel[target - column + radius];
      }
    }
  }
  return result;
}

/** Scales the margin down to 0 at the grid's edge, so that no contour ends in a straight cut. */
function fadeMarginInPlace(values: Float64Array, columnCount: number, rowCount: number): void {
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const edgeDistance = Math.min(row, column, rowCount - 1 - row, columnCount - 1 - column);
      if (edgeDistance < MARGIN_CELL_COUNT)
        values[row * columnCount + column] *= edgeDistance / MARGIN_CELL_COUNT;
    }
  }
}

function createGaussianKernel(sigma: number): number[] {
  const radius = Math.ceil(3 * sigma);
  return Array.from({ length: 2 * radius + 1 }, (_, index) =>
    Math.exp(-0.5 * ((index - radius) / sigma) ** 2),
  );
}

/** Returns the time weight, in milliseconds, of each sample in `ranges`. */
export function computeSampleWeights(track: Track, ranges: readonly TimeRange[]): Float64Array {
  const { t, x, y } = track;
  const weightsMs = new Float64Array(t.length);
  for (const range of ranges) {
    const { startIndex, endIndex } = findSampleIndexes(track, range);
    let anchorIndex = startIndex;
    for (let index = startIndex; index < endIndex - 1; index++) {
      const dx = x[index] - x[anchorIndex];
      const dy = y[index] - y[anchorIndex];
      if (dx * dx + dy * dy > STANDSTILL_RADIUS_M * STANDSTILL_RADIUS_M) anchorIndex = index;
      if (t[index] - t[anchorIndex] > MAX_STANDSTILL_MS) continue;
      const stepMs = t[index + 1] - t[index];
      weightsMs[index] = stepMs < MAX_SAMPLE_WEIGHT_MS ? stepMs : MAX_SAMPLE_WEIGHT_MS;
    }
  }
  return weightsMs;
}

/** Computes the smoothed, time-weighted density of `positions`, which are in the frame's coordinates. */
export function computeDensityGrid(
  positions: Pick<Positions, 'x' | 'y'>,
  weights: Float64Array,
  { width, height }: FrameSize,
  innerColumnCount: number,
): DensityGrid {
  const innerRowCount = Math.max(1, Math.round((innerColumnCount * height) / width));
  const columnCount = innerColumnCount + 2 * MARGIN_CELL_COUNT;
  const rowCount = innerRowCount + 2 * MARGIN_CELL_COUNT;
  const columnsPerM = innerColumnCount / width;
  const rowsPerM = innerRowCount / height;
  const sums = new Float64Array(columnCount * rowCount);
  const { x, y } = positions;
  for (let index = 0; index < weights.length; index++) {
    const weight = weights[index];
    const column = x[index] * columnsPerM + (MARGIN_CELL_COUNT - 0.5);
    const row = y[index] * rowsPerM + (MARGIN_CELL_COUNT - 0.5);
    if (!(weight > 0 && column >= 1 && column < columnCount - 2 && row >= 1 && row < rowCount - 2)) continue;
    // Linear binning: the four nearest cells share the sample.
    const leftColumn = column | 0;
    const upperRow = row | 0;
    const right = column - leftColumn;
    const lowerWeight = weight * (row - upperRow);
    const upperWeight = weight - lowerWeight;
    const cell = upperRow * columnCount + leftColumn;
    sums[cell] += upperWeight * (1 - right);
    sums[cell + 1] += upperWeight * right;
    sums[cell + columnCount] += lowerWeight * (1 - right);
    sums[cell + columnCount + 1] += lowerWeight * right;
  }

  const kernel = createGaussianKernel(innerColumnCount * BANDWIDTH_RATIO);
  const density = blurAndTransposeGrid(blurAndTransposeGrid(sums, columnCount, kernel), rowCount, kernel);
  fadeMarginInPlace(density, columnCount, rowCount);
  const peak = Math.max(...density) || 1;
  return { columnCount, rowCount, values: density.map((value) => (value / peak) ** DENSITY_EXPONENT) };
}
