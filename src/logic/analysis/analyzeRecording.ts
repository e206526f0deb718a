import { computeHeartRateSpans, summarizeHeartRate } from '@/logic/cardio/heartRateSpans';
import type { HeartRateSpan } from '@/logic/cardio/heartRateSpans';
import { createThumbnail } from '@/logic/heatmap/thumbnail';
import { detectBreak } from '@/logic/periods/detectBreak';
import { fitPeriodsToRange, hasRotation, orientPeriods } from '@/logic/periods/periods';
import { fitUnmarkedFrame } from '@/logic/pitch/fitFrame';
import { getPitchFrame } from '@/logic/pitch/pitchCorners';
import { findCandidatePitches, selectPitch } from '@/logic/pitch/selectPitch';
import { computeZoneDistanceM } from '@/logic/pitch/thirds';
import { projectTrackToView } from '@/logic/pitch/trackView';
import type { TrackView } from '@/logic/pitch/trackView';
import type { Recording } from '@/logic/recording/recording';
import type { TimeRange } from '@/logic/recording/timeRange';
import {
  clipRanges,
  getRecordingRange,
  getTotalDurationSec,
  subtractRanges,
} from '@/logic/recording/timeRanges';
import type { SessionStats } from '@/logic/session/sessionStats';
import { isSprintCountReliable } from '@/logic/track/sprintReliability';
import { getDistanceInRangeM } from '@/logic/track/track';
import type { AnalysisInputs } from './analysisInputs';
import { ANALYSIS_VERSION, getAnalysisInputKey } from './analysisInputs';
import { analyzeTrack } from './trackTotals';

export type { AnalysisInputs };

/** The Firestore rules refuse a longer list. `sprintCount` is not limited. */
const MAX_STORED_SPRINT_COUNT = 3000;

/** Without GPS, `stats.centroid` is null and the track is empty. */
export interface GameAnalysis extends TrackView {
  stats: SessionStats;
  startedAt: string;
  /** The recording after the trim. */
  range: TimeRange;
  /** `range` without its pauses. */
  activeRanges: TimeRange[];
  heartRateSpans: HeartRateSpan[];
}

function scaleDeviceCalories(recording: Recording, activeRanges: readonly TimeRange[]): number | null {
  if (recording.calories === undefined) return null;
  const recordedSec = getTotalDurationSec(subtractRanges(getRecordingRange(recording), recording.pauses));
  return Math.round(
    recording.calories * (recordedSec > 0 ? getTotalDurationSec(activeRanges) / recordedSec : 1),
  );
}

/** Turns a recording from `parseRecording` or `decodeRecording` into a session's stats and drawable track. */
export function analyzeRecording(
  recording: Recording,
  { trim = null, periods: editedPeriods = null, pitches = [] }: Partial<AnalysisInputs> = {},
): GameAnalysis {
  const { id, startedAt } = recording;
  const { range, activeRanges, track, sprints, totals } = analyzeTrack(recording, trim);

  const fittedPeriods = editedPeriods?.length ? fitPeriodsToRange(editedPeriods, range) : null;
  const detectedBreak = fittedPeriods ? null : detectBreak(track, range, activeRanges);
  const playRanges = fittedPeriods ?? (detectedBreak ? subtractRanges(range, [detectedBreak]) : [range]);
  const pitch = selectPitch(id, findCandidatePitches(id, totals.centroid, pitches), track, playRanges);
  const frame = pitch ? getPitchFrame(pitch) : fitUnmarkedFrame(track, playRanges);
  const periods = fittedPeriods?.every(hasRotation) ? fittedPeriods : orientPeriods(track, frame, playRanges);
  const view = { track, pitch, frame, periods };
  const framePositions = projectTrackToView(view);
  const heartRateSpans = computeHeartRateSpans(recording.heartRates, activeRanges);

  const stats: SessionStats = {
    analysisVersion: ANALYSIS_VERSION,
    inputKey: getAnalysisInputKey({ id, trim, periods: editedPeriods, stats: totals }, pitches),
    ...totals,
    sprints: sprints.slice(0, MAX_STORED_SPRINT_COUNT),
    isSprintCountReliable: isSprintCountReliable(track, totals.durationSec),
    ...summarizeHeartRate(heartRateSpans),
    deviceCalories: scaleDeviceCalories(recording, activeRanges),
    pitchId: pitch?.id ?? null,
    zoneDistanceM: pitch && computeZoneDistanceM(track, framePositions, frame.width),
    periods: periods.map(({ startT, endT, isRotated }) => ({
      startT,
      endT,
      isRotated,
      distanceM: Math.round(getDistanceInRangeM(track, { startT, endT })),
      durationSec: Math.round(getTotalDurationSec(clipRanges(activeRanges, { startT, endT }))),
    })),
    thumbnail: totals.centroid && createThumbnail(view, framePositions),
  };
  return { ...view, stats, startedAt, range, activeRanges, heartRateSpans };
}
