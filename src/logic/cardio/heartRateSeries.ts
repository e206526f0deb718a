import { findFloorIndex } from '@/logic/math/statistics';
import type { TimeRange } from '@/logic/recording/timeRange';
import { divideRange } from '@/logic/recording/timeRanges';
import type { HeartRateSpan } from './heartRateSpans';

const RECOVERY_MS = 60_000;
/** A recovery starts within this share of the game's highest heart rate. */
const MIN_PEAK_FRACTION = 0.9;
/** A longer hold is a sensor dropout, which says nothing about the minute after a peak. */
const MAX_SPAN_MS = 20_000;
const SMOOTHING_RADIUS = 2;

export interface HeartRateRecovery {
  /** The start of the minute. */
  t: number;
  fromBpm: number;
  toBpm: number;
  dropBpm: number;
}

type HeartRateSource = { heartRateSpans: readonly HeartRateSpan[]; range: TimeRange };

/** Returns the time-weighted mean of each of `pointCount` equal intervals; null where there is no heart rate. */
export function computeHeartRateSeries(
  { heartRateSpans: spans, range }: HeartRateSource,
  pointCount = 120,
): (TimeRange & { bpm: number | null })[] {
  const startTimes = spans.map((span) => span.startT);
  return divideRange(range, (range.endT - range.startT) / pointCount).map(({ startT, endT }) => {
    let totalMs = 0;
    let weightedSum = 0;
    for (let index = Math.max(0, findFloorIndex(startTimes, startT)); startTimes[index] < endT; index++) {
      const overlapMs = Math.max(
        0,
        Math.min(spans[index].endT, endT) - Math.max(spans[index].startT, startT),
      );
      totalMs += overlapMs;
      weightedSum += overlapMs * spans[index].bpm;
    }
    return { startT, endT, bpm: totalMs > 0 ? Math.round(weightedSum / totalMs) : null };
  });
}

/** The median of a span and its neighbours, so that one wrong reading is neither a peak nor a recovery. */
function getSmoothedBpm(spans: readonly HeartRateSpan[], index: number): number {
  const bpms = spans
    .slice(Math.max(0, index - SMOOTHING_RADIUS), index + SMOOTHING_RADIUS + 1)
    .map((span) => span.bpm);
  return bpms.sort((a, b) => a - b)[bpms.length >> 1];
}

/** Returns the largest fall in one minute from near the game's peak, or null when the heart rate never fell. */
export function computeHeartRateRecovery({
  heartRateSpans: spans,
}: HeartRateSource): HeartRateRecovery | null {
  const bpms = spans.map((_, index) => getSmoothedBpm(spans, index));
  const minPeakBpm = MIN_PEAK_FRACTION * bpms.reduce((max, bpm) => Math.max(max, bpm), 0);
  const startTimes = spans.map((span) => span.startT);
  let best: HeartRateRecovery | null = null;
  for (let index = 0; index < spans.length; index++) {
    if (bpms[index] < minPeakBpm) continue;
    const t = startTimes[index];
    const laterIndex = findFloorIndex(startTimes, t + RECOVERY_MS);
    const later = spans[laterIndex];
    if (later.endT < t + RECOVERY_MS || later.endT - later.startT > MAX_SPAN_MS) continue;
    const dropBpm = bpms[index] - bpms[laterIndex];
    if (dropBpm > (best?.dropBpm ?? 0)) best = { t, fromBpm: bpms[index], toBpm: bpms[laterIndex], dropBpm };
  }
  return best;
}
