import { fromByteArray } from 'base64-js';
import { clamp } from '@/logic/math/statistics';
import type { TrackView } from '@/logic/pitch/trackView';
import type { Thumbnail } from '@/logic/session/sessionStats';
import type { Positions } from '@/logic/track/track';
import { computeDensityGrid, computeSampleWeights } from './densityGrid';

/** The number of cells inside the frame, whatever its proportions; with the margin it gives about 1 KB. */
const INNER_CELL_COUNT = 600;

export function createThumbnail(
  { track, frame, pitch, periods }: TrackView,
  positions: Positions,
): Thumbnail {
  const innerColumnCount = Math.round(Math.sqrt(INNER_CELL_COUNT * clamp(frame.width / frame.height, 1, 6)));
  const weights = computeSampleWeights(track, periods);
  const { columnCount, rowCount, values } = computeDensityGrid(positions, weights, frame, innerColumnCount);
  return {
    columnCount,
    rowCount,
    cells: fromByteArray(Uint8Array.from(values, (value) => Math.round(value * 255))),
    pitchSize: pitch && { lengthM: frame.width, widthM: frame.height },
  };
}
