import type { Point } from '@/logic/geo/projection';
import { findFloorIndex } from '@/logic/math/statistics';
import { projectColumnsToFrame } from '@/logic/pitch/frame';
import type { Frame } from '@/logic/pitch/frame';
import type { TimeRange } from '@/logic/recording/timeRange';
import { clipRanges } from '@/logic/recording/timeRanges';
import type { EditedPeriod, Period } from '@/logic/session/sessionStats';
import type { Track } from '@/logic/track/track';
import { computeMedianPoint, samplePositions } from '@/logic/track/trackShape';

const OPENING_MS = 5 * 60 * 1000;
/** The distance from the halfway line, as a share of the length, that shows which end a player favours. */
const MIN_CLEAR_DEPTH_RATIO = 0.07;

/** Returns the median position relative to the frame's centre, or the centre without samples. */
function computeMedianOffset(track: Track, frame: Frame, range: TimeRange): Point {
  const points = samplePositions(track, [range]);
  if (points.x.length === 0) return [0, 0];
  const [x, y] = computeMedianPoint(projectColumnsToFrame(frame, track.projection, points));
  return [x - frame.width / 2, y - frame.height / 2];
}

/**
 * Defence is the end nearer the first five minutes of positions. The second period has swapped ends when
 * its median position lies on the opposite side of the centre from the first period's. Players change wings,
 * so the side of the pitch counts only for those who stay near the halfway line.
 */
export function orientPeriods(track: Track, frame: Frame, ranges: readonly TimeRange[]): Period[] {
  const openingStartT = Math.max(ranges[0].startT, track.t[0] ?? 0);
  const opening = { startT: openingStartT, endT: Math.min(ranges[0].endT, openingStartT + OPENING_MS) };
  const isFirstRotated = computeMedianOffset(track, frame, opening)[0] > 0;
  if (ranges.length === 1) return [{ ...ranges[0], isRotated: isFirstRotated }];
  const [first, second] = ranges.map((range) => computeMedianOffset(track, frame, range));
  const isDepthClear = Math.abs(first[0] * second[0]) >= (MIN_CLEAR_DEPTH_RATIO * frame.width) ** 2;
  const areEndsSwapped = first[0] * second[0] + (isDepthClear ? 0 : first[1] * second[1]) < 0;
  return [
    { ...ranges[0], isRotated: isFirstRotated },
    { ...ranges[1], isRotated: isFirstRotated !== areEndsSwapped },
  ];
}

/** Fits the player's periods to the trimmed range: ordered, disjoint, and reaching both of its ends. */
export function fitPeriodsToRange(periods: readonly EditedPeriod[], range: TimeRange): EditedPeriod[] {
  const [first, second] = clipRanges(periods, range).sort((a, b) => a.startT - b.startT);
  if (!first) return [{ ...range, isRotated: periods[0].isRotated }];
  if (!second || second.endT <= first.endT) return [{ ...range, isRotated: first.isRotated }];
  return [
    { ...first, startT: range.startT },
    { ...second, startT: Math.max(second.startT, first.endT), endT: range.endT },
  ];
}

export function hasRotation(period: EditedPeriod): period is Period {
  return period.isRotated !== null;
}

/** Returns the period that holds `t`. A break belongs to the period before it. */
export function getPeriodAt<Range extends TimeRange>(periods: readonly Range[], t: number): Range {
  const startTimes = periods.map((period) => period.startT);
  return periods[Math.max(0, findFloorIndex(startTimes, t))];
}

export function getBreak(periods: readonly TimeRange[]): TimeRange | null {
  return periods.length > 1 ? { startT: periods[0].endT, endT: periods[1].startT } : null;
}
