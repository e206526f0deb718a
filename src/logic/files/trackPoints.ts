import type { HeartRateSample, LocationSample } from '@/logic/recording/recording';
import { RecordingError } from '@/logic/recording/RecordingError';
import type { TimeRange } from '@/logic/recording/timeRange';
import { mergeRanges } from '@/logic/recording/timeRanges';
import type { Activity } from './activity';

/** One sample of a file, at `t` in epoch milliseconds. It can lack a position, a heart rate or both. */
export interface TrackPoint extends Partial<LocationSample> {
  t: number;
  bpm?: number;
}

/** Returns the times of the earliest and the latest of `points`, which can be in any order. */
export function getTimeRange(points: TrackPoint[]): TimeRange {
  let startT = Infinity;
  let endT = -Infinity;
  for (const { t } of points) {
    if (t < startT) startT = t;
    if (t > endT) endT = t;
  }
  return { startT, endT };
}

/** Returns the intervals between `segments` that none of them covers. */
export function findSegmentGaps(segments: TrackPoint[][]): TimeRange[] {
  const ranges = mergeRanges(segments.filter((segment) => segment.length > 0).map(getTimeRange));
  return ranges.slice(1).map((range, index) => ({ startT: ranges[index].endT, endT: range.startT }));
}

export function splitTrackPoints(points: TrackPoint[]): Pick<Activity, 'locations' | 'heartRates'> {
  return {
    locations: points.filter(
      (point): point is LocationSample => point.lat !== undefined && point.lon !== undefined,
    ),
    heartRates: points.filter((point): point is HeartRateSample => point.bpm !== undefined),
  };
}

export function createNoTimedPointsError(): RecordingError {
  return new RecordingError(
    'the file must contain a track point with a time',
    'This file has no points with a time, so it looks like a planned route, not a recorded game.',
  );
}
