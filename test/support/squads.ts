import type { MonthlyStat } from '@/logic/ranking/ranking';
import type { MonthlyTotals } from '@/logic/squad/leaderboard';
import { createAccount, getUserReference } from './accounts';

/** Each has the maximum length. */
export const LONGEST_NAME = 'Player With The Longest Name W';
export const LONGEST_SQUAD_NAME = 'Wednesday Night Walking Wounded Veterans';

/** Returns the uids in the order of `displayNames`. */
export function createNamedAccounts(displayNames: string[]): Promise<string[]> {
  return Promise.all(displayNames.map((displayName) => createAccount({ displayName })));
}

/** Ranks an account without storing its games. */
export async function storeMonthlyTotals(uid: string, month: string, totals: MonthlyTotals): Promise<void> {
  const stat: MonthlyStat = {
    month,
    ...totals,
    distanceAttainedAtMs: 0,
    peakSpeedAttainedAtMs: 0,
    sessionsAttainedAtMs: 0,
  };
  await getUserReference(uid).collection('monthlyStats').doc(month).set(stat);
}
