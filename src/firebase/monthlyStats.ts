import { doc, type Firestore, onSnapshot } from 'firebase/firestore';
import { type MonthlyTotals, monthlyTotalsSchema, ZERO_TOTALS } from '@/logic/squad/leaderboard';

/** Reports the server's totals of `uid` for `month`, now and after each recount. Returns the unsubscribe function. */
export function subscribeToMonthlyTotals(
  firestore: Firestore,
  uid: string,
  month: string,
  onTotals: (totals: MonthlyTotals) => void,
): () => void {
  return onSnapshot(
    doc(firestore, 'users', uid, 'monthlyStats', month),
    // Without this, a cached snapshot that the server then confirms is never reported.
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onTotals(monthlyTotalsSchema.parse(snapshot.data() ?? ZERO_TOTALS));
    },
    // The rules refuse only a signed-out or deleted account, which the sync engine reports.
    () => undefined,
  );
}
