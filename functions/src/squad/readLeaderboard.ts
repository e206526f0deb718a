import type { MonthlyStat } from '@/logic/ranking/ranking';
import { createLeaderboard, type Leaderboard, type MemberStat } from '@/logic/squad/leaderboard';
import { getUserCollection } from '../platform/references';
import { readDisplayName, requireMemberSquad } from './squadDocuments';

async function readMember(uid: string, month: string): Promise<MemberStat | null> {
  const [displayName, statSnapshot] = await Promise.all([
    readDisplayName(uid),
    getUserCollection(uid, 'monthlyStats').doc(month).get(),
  ]);
  const stat = (statSnapshot.data() as MonthlyStat | undefined) ?? null;
  return displayName === null ? null : { uid, displayName, stat };
}

/** Costs one read for the squad and two for each member. */
export async function readLeaderboard(uid: string, squadId: string, month: string): Promise<Leaderboard> {
  const { memberIds } = await requireMemberSquad(uid, squadId);
  const members = await Promise.all(memberIds.map((memberId) => readMember(memberId, month)));
  return createLeaderboard(members.filter((member) => member !== null));
}
