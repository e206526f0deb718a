import { type LeaderboardMember, type LeaderboardMetric, rankMembers } from '@/logic/squad/leaderboard';

export interface OwnRank {
  metric: LeaderboardMetric;
  label: string;
  rank: number;
}

const METRICS: Omit<OwnRank, 'rank'>[] = [
  { metric: 'distanceM', label: 'Distance' },
  { metric: 'peakSpeedMps', label: 'Top speed' },
  { metric: 'sessions', label: 'Games' },
];

/** Returns the rank of `uid` on each list that ranks it. */
export function getOwnRanks(members: readonly LeaderboardMember[], uid: string): OwnRank[] {
  return METRICS.flatMap(({ metric, label }) => {
    const rank = rankMembers(members, metric).find((entry) => entry.uid === uid)?.rank;
    return rank ? [{ metric, label, rank }] : [];
  });
}
