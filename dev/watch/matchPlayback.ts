import { analyzeTrack } from '@/logic/analysis/trackTotals';
import type { Recording } from '@/logic/recording/recording';
import type { TimeRange } from '@/logic/recording/timeRange';
import { getRecordingRange, getTotalDurationSec, subtractRanges } from '@/logic/recording/timeRanges';
import { getDistanceInRangeM, type Track } from '@/logic/track/track';

/** A generated match, recorded up to `t`. The match goes on during a pause, as a real one does. */
export interface MatchPlayback {
  match: Recording;
  track: Track;
  phase: 'running' | 'paused' | 'ended';
  t: number;
  /** While paused, the last range is open and grows with `t`. */
  pauses: TimeRange[];
}

export function startPlayback(match: Recording): MatchPlayback {
  return { match, track: analyzeTrack(match, null).track, phase: 'running', t: 0, pauses: [] };
}

export function pausePlayback(playback: MatchPlayback): MatchPlayback {
  const { t, pauses } = playback;
  return { ...playback, phase: 'paused', pauses: [...pauses, { startT: t, endT: t }] };
}

export function resumePlayback(playback: MatchPlayback): MatchPlayback {
  return { ...playback, phase: 'running' };
}

export function endPlayback(playback: MatchPlayback): MatchPlayback {
  const { phase, pauses } = playback;
  if (phase !== 'paused') return { ...playback, phase: 'ended' };
  return { ...playback, phase: 'ended', t: pauses[pauses.length - 1].startT, pauses: pauses.slice(0, -1) };
}

/** Ends the playback when the match is over. */
export function advancePlayback(playback: MatchPlayback, stepMs: number): MatchPlayback {
  const { endT } = getRecordingRange(playback.match);
  const t = Math.min(playback.t + stepMs, endT);
  const pauses = playback.pauses.map((pause, index) =>
    playback.phase === 'paused' && index === playback.pauses.length - 1 ? { ...pause, endT: t } : pause,
  );
  const advanced = { ...playback, t, pauses };
  return t === endT ? endPlayback(advanced) : advanced;
}

function getActiveRanges({ t, pauses }: MatchPlayback): TimeRange[] {
  return subtractRanges({ startT: 0, endT: t }, pauses);
}

export function getLiveMetrics(playback: MatchPlayback) {
  const { match, track, t } = playback;
  const activeRanges = getActiveRanges(playback);
  const distanceM = activeRanges.reduce((sum, range) => sum + getDistanceInRangeM(track, range), 0);
  return {
    elapsedSec: getTotalDurationSec(activeRanges),
    bpm: match.heartRates.findLast((sample) => sample.t <= t)?.bpm ?? null,
    distanceM: match.locations.length > 0 ? distanceM : null,
  };
}

/** Moves `recording` in time so that it lasts `durationMs` and ends at `endedAtMs`. */
export function shiftRecording(recording: Recording, durationMs: number, endedAtMs: number): Recording {
  return {
    ...recording,
    startedAt: new Date(endedAtMs - durationMs).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
  };
}

export function createPlayedRecording(playback: MatchPlayback, endedAtMs: number): Recording {
  const { match, t, pauses } = playback;
  const activeRanges = getActiveRanges(playback);
  const isRecorded = (sample: { t: number }) =>
    activeRanges.some(({ startT, endT }) => sample.t >= startT && sample.t <= endT);
  const activeFraction = (getTotalDurationSec(activeRanges) * 1000) / getRecordingRange(match).endT;
  return {
    ...shiftRecording(match, t, endedAtMs),
    calories: Math.round((match.calories ?? 0) * activeFraction),
    pauses,
    locations: match.locations.filter(isRecorded),
    heartRates: match.heartRates.filter(isRecorded),
  };
}
