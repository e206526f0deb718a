import type { TrackView } from '@/logic/pitch/trackView';
import type { TimeRange } from '@/logic/recording/timeRange';
import { clipRanges, divideRange } from '@/logic/recording/timeRanges';

const TRACK_WINDOW_MS = 10 * 60_000;

/**
 * Returns the periods of `ownView`, cut to the time from when the player and a teammate are first both
 * tracked until they last are. Returns the whole periods when there is no such time.
 */
export function getSharedReplayRanges(ownView: TrackView, teammateViews: readonly TrackView[]): TimeRange[] {
  const getBounds = (views: readonly TrackView[]) => {
    const times = views.map(({ track }) => track.t).filter((t) => t.length > 0);
    return {
      startT: Math.min(...times.map((t) => t[0])),
      endT: Math.max(...times.map((t) => t[t.length - 1])),
    };
  };
  const ranges = clipRanges(clipRanges(ownView.periods, getBounds([ownView])), getBounds(teammateViews));
  return ranges.length > 0 ? ranges : ownView.periods;
}

/** Divides each of `ranges` into equal windows of about ten minutes, in which two tracks are still legible. */
export function divideIntoTrackWindows(ranges: readonly TimeRange[]): TimeRange[] {
  return ranges.flatMap((range) => {
    const durationMs = range.endT - range.startT;
    return divideRange(range, durationMs / Math.max(1, Math.round(durationMs / TRACK_WINDOW_MS)));
  });
}
