import type { TrackView } from '@/logic/pitch/trackView';
import type { Recording } from '@/logic/recording/recording';
import { subtractRanges } from '@/logic/recording/timeRanges';
import { buildTrack } from '@/logic/track/buildTrack';
import type { GameAnalysis } from './analyzeRecording';

/** Puts a teammate's positions on the player's clock, frame and periods, so that one `t` serves both tracks. */
export function createTeammateView(
  { startedAt, frame, pitch, periods }: GameAnalysis,
  teammate: Pick<Recording, 'startedAt' | 'locations' | 'pauses'>,
): TrackView {
  const offsetMs = Date.parse(teammate.startedAt) - Date.parse(startedAt);
  const locations = teammate.locations.map((sample) => ({ ...sample, t: sample.t + offsetMs }));
  const pauses = teammate.pauses.map(({ startT, endT }) => ({
    startT: startT + offsetMs,
    endT: endT + offsetMs,
  }));
  const activeRanges = subtractRanges({ startT: -Infinity, endT: Infinity }, pauses);
  return { track: buildTrack(locations, activeRanges), frame, pitch, periods };
}
