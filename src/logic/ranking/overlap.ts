/** Two sessions that overlap by at least this ratio cover the same game. */
const MIN_SAME_GAME_OVERLAP_RATIO = 0.7;

/** An interval in epoch milliseconds. */
export interface EpochInterval {
  startMs: number;
  endMs: number;
}

/** Returns the share, from 0 to 1, of the shorter interval that lies inside the other. */
export function computeOverlapRatio(first: EpochInterval, second: EpochInterval): number {
  const overlapMs = Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs);
  if (overlapMs <= 0) return 0;
  return overlapMs / Math.min(first.endMs - first.startMs, second.endMs - second.startMs);
}

export function hasSameGameOverlap(first: EpochInterval, second: EpochInterval): boolean {
  return computeOverlapRatio(first, second) >= MIN_SAME_GAME_OVERLAP_RATIO;
}
