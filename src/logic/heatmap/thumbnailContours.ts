import { toByteArray } from 'base64-js';
import type { Thumbnail } from '@/logic/session/sessionStats';
import { computeContours } from './contours';
import type { HeatmapContours } from './contours';

export type { HeatmapContours };

/** A thumbnail stores no size for unmarked turf, so it is drawn at this nominal one. */
const UNMARKED_SIZE = { width: 90, height: 60 };

export function computeThumbnailContours(
  { columnCount, rowCount, cells, pitchSize }: Thumbnail,
  levelCount?: number,
): HeatmapContours {
  const values = Array.from(toByteArray(cells), (byte) => byte / 255);
  const size = pitchSize ? { width: pitchSize.lengthM, height: pitchSize.widthM } : UNMARKED_SIZE;
  return computeContours({ columnCount, rowCount, values }, size, levelCount);
}
