import type { Transaction } from 'firebase-admin/firestore';
import { computeMonthlyStat } from '@/logic/ranking/computeMonthlyStat';
import type { RankingCandidate } from '@/logic/ranking/eligibility';
import { hasSameGameOverlap } from '@/logic/ranking/overlap';
import type { RankedValues } from '@/logic/ranking/ranking';
import { MAX_RECORDING_DURATION_MS } from '@/logic/recording/recording';
import { runAccountTransaction } from '../platform/activeAccount';
import { getUserCollection } from '../platform/references';

/** Covers a UTC offset (14 h), a trimmed start (6 h) and a game that overlaps the edge (6 h). */
const MONTH_MARGIN_MS = 26 * 60 * 60 * 1000;

async function readGames(transaction: Transaction, uid: string, minStartMs: number, maxStartMs: number) {
  const query = getUserCollection(uid, 'sessions')
    .where('ranked.startMs', '>=', minStartMs)
    .where('ranked.startMs', '<=', maxStartMs)
    .select('ranked');
  const { docs } = await transaction.get(query);
  return docs.map((document): RankingCandidate => ({ ...document.get('ranked'), id: document.id }));
}

/** A game can displace an overlapping game that started on the other side of a month's edge. */
async function findAffectedMonths(transaction: Transaction, uid: string, game: RankedValues) {
  const nearbyGames = await readGames(transaction, uid, game.startMs - MAX_RECORDING_DURATION_MS, game.endMs);
  return [game, ...nearbyGames.filter((other) => hasSameGameOverlap(game, other))].map(({ month }) => month);
}

async function readMonthlyStat(transaction: Transaction, uid: string, month: string) {
  const [year, monthNumber] = month.split('-').map(Number);
  const minStartMs = Date.UTC(year, monthNumber - 1) - MONTH_MARGIN_MS;
  const maxStartMs = Date.UTC(year, monthNumber) + MONTH_MARGIN_MS;
  return computeMonthlyStat(month, await readGames(transaction, uid, minStartMs, maxStartMs));
}

/** Recounts each month that `changedGames` can affect, and deletes the stat of one without a ranked game. */
export function recountMonthlyStats(uid: string, changedGames: RankedValues[]): Promise<void> {
  return runAccountTransaction(uid, async (transaction) => {
    const monthLists = await Promise.all(
      changedGames.map((game) => findAffectedMonths(transaction, uid, game)),
    );
    const months = [...new Set(monthLists.flat())];
    const stats = await Promise.all(months.map((month) => readMonthlyStat(transaction, uid, month)));
    stats.forEach((stat, index) => {
      const reference = getUserCollection(uid, 'monthlyStats').doc(months[index]);
      if (stat === null) transaction.delete(reference);
      else transaction.set(reference, stat);
    });
  });
}
