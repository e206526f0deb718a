import { z } from 'zod';
import { type MonthlyStat, monthlyStatSchema } from '@/logic/ranking/ranking';

/** `stat` is null for a member without a ranked game in the month. */
const leaderboardMemberSchema = z.object({
  uid: z.string(),
  displayName: z.string(),
  stat: monthlyStatSchema.nullable(),
});

/** Every current member of a squad, in joining order. */
export const leaderboardSchema = z.object({ members: z.array(leaderboardMemberSchema) });

export type LeaderboardMember = z.infer<typeof leaderboardMemberSchema>;
export type Leaderboard = z.infer<typeof leaderboardSchema>;

const ATTAINMENT_FIELDS = {
  distanceM: 'distanceAttainedAtMs',
  peakSpeedMps: 'peakSpeedAttainedAtMs',
  sessions: 'sessionsAttainedAtMs',
} satisfies Record<string, keyof MonthlyStat>;

export type LeaderboardMetric = keyof typeof ATTAINMENT_FIELDS;

export interface LeaderboardEntry {
  uid: string;
  displayName: string;
  value: number;
  /** From 1; null when `value` is 0. */
  rank: number | null;
}

/** Orders by value, then by earlier attainment, then by joining order. Members without a value come last. */
export function rankMembers(
  members: readonly LeaderboardMember[],
  metric: LeaderboardMetric,
): LeaderboardEntry[] {
  return members
    .map(({ uid, displayName, stat }) => ({
      uid,
      displayName,
      value: stat?.[metric] ?? 0,
      attainedAtMs: stat?.[ATTAINMENT_FIELDS[metric]] ?? 0,
    }))
    .sort((first, second) => second.value - first.value || first.attainedAtMs - second.attainedAtMs)
    .map(({ uid, displayName, value }, index) => ({
      uid,
      displayName,
      value,
      rank: value > 0 ? index + 1 : null,
    }));
}
