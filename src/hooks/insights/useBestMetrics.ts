import { useShallow } from 'zustand/react/shallow';
import { type BestMetric, getBestMetrics } from '@/logic/insights/personalBests';
import { useSessionStore, useSyncStatusStore } from '../useAccount';

/** Returns the personal bests that a session holds, and none while older sessions are still loading. */
export function useBestMetrics(sessionId: string): BestMetric[] {
  const hasCompletedFirstPull = useSyncStatusStore((state) => state.hasCompletedFirstPull);
  return useSessionStore(
    useShallow(({ loadStatus, sessions }) =>
      hasCompletedFirstPull && loadStatus === 'complete' ? getBestMetrics(sessions, sessionId) : [],
    ),
  );
}
