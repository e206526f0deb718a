import { computeCardioStats } from '@/logic/cardio/cardioStats';
import { formatSpeed, joinMeasurement } from '@/logic/format/measurement';
import { computeUsualGameValue } from '@/logic/history/gameHistory';
import { computeHalfPacesM, computeSecondHalfChangeRatio } from '@/logic/history/gameMetrics';
import { selectRangesStartingIn } from '@/logic/recording/timeRanges';
import type { SessionStats, Sprint } from '@/logic/session/sessionStats';
import {
  type Candidate,
  convertToMinutes,
  describeChange,
  formatLengthText,
  LEVEL_DEVIATIONS,
  type ReadContext,
} from './candidate';

const MINUTE_MS = 60_000;
export const HALF_PACE_DEVIATION_RATIO = 0.06;
const MAX_HALF_DURATION_RATIO = 1.25;
const MIN_COMPARED_SPRINT_COUNT = 8;
const BURST_WINDOW_MS = 5 * MINUTE_MS;
const MIN_BURST_SPRINT_COUNT = 4;
/** The busiest of a game's windows exceeds the mean by this much through chance alone. */
const ORDINARY_BURST_DEVIATIONS = 2.6;
const MIN_SPELL_MS = 12 * MINUTE_MS;
const LATE_FRACTION = 0.75;

function getReliableSprints(stats: SessionStats): Sprint[] {
  return stats.isSprintCountReliable && stats.periods.length > 0 ? stats.sprints : [];
}

/** Counts from 1 at the trimmed start and runs through the break, as the game's charts do. */
function getClockMinute({ periods }: SessionStats, t: number): number {
  return Math.max(1, Math.ceil((t - periods[0].startT) / MINUTE_MS));
}

function compareHalfPaces(context: ReadContext): Candidate | null {
  const { game, profile } = context;
  const paces = computeHalfPacesM(game.stats);
  if (paces === null) return null;
  const changeRatio = paces.second / paces.first - 1;
  const usualRatio = computeUsualGameValue(context, ({ stats }) => computeSecondHalfChangeRatio(stats));
  const levelRatio = HALF_PACE_DEVIATION_RATIO * LEVEL_DEVIATIONS;
  const change = describeChange(changeRatio, levelRatio);
  return {
    highlight: {
      kind: 'distancePerMinuteByHalf',
      firstHalf: formatLengthText(paces.first, profile.units),
      secondHalf: formatLengthText(paces.second, profile.units),
      ...change,
      usual: usualRatio === null ? null : describeChange(usualRatio, levelRatio),
    },
    topic: 'halves',
    score: Math.min(4, 0.4 + Math.abs(changeRatio - (usualRatio ?? 0)) / HALF_PACE_DEVIATION_RATIO),
    isWeakness: change.direction === 'down' && changeRatio <= (usualRatio ?? 0) - levelRatio,
  };
}

function compareHalfSprints({ game: { stats } }: ReadContext): Candidate | null {
  if (computeHalfPacesM(stats) === null) return null;
  const durationsSec = stats.periods.map((period) => period.durationSec);
  if (Math.max(...durationsSec) > Math.min(...durationsSec) * MAX_HALF_DURATION_RATIO) return null;
  const sprints = getReliableSprints(stats);
  const [firstHalf, secondHalf] = stats.periods.map(
    (period) => selectRangesStartingIn(sprints, period).length,
  );
  if (firstHalf + secondHalf < MIN_COMPARED_SPRINT_COUNT) return null;
  const score = Math.abs(firstHalf - secondHalf) / Math.sqrt(firstHalf + secondHalf);
  if (score < 1) return null;
  const direction = secondHalf > firstHalf ? 'up' : 'down';
  const highlight = { kind: 'sprintsByHalf', firstHalf, secondHalf, direction } as const;
  return { highlight, topic: 'sprintTiming', score, isWeakness: direction === 'down' };
}

function findSprintBurst({ game: { stats } }: ReadContext): Candidate | null {
  const sprints = getReliableSprints(stats);
  let burst: Sprint[] = [];
  for (const { startT } of sprints) {
    const windowSprints = selectRangesStartingIn(sprints, { startT, endT: startT + BURST_WINDOW_MS });
    if (windowSprints.length > burst.length) burst = windowSprints;
  }
  const expectedCount = (sprints.length * BURST_WINDOW_MS) / (stats.durationSec * 1000);
  if (burst.length < Math.max(MIN_BURST_SPRINT_COUNT, 2 * expectedCount)) return null;
  const fromMinute = getClockMinute(stats, burst[0].startT);
  return {
    highlight: {
      kind: 'sprintBurst',
      sprintCount: burst.length,
      totalSprintCount: sprints.length,
      fromMinute,
      toMinute: Math.max(fromMinute + 1, getClockMinute(stats, burst[burst.length - 1].endT)),
    },
    topic: 'sprintTiming',
    score: Math.min(2, (burst.length - expectedCount) / Math.sqrt(expectedCount) - ORDINARY_BURST_DEVIATIONS),
  };
}

function findSpellWithoutSprint({ game: { stats } }: ReadContext): Candidate | null {
  const sprints = getReliableSprints(stats);
  if (sprints.length < MIN_COMPARED_SPRINT_COUNT) return null;
  let spell = { startT: 0, endT: 0 };
  for (const period of stats.periods) {
    // The stats do not say where a pause lies, and a pause is not a spell without a sprint.
    if (period.endT - period.startT - period.durationSec * 1000 > MINUTE_MS) continue;
    let startT = period.startT;
    for (const next of [
      ...selectRangesStartingIn(sprints, period),
      { startT: period.endT, endT: period.endT },
    ]) {
      if (next.startT - startT > spell.endT - spell.startT) spell = { startT, endT: next.startT };
      startT = next.endT;
    }
  }
  const spellMs = spell.endT - spell.startT;
  if (spellMs < MIN_SPELL_MS) return null;
  const [fromMinute, toMinute] = [spell.startT, spell.endT].map((t) => getClockMinute(stats, t));
  const missedSprintCount = (sprints.length * spellMs) / (stats.durationSec * 1000);
  return {
    highlight: { kind: 'spellWithoutSprint', minutes: toMinute - fromMinute, fromMinute, toMinute },
    topic: 'sprintTiming',
    score: Math.min(2.5, missedSprintCount / 5),
    isWeakness: true,
  };
}

function findFastestSprint({ game: { stats }, profile }: ReadContext): Candidate | null {
  const sprints = getReliableSprints(stats);
  if (sprints.length < 2) return null;
  const fastest = sprints.reduce((best, sprint) => (sprint.peakSpeedMps > best.peakSpeedMps ? sprint : best));
  const minute = getClockMinute(stats, fastest.startT);
  const isLate = minute > LATE_FRACTION * getClockMinute(stats, stats.periods[stats.periods.length - 1].endT);
  const speed = joinMeasurement(formatSpeed(fastest.peakSpeedMps, profile.units));
  const length = formatLengthText(fastest.distanceM, profile.units);
  return {
    highlight: { kind: 'fastestSprint', speed, length, minute, isLate },
    topic: 'speed',
    score: isLate ? 1.2 : 0.6,
  };
}

export function findTimeInTopZones({ game, profile }: ReadContext): Candidate | null {
  const { hrZoneSec } = computeCardioStats(game, profile);
  if (hrZoneSec === null) return null;
  const topZonesSec = hrZoneSec[3] + hrZoneSec[4];
  if (topZonesSec < 2 * 60) return null;
  const percent = Math.min(100, Math.round((topZonesSec * 100) / game.stats.durationSec));
  const isHigh = percent >= 50;
  const highlight = {
    kind: 'timeInTopHeartRateZones',
    minutes: convertToMinutes(topZonesSec),
    percent,
    isHigh,
  } as const;
  // Without GPS, heart rate is all that there is to read, so the zones may appear beside the effort score.
  const topic = game.stats.centroid === null ? 'heartRateZones' : 'heartRate';
  return { highlight, topic, score: isHigh ? 0.55 : 0.3 };
}

/** Returns the highlights that compare one part of the game with another. */
export function findInGameCandidates(context: ReadContext): Candidate[] {
  return [
    compareHalfPaces,
    compareHalfSprints,
    findSprintBurst,
    findSpellWithoutSprint,
    findFastestSprint,
  ].flatMap((findCandidate) => findCandidate(context) ?? []);
}
