import { useIsFirstPullRunning, useSessionStore } from '@/hooks/useAccount';
import { memoizeByIdentity } from '@/logic/cache/memoizeByIdentity';
import { type MonthSummary, summarizeMonths } from '@/logic/recap/monthSummary';

const getSummaries = memoizeByIdentity(summarizeMonths);

/** Returns null while sessions are loading from storage or downloading for the first time, when totals would be too low. */
export function useMonthSummaries(): MonthSummary[] | null {
  const isFirstPullRunning = useIsFirstPullRunning();
  const sessions = useSessionStore((state) => (state.loadStatus === 'complete' ? state.sessions : null));
  return sessions === null || isFirstPullRunning ? null : getSummaries(sessions);
}
