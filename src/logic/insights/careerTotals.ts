import { type CardioProfile, computeCardioStats } from '@/logic/cardio/cardioStats';
import { getDistanceM, getPeakSpeedMps } from '@/logic/history/recordedValues';
import type { Session } from '@/logic/session/session';

type Values = (number | null)[];

function reduceRecordedValues(
  values: Values,
  combineValues: (first: number, second: number) => number,
): number | null {
  const recordedValues = values.filter((value) => value !== null);
  return recordedValues.length === 0 ? null : recordedValues.reduce(combineValues);
}

const sumRecordedValues = (values: Values) => reduceRecordedValues(values, (first, second) => first + second);
const findRecordedMax = (values: Values) =>
  reduceRecordedValues(values, (first, second) => Math.max(first, second));

/** A total is null when no game measured it. */
export function computeCareerTotals(games: readonly Session[], profile: CardioProfile) {
  return {
    gameCount: games.length,
    durationSec: games.reduce((sum, { stats }) => sum + stats.durationSec, 0),
    distanceM: sumRecordedValues(games.map(getDistanceM)),
    peakSpeedMps: findRecordedMax(games.map(getPeakSpeedMps)),
    sprintCount: sumRecordedValues(games.map(({ stats }) => stats.centroid && stats.sprintCount)),
    calories: sumRecordedValues(
      games.map((game) => game.stats.deviceCalories ?? computeCardioStats(game, profile).calories),
    ),
    areCaloriesEstimated: games.some(
      ({ stats }) => stats.deviceCalories === null && stats.heartRateHistogram !== null,
    ),
  };
}
