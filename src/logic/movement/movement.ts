import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { summarizeHeartRate } from '@/logic/cardio/heartRateSpans';
import { sumByBand } from '@/logic/math/statistics';
import type { TimeRange } from '@/logic/recording/timeRange';
import {
  clipRanges,
  divideRange,
  getTotalDurationSec,
  selectRangesStartingIn,
} from '@/logic/recording/timeRanges';
import type { Sprint } from '@/logic/session/sessionStats';
import { computePeakSpeedMps, SPRINT_SPEED_MPS } from '@/logic/track/sprints';
import { computeStepDistancesM, getDistanceInRangeM } from '@/logic/track/track';

const SPEED_BAND_LOWER_BOUNDS_MPS = [0, 2, 4, SPRINT_SPEED_MPS];
const BLOCK_MS = 5 * 60 * 1000;

const HARDEST_SEARCH_STEP_MS = 5000;

export interface RangeDistance extends TimeRange {
  distanceM: number;
}

export interface RangeSummary extends RangeDistance {
  durationSec: number;
  distancePerMinuteM: number;
  peakSpeedMps: number;
  sprints: Sprint[];
  avgHr: number | null;
}

export interface HalfComparison {
  first: RangeSummary;
  second: RangeSummary;
  /** False when the game has no break and was split at its midpoint. */
  hasBreak: boolean;
  /** The change in distance per minute: -0.04 is 4 % less in the second half. Null without first-half distance. */
  paceChangeRatio: number | null;
}

type MovementSource = Pick<GameAnalysis, 'track' | 'range'>;

function measureRange({ track }: MovementSource, { startT, endT }: TimeRange): RangeDistance {
  return { startT, endT, distanceM: Math.round(getDistanceInRangeM(track, { startT, endT })) };
}

export function computeSpeedBandDistancesM({ track }: MovementSource) {
  const [walking, jogging, running, sprinting] = sumByBand(
    SPEED_BAND_LOWER_BOUNDS_MPS,
    track.speedMps,
    computeStepDistancesM(track),
  ).map(Math.round);
  return { walking, jogging, running, sprinting };
}

/** Returns the distance of each five minutes on the clock; the last block may be shorter. */
export function computeFiveMinuteBlocks(analysis: MovementSource): RangeDistance[] {
  return divideRange(analysis.range, BLOCK_MS).map((block) => measureRange(analysis, block));
}

/** Returns the rolling five minutes with the greatest distance, or null for a shorter game or no movement. */
export function findHardestFiveMinutes(analysis: MovementSource): RangeDistance | null {
  const { range } = analysis;
  let hardest: RangeDistance | null = null;
  for (let startT = range.startT; startT + BLOCK_MS <= range.endT; startT += HARDEST_SEARCH_STEP_MS) {
    const window = measureRange(analysis, { startT, endT: startT + BLOCK_MS });
    if (window.distanceM > (hardest?.distanceM ?? 0)) hardest = window;
  }
  return hardest;
}

/** Returns the mean speed of `pointCount` equal intervals. For a trim timeline, pass an untrimmed analysis. */
export function computeActivitySeries(
  { track, range }: MovementSource,
  pointCount = 120,
): (TimeRange & { speedMps: number })[] {
  return divideRange(range, (range.endT - range.startT) / pointCount).map((interval) => ({
    ...interval,
    speedMps: getDistanceInRangeM(track, interval) / getTotalDurationSec([interval]),
  }));
}

export function summarizeRange(analysis: GameAnalysis, range: TimeRange): RangeSummary {
  const measured = measureRange(analysis, range);
  const durationSec = getTotalDurationSec(clipRanges(analysis.activeRanges, range));
  return {
    ...measured,
    durationSec: Math.round(durationSec),
    distancePerMinuteM: durationSec > 0 ? (measured.distanceM * 60) / durationSec : 0,
    peakSpeedMps: computePeakSpeedMps(analysis.track, range),
    sprints: selectRangesStartingIn(analysis.stats.sprints, range),
    avgHr: summarizeHeartRate(clipRanges(analysis.heartRateSpans, range)).avgHr,
  };
}

export function compareHalves(analysis: GameAnalysis): HalfComparison {
  const { range, periods } = analysis;
  const hasBreak = periods.length > 1;
  const middleT = (range.startT + range.endT) / 2;
  const halves: TimeRange[] = hasBreak
    ? periods
    : [
        { ...range, endT: middleT },
        { ...range, startT: middleT },
      ];
  const [first, second] = halves.map((half) => summarizeRange(analysis, half));
  const paceChangeRatio =
    first.distancePerMinuteM > 0 ? second.distancePerMinuteM / first.distancePerMinuteM - 1 : null;
  return { first, second, hasBreak, paceChangeRatio };
}
