import type { ChartAxis } from '@/components/charts/ChartFrame';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { formatClock } from '@/logic/format/time';
import { getBreak } from '@/logic/periods/periods';

// The game clock starts at the trimmed start and keeps running through pauses and the break.

type TimedGame = Pick<GameAnalysis, 'range' | 'periods'>;

export function getGameMinute({ range }: TimedGame, t: number): number {
  return Math.round((t - range.startT) / 60_000);
}

export function formatGameClock({ range }: TimedGame, t: number): string {
  return formatClock((t - range.startT) / 1000);
}

export function createGameAxis(game: TimedGame): ChartAxis {
  const { startT, endT } = game.range;
  const breakRange = getBreak(game.periods);
  const getFraction = (t: number) => (t - startT) / (endT - startT);
  return {
    start: "0'",
    middle: breakRange
      ? { text: 'Half time', fraction: getFraction((breakRange.startT + breakRange.endT) / 2) }
      : undefined,
    end: `${getGameMinute(game, endT)}'`,
  };
}
