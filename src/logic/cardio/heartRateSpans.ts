import { roundTo } from '@/logic/math/statistics';
import type { HeartRateSample } from '@/logic/recording/recording';
import { HEART_RATE_RANGE } from '@/logic/recording/samples';
import type { TimeRange } from '@/logic/recording/timeRange';
import type { SessionStats } from '@/logic/session/sessionStats';

const MAX_HOLD_MS = 60_000;

/** The interval for which one sample holds. */
export interface HeartRateSpan extends TimeRange {
  bpm: number;
}

/** Each sample holds until the next one, for at most 60 s, and only inside the sorted, disjoint `ranges`. */
export function computeHeartRateSpans(
  samples: readonly HeartRateSample[],
  ranges: readonly TimeRange[],
): HeartRateSpan[] {
  const spans: HeartRateSpan[] = [];
  let index = 0;
  const sampleCount = samples.length;
  for (const { startT, endT } of ranges) {
    for (; index < sampleCount; index++) {
      const { t, bpm } = samples[index];
      if (t >= endT) break;
      const nextT = index + 1 < sampleCount ? samples[index + 1].t : Infinity;
      const holdEndT = nextT - t < MAX_HOLD_MS ? nextT : t + MAX_HOLD_MS;
      if (holdEndT <= startT) continue;
      spans.push({ startT: t > startT ? t : startT, endT: holdEndT < endT ? holdEndT : endT, bpm });
      // A sample that outlasts this range may also hold into the next.
      if (holdEndT > endT) break;
    }
  }
  return spans;
}

export function summarizeHeartRate(
  spans: readonly HeartRateSpan[],
): Pick<SessionStats, 'avgHr' | 'maxHr' | 'heartRateHistogram'> {
  if (spans.length === 0) return { avgHr: null, maxHr: null, heartRateHistogram: null };
  const durationsMs = new Array<number>(HEART_RATE_RANGE.max + 1).fill(0);
  for (let index = 0; index < spans.length; index++) {
    const span = spans[index];
    durationsMs[span.bpm] += span.endT - span.startT;
  }
  const recordedBpms = durationsMs.flatMap((durationMs, bpm) => (durationMs > 0 ? [bpm] : []));
  const [minBpm, maxHr] = [recordedBpms[0], recordedBpms[recordedBpms.length - 1]];
  const totalMs = durationsMs.reduce((sum, durationMs) => sum + durationMs, 0);
  return {
    avgHr: Math.round(durationsMs.reduce((sum, durationMs, bpm) => sum + durationMs * bpm, 0) / totalMs),
    maxHr,
    heartRateHistogram: {
      minBpm,
      seconds: durationsMs.slice(minBpm, maxHr + 1).map((durationMs) => roundTo(durationMs / 1000, 1)),
    },
  };
}
