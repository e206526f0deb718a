import { computeCardioStats } from '@/logic/cardio/cardioStats';
import { formatDistance, formatInteger, formatSpeed, joinMeasurement } from '@/logic/format/measurement';
import { computeUsualGameValue, type HistoryGame } from '@/logic/history/gameHistory';
import { computeDistancePerMinuteM, getPlayingTimeSec } from '@/logic/history/gameMetrics';
import { getDistanceM, getPeakSpeedMps, getSprintCount } from '@/logic/history/recordedValues';
import {
  type Candidate,
  convertToMinutes,
  describeChange,
  formatLengthText,
  LEVEL_DEVIATIONS,
  type ReadContext,
} from './candidate';
import type { Comparison } from './readFacts';

const PERSONAL_BEST_SCORE = 6;
const SHORT_APPEARANCE_RATIO = 0.6;
const MAX_CAMEO_MINUTES = 35;

// Estimates of how much each metric ordinarily varies between one player's games.
export const PACE_DEVIATION_RATIO = 0.05;
const TOP_SPEED_DEVIATION_RATIO = 0.06;
const EFFORT_SCORE_DEVIATION = 5;
const ATTACKING_SHARE_DEVIATION = 0.08;

interface Metric {
  getValue(game: HistoryGame): number | null;
  formatValue(value: number): string;
}

function getAttackingShare({ stats: { zoneDistanceM: zones } }: HistoryGame): number | null {
  const totalM = zones ? zones.def + zones.mid + zones.att : 0;
  return zones && totalM > 0 ? zones.att / totalM : null;
}

function createMetrics({ game, profile }: ReadContext) {
  const { units } = profile;
  return {
    distance: {
      getValue: getDistanceM,
      formatValue: (value) => joinMeasurement(formatDistance(value, units)),
    },
    topSpeed: {
      getValue: getPeakSpeedMps,
      formatValue: (value) => joinMeasurement(formatSpeed(value, units)),
    },
    sprintCount: { getValue: getSprintCount, formatValue: formatInteger },
    scaledSprintCount: {
      getValue(other) {
        const sprintCount = getSprintCount(other);
        const timeRatio = getPlayingTimeSec(game.stats) / Math.max(1, getPlayingTimeSec(other.stats));
        return sprintCount && Math.round(sprintCount * timeRatio);
      },
      formatValue: formatInteger,
    },
    distancePerMinute: {
      getValue: ({ stats }) => computeDistancePerMinuteM(stats),
      formatValue: (value) => formatLengthText(value, units),
    },
    effortScore: {
      getValue: (other) => computeCardioStats(other, profile).effortScore,
      formatValue: formatInteger,
    },
    attackingShare: { getValue: getAttackingShare, formatValue: (value) => `${Math.round(value * 100)}%` },
  } satisfies Record<string, Metric>;
}

/** `getDeviation` returns the metric's ordinary standard deviation between games, given its baseline. */
function compareWithBaseline(
  context: ReadContext,
  { getValue, formatValue }: Metric,
  getDeviation: (baselineValue: number) => number,
) {
  const { game, recentGames } = context;
  const value = getValue(game);
  const usualValue = computeUsualGameValue(context, getValue);
  const baselineValue = usualValue ?? (recentGames.length > 0 ? getValue(recentGames[0]) : null);
  if (value === null || !baselineValue) return null;
  const deviation = getDeviation(baselineValue);
  const comparison: Comparison = {
    value: formatValue(value),
    baseline: usualValue === null ? 'lastGame' : 'usual',
    baselineValue: formatValue(baselineValue),
    ...describeChange(value / baselineValue - 1, (LEVEL_DEVIATIONS * deviation) / baselineValue),
  };
  return { comparison, score: Math.abs(value - baselineValue) / deviation };
}

function findPersonalBestCandidates(context: ReadContext): Candidate[] {
  if (!context.isRanked) return [];
  const metrics = createMetrics(context);
  const topics = { distance: 'distance', topSpeed: 'speed', sprintCount: 'sprintCount' } as const;
  return (['topSpeed', 'distance', 'sprintCount'] as const).flatMap((metric) => {
    const { getValue, formatValue } = metrics[metric];
    const value = getValue(context.game);
    if (value === null || computeUsualGameValue(context, getValue) === null) return [];
    const bestValue = Math.max(...context.earlierGames.map((game) => getValue(game) ?? 0));
    const texts = { value: formatValue(value), previousBest: formatValue(bestValue) };
    if (value <= bestValue || texts.value === texts.previousBest) return [];
    return {
      highlight: { kind: 'personalBest', metric, ...texts },
      topic: topics[metric],
      score: PERSONAL_BEST_SCORE,
    };
  });
}

function findShortAppearance(context: ReadContext): Candidate | null {
  const playingTimeSec = getPlayingTimeSec(context.game.stats);
  const usualTimeSec = computeUsualGameValue(context, ({ stats }) => getPlayingTimeSec(stats));
  if (usualTimeSec === null || playingTimeSec > usualTimeSec * SHORT_APPEARANCE_RATIO) return null;
  const times = { minutes: convertToMinutes(playingTimeSec), usualMinutes: convertToMinutes(usualTimeSec) };
  const isCameo = times.minutes <= MAX_CAMEO_MINUTES;
  // A longer one is probably a whole game of a shorter format, and its length is context, not the headline.
  const score = isCameo ? PERSONAL_BEST_SCORE - 1 : 1;
  return { highlight: { kind: 'shortAppearance', ...times, isCameo }, topic: 'time', score };
}

/** Returns the highlights that compare the game with the player's earlier games. */
export function findHistoryCandidates(context: ReadContext): Candidate[] {
  const metrics = createMetrics(context);
  const shortAppearance = findShortAppearance(context);
  const candidates = findPersonalBestCandidates(context);
  if (shortAppearance) candidates.push(shortAppearance);

  const comparedMetrics = [
    [
      'distancePerMinute',
      'distance',
      metrics.distancePerMinute,
      (baseline: number) => baseline * PACE_DEVIATION_RATIO,
    ],
    ['topSpeed', 'speed', metrics.topSpeed, (baseline: number) => baseline * TOP_SPEED_DEVIATION_RATIO],
    // A count varies by about its square root.
    [
      'sprintCount',
      'sprintCount',
      metrics.scaledSprintCount,
      (baseline: number) => 1 + 1.5 * Math.sqrt(baseline),
    ],
    ['effortScore', 'heartRate', metrics.effortScore, () => EFFORT_SCORE_DEVIATION],
  ] as const;
  for (const [kind, topic, metric, getDeviation] of comparedMetrics) {
    const result = compareWithBaseline(context, metric, getDeviation);
    if (result === null) continue;
    const isWeakness = result.comparison.direction === 'down';
    // A short appearance has fewer chances to reach top speed.
    if (kind === 'topSpeed' && isWeakness && shortAppearance) continue;
    const score = Math.min(result.score, PERSONAL_BEST_SCORE - 2);
    candidates.push({ highlight: { kind, ...result.comparison }, topic, score, isWeakness });
  }

  const position = compareWithBaseline(context, metrics.attackingShare, () => ATTACKING_SHARE_DEVIATION);
  if (position !== null && position.score >= 1) {
    const { changePercent: _changePercent, ...shares } = position.comparison;
    const score = Math.min(position.score, PERSONAL_BEST_SCORE - 3);
    candidates.push({ highlight: { kind: 'attackingThirdShare', ...shares }, topic: 'position', score });
  }
  return candidates;
}
