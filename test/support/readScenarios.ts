import { addDays, addMinutes } from 'date-fns';
import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import type { HistoryGame } from '@/logic/history/gameHistory';
import type { ReadProfile } from '@/logic/read/candidate';
import { buildRecording } from './recordings';

export const READ_PROFILE: ReadProfile = {
  birthYear: null,
  weightKg: null,
  maxHrOverride: null,
  units: 'km',
};

const BREAK_MS = 10 * 60_000;
const BASE_STATS = analyzeRecording(buildRecording()).stats;

export interface WeeklyGameOptions {
  /** Metres per minute in each period. */
  pacesM?: number[];
  periodMinutes?: number;
  peakSpeedMps?: number;
  /** The minutes on the clock at which a sprint starts. */
  sprintMinutes?: number[];
  /** Null omits heart rate. */
  bpm?: number | null;
  hasGps?: boolean;
  stats?: Partial<HistoryGame['stats']>;
}

/** Returns the game of week `weekIndex`. The default is two halves of 45 minutes at 100 m a minute and 140 bpm. */
export function createWeeklyGame(weekIndex: number, options: WeeklyGameOptions = {}): HistoryGame {
  const { periodMinutes = 45, peakSpeedMps = 7.5, bpm = 140, hasGps = true } = options;
  const { pacesM = hasGps ? [100, 100] : [0], sprintMinutes = hasGps ? [10, 30, 60, 70] : [] } = options;
  const periodMs = periodMinutes * 60_000;
  const periods = pacesM.map((paceM, index) => {
    const startT = index * (periodMs + BREAK_MS);
    return {
      startT,
      endT: startT + periodMs,
      isRotated: false,
      distanceM: paceM * periodMinutes,
      durationSec: periodMs / 1000,
    };
  });
  const durationSec = periods.at(-1).endT / 1000;
  const sprints = sprintMinutes.map((minute) => ({
    startT: minute * 60_000,
    endT: minute * 60_000 + 3000,
    distanceM: 20,
    peakSpeedMps,
  }));
  return {
    id: `game-${weekIndex}`,
    startedAt: addDays('2020-01-05T10:00:00Z', 7 * weekIndex).toISOString(),
    stats: {
      ...BASE_STATS,
      durationSec,
      periods,
      sprints,
      sprintCount: sprints.length,
      distanceM: periods.reduce((sum, period) => sum + period.distanceM, 0),
      peakSpeedMps: hasGps ? peakSpeedMps : 0,
      avgHr: bpm,
      maxHr: bpm,
      heartRateHistogram: bpm && { minBpm: bpm, seconds: [durationSec] },
      ...(hasGps ? {} : { centroid: null, isPitchSized: false, isSprintCountReliable: false }),
      ...options.stats,
    },
  };
}

/** Returns the games of the first `gameCount` weeks. */
export function createSeason(gameCount: number, options?: WeeklyGameOptions): HistoryGame[] {
  return Array.from({ length: gameCount }, (_, weekIndex) => createWeeklyGame(weekIndex, options));
}

/** Returns a shorter, and so not preferred, recording of the game of week `weekIndex`. */
export function createSecondRecording(
  weekIndex: number,
  offsetMinutes: number,
  options?: WeeklyGameOptions,
): HistoryGame {
  const game = createWeeklyGame(weekIndex, { periodMinutes: 40, ...options });
  return {
    ...game,
    id: `${game.id}-second`,
    startedAt: addMinutes(game.startedAt, offsetMinutes).toISOString(),
  };
}
