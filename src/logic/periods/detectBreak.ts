import type { TimeRange } from '@/logic/recording/timeRange';
import { clipRanges, getDurationMs, getTotalDurationSec, subtractRanges } from '@/logic/recording/timeRanges';
import { getDistanceInRangeM, interpolatePoint } from '@/logic/track/track';
import type { Track } from '@/logic/track/track';

const MIN_PAUSE_BREAK_MS = 60_000;
/** Longer than a stoppage for a goal or a substitution. */
const MIN_REST_BREAK_MS = 180_000;
const MIN_PERIOD_SEC = 300;
/** The shorter period's least share of the play, which distinguishes half-time from a late start or an early substitution. */
const MIN_PERIOD_FRACTION = 0.3;
/** A longer spell is no more likely to be half-time: it may as well be one on the bench. */
const TYPICAL_BREAK_MS = 600_000;
const BIN_MS = 10_000;
/** A bin counts towards a rest when its distance is below this share of the game's mean. */
const REST_DISTANCE_RATIO = 0.5;
/** The walks to and from the touchline belong to the break. */
const WALK_SPEED_RANGE_MPS = { min: 0.6, max: 2 };
const WALK_STEP_MS = 10_000;
const MAX_WALK_MS = 90_000;

/** Returns the spells whose bins are on balance below the rest threshold, so a short walk does not end one. */
function findRests(track: Track, range: TimeRange, activeSec: number): TimeRange[] {
  const thresholdM = (REST_DISTANCE_RATIO * getDistanceInRangeM(track, range) * BIN_MS) / (activeSec * 1000);
  const rests: TimeRange[] = [];
  let rest = { startT: range.startT, endT: range.startT };
  let score = 0;
  let bestScore = 0;
  for (let startT = range.startT; startT < range.endT; startT += BIN_MS) {
    const endT = Math.min(startT + BIN_MS, range.endT);
    score += thresholdM - getDistanceInRangeM(track, { startT, endT });
    if (score > bestScore) [bestScore, rest.endT] = [score, endT];
    if (score <= Math.max(0, bestScore - (thresholdM * MIN_REST_BREAK_MS) / BIN_MS) || endT === range.endT) {
      if (rest.endT - rest.startT >= MIN_REST_BREAK_MS) rests.push(rest);
      rest = { startT: endT, endT };
      score = bestScore = 0;
    }
  }
  return rests;
}

/** Follows a direct walk away from the position at `restT`, forwards or backwards in time, and returns its far end. */
function findWalkEndT(track: Track, restT: number, stepMs: number): number {
  const [restX, restY] = interpolatePoint(track, restT);
  let walkEndT = restT;
  let offsetM = 0;
  for (let t = restT + stepMs; Math.abs(t - restT) <= MAX_WALK_MS; t += stepMs) {
    const [x, y] = interpolatePoint(track, t);
    const gainM = Math.hypot(x - restX, y - restY) - offsetM;
    const stepM = Math.abs(getDistanceInRangeM(track, { startT: walkEndT, endT: t }));
    const stepSec = WALK_STEP_MS / 1000;
    if (gainM < WALK_SPEED_RANGE_MPS.min * stepSec || stepM > WALK_SPEED_RANGE_MPS.max * stepSec) break;
    walkEndT = t;
    offsetM += gainM;
  }
  return walkEndT;
}

/** Scores a candidate by its duration and by how evenly it divides the play. 0 rules it out. */
function scoreBreak(candidate: TimeRange, activeRanges: readonly TimeRange[]): number {
  const periodsSec = [
    { startT: -Infinity, endT: candidate.startT },
    { startT: candidate.endT, endT: Infinity },
  ].map((period) => getTotalDurationSec(clipRanges(activeRanges, period)));
  const [shorterSec, longerSec] = periodsSec.sort((a, b) => a - b);
  if (shorterSec < Math.max(MIN_PERIOD_SEC, MIN_PERIOD_FRACTION * (shorterSec + longerSec))) return 0;
  return Math.min(getDurationMs(candidate), TYPICAL_BREAK_MS) * (shorterSec / longerSec) ** 2;
}

function selectBreak(candidates: readonly TimeRange[], activeRanges: readonly TimeRange[]) {
  return candidates
    .map((candidate) => ({ ...candidate, score: scoreBreak(candidate, activeRanges) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .at(0);
}

/** Returns the half-time break: a long pause or rest that leaves two periods of similar length. */
export function detectBreak(
  track: Track,
  range: TimeRange,
  activeRanges: readonly TimeRange[],
): TimeRange | null {
  const pauses = subtractRanges(range, activeRanges).filter(
    (pause) => getDurationMs(pause) >= MIN_PAUSE_BREAK_MS,
  );
  const pause = selectBreak(pauses, activeRanges);
  // The time after the last fix, such as the drive home, is not play.
  const trackedRange = { ...range, endT: track.t[track.t.length - 1] ?? range.startT };
  const trackedRanges = clipRanges(activeRanges, trackedRange);
  const rest = selectBreak(findRests(track, trackedRange, getTotalDurationSec(trackedRanges)), trackedRanges);
  // The player's own pause gives exact times, unless a rest is far more likely to be the break.
  if (pause && pause.score >= (rest?.score ?? 0) / 2) return { startT: pause.startT, endT: pause.endT };
  if (!rest) return null;
  return {
    startT: findWalkEndT(track, rest.startT, -WALK_STEP_MS),
    endT: findWalkEndT(track, rest.endT, WALK_STEP_MS),
  };
}
