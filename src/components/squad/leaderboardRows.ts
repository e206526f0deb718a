import {
  formatDistance,
  formatInteger,
  formatSpeed,
  joinMeasurement,
  type Measurement,
} from '@/logic/format/measurement';
import type { Units } from '@/logic/profile/profile';
import { type LeaderboardMember, type LeaderboardMetric, rankMembers } from '@/logic/squad/leaderboard';

export interface LeaderboardRow {
  uid: string;
  displayName: string;
  isOwn: boolean;
  rank: number | null;
  measurement: Measurement | null;
  spokenLabel: string;
}

const FORMATTERS: Record<LeaderboardMetric, (value: number, units: Units) => Measurement> = {
  distanceM: formatDistance,
  peakSpeedMps: formatSpeed,
  sessions: (count) => ({ value: formatInteger(count), unit: count === 1 ? 'game' : 'games' }),
};

export function createLeaderboardRows(
  members: readonly LeaderboardMember[],
  metric: LeaderboardMetric,
  units: Units,
  ownUid: string,
): LeaderboardRow[] {
  return rankMembers(members, metric).map(({ uid, displayName, value, rank }) => {
    const isOwn = uid === ownUid;
    const name = isOwn ? 'You' : displayName;
    const measurement = rank === null ? null : FORMATTERS[metric](value, units);
    const spokenLabel = measurement
      ? `${rank}. ${name}, ${joinMeasurement(measurement)}`
      : `${name}, not ranked`;
    return { uid, displayName, isOwn, rank, measurement, spokenLabel };
  });
}
