import type { TrackView } from '@/logic/pitch/trackView';
import type { Recording } from '@/logic/recording/recording';
import { buildTrack } from '@/logic/track/buildTrack';
import type { GameAnalysis } from './analyzeRecording';

/** Puts a teammate's positions on the player's clock, frame and periods, so that one `t` serves both tracks. */
export function createTeammateView(
  { startedAt, frame, pitch, periods }: GameAnalysis,
  teammate: Pick<Recording, 'startedAt' | 'locations'>,
): TrackView {
  const offsetMs = Date.parse(teammate.startedAt) - Date.parse(startedAt);
  const locations = teammate.locations.map((sample) => ({ ...sample, t: sample.t + offsetMs }));
  return { track: buildTrack(locations, [{ startT: -Infinity, endT: Infinity }]), frame, pitch, periods };
}
