import { useIsFirstPullRunning, useSessionStore } from '@/hooks/useAccount';
import { type MonthSummary, summarizeMonths } from '@/logic/recap/monthSummary';
import type { Session } from '@/logic/session/session';

const summariesBySessions = new WeakMap<Session[], MonthSummary[]>();

function getSummaries(sessions: Session[]): MonthSummary[] {
  const summaries = summariesBySessions.get(sessions) ?? summarizeMonths(sessions);
  summariesBySessions.set(sessions, summaries);
  return summaries;
}

/** Returns null while sessions are loading from storage or downloading for the first time, when totals would be too low. */
export function useMonthSummaries(): MonthSummary[] | null {
  const isFirstPullRunning = useIsFirstPullRunning();
  const sessions = useSessionStore((state) => (state.loadStatus === 'complete' ? state.sessions : null));
  return sessions === null || isFirstPullRunning ? null : getSummaries(sessions);
}
