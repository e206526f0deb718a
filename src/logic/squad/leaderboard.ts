import { z } from 'zod';
import { type MonthlyStat, monthlyStatSchema } from '@/logic/ranking/ranking';

export const monthlyTotalsSchema = monthlyStatSchema.pick({
  distanceM: true,
  peakSpeedMps: true,
  sessions: true,
});

const leaderboardMemberSchema = z.object({
  uid: z.string(),
  displayName: z.string(),
  totals: monthlyTotalsSchema,
  /** From 1; null where the total is 0. */
  ranks: z.record(monthlyTotalsSchema.keyof(), z.int().nullable()),
});

/** Every current member of a squad, in joining order. */
export const leaderboardSchema = z.object({ members: z.array(leaderboardMemberSchema) });

export type MonthlyTotals = z.infer<typeof monthlyTotalsSchema>;
export type LeaderboardMetric = keyof MonthlyTotals;
export type LeaderboardMember = z.infer<typeof leaderboardMemberSchema>;
export type Leaderboard = z.infer<typeof leaderboardSchema>;

/** `stat` is null for a member without a ranked game in the month. */
export interface MemberStat {
  uid: string;
  displayName: string;
  stat: MonthlyStat | null;
}

export const ZERO_TOTALS: MonthlyTotals = { distanceM: 0, peakSpeedMps: 0, sessions: 0 };

const ATTAINMENT_FIELDS = {
  distanceM: 'distanceAttainedAtMs',
  peakSpeedMps: 'peakSpeedAttainedAtMs',
  sessions: 'sessionsAttainedAtMs',
} satisfies Record<LeaderboardMetric, keyof MonthlyStat>;

/** Orders by value, then by earlier attainment, then by joining order. Members without a value get no rank. */
function computeRanksByUid(members: readonly MemberStat[], metric: LeaderboardMetric): Map<string, number> {
  const entries = members
    .map(({ uid, stat }) => ({
      uid,
      value: stat?.[metric] ?? 0,
      attainedAtMs: stat?.[ATTAINMENT_FIELDS[metric]] ?? 0,
    }))
    .filter(({ value }) => value > 0)
    .sort((first, second) => second.value - first.value || first.attainedAtMs - second.attainedAtMs);
  return new Map(entries.map(({ uid }, index) => [uid, index + 1]));
}

/** The server ranks the members, because the attainment times would tell the squad when each member played. */
export function createLeaderboard(members: readonly MemberStat[]): Leaderboard {
  const distanceRanks = computeRanksByUid(members, 'distanceM');
  const peakSpeedRanks = computeRanksByUid(members, 'peakSpeedMps');
  const sessionRanks = computeRanksByUid(members, 'sessions');
  return {
    members: members.map(({ uid, displayName, stat }) => ({
      uid,
      displayName,
      totals: monthlyTotalsSchema.parse(stat ?? ZERO_TOTALS),
      ranks: {
        distanceM: distanceRanks.get(uid) ?? null,
        peakSpeedMps: peakSpeedRanks.get(uid) ?? null,
        sessions: sessionRanks.get(uid) ?? null,
      },
    })),
  };
}

/** Returns the list of `metric` in rank order. Members without a rank come last. */
export function rankMembers(members: readonly LeaderboardMember[], metric: LeaderboardMetric) {
  const lastRank = members.length + 1;
  return members
    .map(({ uid, displayName, totals, ranks }) => ({
      uid,
      displayName,
      value: totals[metric],
      rank: ranks[metric],
    }))
    .sort((first, second) => (first.rank ?? lastRank) - (second.rank ?? lastRank));
}
