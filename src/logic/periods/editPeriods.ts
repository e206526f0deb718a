import type { TrackView } from '@/logic/pitch/trackView';
import type { TimeRange } from '@/logic/recording/timeRange';
import type { EditedPeriod, Period } from '@/logic/session/sessionStats';
import { orientPeriods } from './periods';

/**
 * Returns the periods with the break moved, added or (for null) removed. On a pitch, existing periods keep their
 * rotation. Unmarked turf is centred on the player's own positions, so its rotations would not hold on a later pitch.
 */
export function replaceBreak(
  { track, frame, pitch, periods }: TrackView,
  breakRange: TimeRange | null,
): EditedPeriod[] {
  const [first] = periods;
  const { endT, isRotated: isLastRotated } = periods[periods.length - 1];
  const ranges = breakRange
    ? [
        { startT: first.startT, endT: breakRange.startT },
        { startT: breakRange.endT, endT },
      ]
    : [{ startT: first.startT, endT }];
  if (!pitch) return ranges.map((range) => ({ ...range, isRotated: null }));
  if (!breakRange) return [{ ...ranges[0], isRotated: first.isRotated }];
  const [detectedFirst, detectedSecond] = orientPeriods(track, frame, ranges);
  const areEndsSwapped =
    periods.length > 1
      ? first.isRotated !== isLastRotated
      : detectedFirst.isRotated !== detectedSecond.isRotated;
  return [
    { ...detectedFirst, isRotated: first.isRotated },
    { ...detectedSecond, isRotated: first.isRotated !== areEndsSwapped },
  ];
}

/** Turns one period round, or all of them for null. */
export function swapPeriodEnds(periods: readonly Period[], periodIndex: number | null): Period[] {
  return periods.map(({ startT, endT, isRotated }, index) => ({
    startT,
    endT,
    isRotated: isRotated !== (periodIndex === null || index === periodIndex),
  }));
}
