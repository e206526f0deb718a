import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { joinDetails } from '@/logic/format/details';
import { formatCount, formatLength, formatSpeed, joinMeasurement } from '@/logic/format/measurement';
import type { Units } from '@/logic/profile/profile';
import type { Sprint } from '@/logic/session/sessionStats';
import { formatGameClock } from './gameClock';

/** `summary` is, for example, "34 m · 26.7 km/h". */
export function formatSprint(analysis: GameAnalysis, sprint: Sprint, units: Units) {
  const length = formatLength(sprint.distanceM, units);
  const speed = formatSpeed(sprint.peakSpeedMps, units);
  const summary = joinDetails([length, speed].map(joinMeasurement));
  return { time: formatGameClock(analysis, sprint.startT), length, speed, summary };
}

/** Returns, for example, "23 sprints", or "About 23 sprints" when the game's count is an estimate. */
export function formatSprintCount({ stats }: GameAnalysis, sprintCount: number): string {
  return `${stats.isSprintCountReliable ? '' : 'About '}${formatCount(sprintCount, 'sprint')}`;
}
