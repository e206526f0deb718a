import { formatDistance, formatSpeed } from '@/logic/format/measurement';
import { getSprintCountLabel, hasEstimatedSprintCount } from '@/logic/format/sprintCountLabel';
import { roundToMinutes } from '@/logic/format/time';
import type { Units } from '@/logic/profile/profile';
import type { SessionStats } from '@/logic/session/sessionStats';

export interface HeadlineStat {
  label: string;
  value: string;
  unit?: string;
}

/** Returns a card's figures in order of importance. Without GPS they are time and heart rate, never a distance of 0. */
export function getHeadlineStats(stats: SessionStats, units: Units): HeadlineStat[] {
  if (stats.centroid !== null) {
    return [
      { label: 'Distance', ...formatDistance(stats.distanceM, units) },
      { label: 'Top speed', ...formatSpeed(stats.peakSpeedMps, units) },
      { label: getSprintCountLabel(hasEstimatedSprintCount({ stats })), value: String(stats.sprintCount) },
    ];
  }
  const timePlayed = { label: 'Played', value: String(roundToMinutes(stats.durationSec)), unit: 'min' };
  if (stats.avgHr === null) return [timePlayed];
  return [
    timePlayed,
    { label: 'Avg heart rate', value: String(stats.avgHr), unit: 'bpm' },
    { label: 'Max', value: String(stats.maxHr), unit: 'bpm' },
  ];
}
