import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { computeHeartRateSeries } from '@/logic/cardio/heartRateSeries';
import { computeActivitySeries } from '@/logic/movement/movement';

const LEVEL_COUNT = 72;
/** Mean speeds above this come from a vehicle, and would flatten the play beside them. */
const MAX_MEAN_SPEED_MPS = 4;
const BASELINE_BPM = 60;

export interface ActivityLevels {
  source: 'speed' | 'heartRate' | 'none';
  /** From 0 to 1, one for each equal interval of the analysed range. */
  levels: number[];
}

function normalizeLevels(values: number[]): number[] {
  const maxValue = Math.max(...values);
  return values.map((value) => (value > 0 ? value / maxValue : 0));
}

/** Measures activity by speed, or by heart rate in a game without GPS. */
export function computeActivityLevels(analysis: GameAnalysis): ActivityLevels {
  if (analysis.stats.centroid !== null) {
    const speedsMps = computeActivitySeries(analysis, LEVEL_COUNT).map(({ speedMps }) =>
      Math.min(speedMps, MAX_MEAN_SPEED_MPS),
    );
    return { source: 'speed', levels: normalizeLevels(speedsMps) };
  }
  const excessBpms = computeHeartRateSeries(analysis, LEVEL_COUNT).map(
    ({ bpm }) => (bpm ?? 0) - BASELINE_BPM,
  );
  return {
    source: analysis.stats.avgHr === null ? 'none' : 'heartRate',
    levels: normalizeLevels(excessBpms),
  };
}
