import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { formatLength, formatSpeed, joinMeasurement } from '@/logic/format/measurement';
import type { Units } from '@/logic/profile/profile';
import type { Sprint } from '@/logic/session/sessionStats';
import { formatGameClock } from './gameClock';

/** `summary` is, for example, "34 m · 26.7 km/h". */
export function formatSprint(analysis: GameAnalysis, sprint: Sprint, units: Units) {
  const length = formatLength(sprint.distanceM, units);
  const speed = formatSpeed(sprint.peakSpeedMps, units);
  const summary = [length, speed].map(joinMeasurement).join(' · ');
  return { time: formatGameClock(analysis, sprint.startT), length, speed, summary };
}
