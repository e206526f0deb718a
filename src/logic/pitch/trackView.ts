import type { LatLon } from '@/logic/geo/latLon';
import type { Point } from '@/logic/geo/projection';
import { getPeriodAt } from '@/logic/periods/periods';
import type { TimeRange } from '@/logic/recording/timeRange';
import { clipRanges } from '@/logic/recording/timeRanges';
import type { Period } from '@/logic/session/sessionStats';
import { findSampleIndexes } from '@/logic/track/track';
import type { Positions, Track } from '@/logic/track/track';
import type { Frame } from './frame';
import { orientFrame, projectColumnsToFrame, projectToFrame } from './frame';
import type { Pitch } from './pitch';

/** A track and the frame in which it is drawn: the pitch, or unmarked turf around the track. */
export interface TrackView {
  track: Track;
  pitch: Pitch | null;
  frame: Frame;
  periods: Period[];
}

/** Periods are turned only on a pitch: unmarked turf has no known centre to turn them about. */
export function getFrameAt({ frame, pitch, periods }: TrackView, t: number): Frame {
  return orientFrame(frame, pitch !== null && getPeriodAt(periods, t).isRotated);
}

export function projectToView(view: TrackView, position: LatLon, t: number): Point {
  return projectToFrame(getFrameAt(view, t), position);
}

/** Returns every sample of the track in the frame, each period turned so that the attack is to the right. */
export function projectTrackToView(view: TrackView): Positions {
  const { track, periods } = view;
  const firstFrame = getFrameAt(view, periods[0].startT);
  const { x, y } = projectColumnsToFrame(firstFrame, track.projection, track);
  const lastStartT = periods[periods.length - 1].startT;
  if (getFrameAt(view, lastStartT).angleRad !== firstFrame.angleRad) {
    const { startIndex } = findSampleIndexes(track, { startT: lastStartT, endT: Infinity });
    for (let index = startIndex; index < x.length; index++) {
      x[index] = firstFrame.width - x[index];
      y[index] = firstFrame.height - y[index];
    }
  }
  return { t: track.t, x, y };
}

/** Returns the periods, or their parts inside `range`. */
export function getPlayRanges({ periods }: TrackView, range?: TimeRange): TimeRange[] {
  return range ? clipRanges(periods, range) : periods;
}
