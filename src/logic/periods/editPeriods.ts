import type { TrackView } from '@/logic/pitch/trackView';
import type { TimeRange } from '@/logic/recording/timeRange';
import type { Period } from '@/logic/session/sessionStats';
import { orientPeriods } from './periods';

/** Returns the periods with the break moved, added or (for null) removed. Existing periods keep their ends. */
export function replaceBreak({ track, frame, periods }: TrackView, breakRange: TimeRange | null): Period[] {
  const [first] = periods;
  const { endT, isRotated: isLastRotated } = periods[periods.length - 1];
  if (!breakRange) return [{ startT: first.startT, endT, isRotated: first.isRotated }];
  const [detectedFirst, detectedSecond] = orientPeriods(track, frame, [
    { startT: first.startT, endT: breakRange.startT },
    { startT: breakRange.endT, endT },
  ]);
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
