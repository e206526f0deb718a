import { projectToLatLon } from '@/logic/geo/projection';
import { roundTo } from '@/logic/math/statistics';
import type { Recording } from '@/logic/recording/recording';
import type { TimeRange } from '@/logic/recording/timeRange';
import { getTotalDurationSec, getTrimmedRange, subtractRanges } from '@/logic/recording/timeRanges';
import type { SessionStats } from '@/logic/session/sessionStats';
import { buildTrack } from '@/logic/track/buildTrack';
import { computePeakSpeedMps, detectSprints } from '@/logic/track/sprints';
import { getDistanceInRangeM } from '@/logic/track/track';
import type { Track } from '@/logic/track/track';
import { computeMedianPoint, isTrackPitchSized } from '@/logic/track/trackShape';

export type TrackTotals = Pick<
  SessionStats,
  'durationSec' | 'distanceM' | 'peakSpeedMps' | 'sprintCount' | 'centroid' | 'isPitchSized'
>;

function computeCentroid(track: Track): TrackTotals['centroid'] {
  if (track.t.length === 0) return null;
  const { lat, lon } = projectToLatLon(track.projection, computeMedianPoint(track));
  return { lat: roundTo(lat, 6), lon: roundTo(lon, 6) };
}

/** The part of the analysis that the phone and the server share. */
export function analyzeTrack(recording: Recording, trim: TimeRange | null) {
  const range = getTrimmedRange(recording, trim);
  const activeRanges = subtractRanges(range, recording.pauses);
  const track = buildTrack(recording.locations, activeRanges);
  const sprints = detectSprints(track);
  const totals: TrackTotals = {
    durationSec: Math.round(getTotalDurationSec(activeRanges)),
    distanceM: Math.round(getDistanceInRangeM(track, range)),
    peakSpeedMps: Math.max(
      computePeakSpeedMps(track, range),
      ...sprints.map((sprint) => sprint.peakSpeedMps),
    ),
    sprintCount: sprints.length,
    centroid: computeCentroid(track),
    isPitchSized: isTrackPitchSized(track, range),
  };
  return { range, activeRanges, track, sprints, totals };
}

export function computeTrackTotals(recording: Recording, trim: TimeRange | null): TrackTotals {
  return analyzeTrack(recording, trim).totals;
}
