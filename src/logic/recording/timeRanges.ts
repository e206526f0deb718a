import type { Recording } from './recording';
import type { TimeRange } from './timeRange';

export function getRecordingRange(recording: Pick<Recording, 'startedAt' | 'endedAt'>): TimeRange {
  return { startT: 0, endT: Date.parse(recording.endedAt) - Date.parse(recording.startedAt) };
}

/** Returns the non-empty parts of `ranges` that lie inside `bounds`, with their other fields. */
export function clipRanges<Range extends TimeRange>(ranges: readonly Range[], bounds: TimeRange): Range[] {
  return ranges
    .map((range) => ({
      ...range,
      startT: Math.max(range.startT, bounds.startT),
      endT: Math.min(range.endT, bounds.endT),
    }))
    .filter((range) => range.endT > range.startT);
}

/** Sorts `ranges` and joins those that overlap or are at most `maxGapMs` apart. */
export function mergeRanges(ranges: readonly TimeRange[], maxGapMs = 0): TimeRange[] {
  const merged: TimeRange[] = [];
  for (const { startT, endT } of [...ranges].sort((a, b) => a.startT - b.startT)) {
    const previous = merged[merged.length - 1];
    if (previous && startT - previous.endT <= maxGapMs) previous.endT = Math.max(previous.endT, endT);
    else merged.push({ startT, endT });
  }
  return merged;
}

/** Returns the parts of `bounds` that none of the sorted, disjoint `ranges` covers. */
export function subtractRanges(bounds: TimeRange, ranges: readonly TimeRange[]): TimeRange[] {
  const remainder: TimeRange[] = [];
  let startT = bounds.startT;
  for (const range of clipRanges(ranges, bounds)) {
    if (range.startT > startT) remainder.push({ startT, endT: range.startT });
    startT = range.endT;
  }
  if (bounds.endT > startT) remainder.push({ startT, endT: bounds.endT });
  return remainder;
}

/** Returns those of `ranges` that start inside `bounds`, whole. */
export function selectRangesStartingIn<Range extends TimeRange>(
  ranges: readonly Range[],
  bounds: TimeRange,
): Range[] {
  return ranges.filter(({ startT }) => startT >= bounds.startT && startT < bounds.endT);
}

export function getDurationMs({ startT, endT }: TimeRange): number {
  return endT - startT;
}

export function getTotalDurationSec(ranges: readonly TimeRange[]): number {
  return ranges.reduce((sumMs, range) => sumMs + range.endT - range.startT, 0) / 1000;
}

/** Clips `trim` to the recording. A trim that leaves nothing is ignored. */
export function getTrimmedRange(
  recording: Pick<Recording, 'startedAt' | 'endedAt'>,
  trim: TimeRange | null,
): TimeRange {
  const recordingRange = getRecordingRange(recording);
  return (trim && clipRanges([recordingRange], trim)[0]) ?? recordingRange;
}

/** Divides `range` into consecutive intervals of `intervalMs`; the last may be shorter. */
export function divideRange({ startT, endT }: TimeRange, intervalMs: number): TimeRange[] {
  // The tolerance keeps a rounding error in `intervalMs` from adding an empty interval.
  const intervalCount = endT > startT ? Math.ceil((endT - startT) / intervalMs - 1e-9) : 0;
  return Array.from({ length: intervalCount }, (_, index) => ({
    startT: startT + index * intervalMs,
    endT: Math.min(endT, startT + (index + 1) * intervalMs),
  }));
}
