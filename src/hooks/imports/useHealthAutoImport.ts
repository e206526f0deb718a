import { useCallback, useEffect } from 'react';
import { useFeatureStore, useSessionStore, useSyncStatusStore } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useApp';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useToast } from '@/hooks/useToast';
import { formatCount } from '@/logic/format/measurement';
import { createHealthScanStore } from '@/store/imports/createHealthScanStore';

/** Imports new Health workouts once the account has loaded and on each return to the foreground. */
export function useHealthAutoImport(): void {
  const { health } = useServices();
  const showToast = useToast();
  const scanWorkouts = useFeatureStore(createHealthScanStore, (state) => state.scanWorkouts);
  const hasCompletedFirstPull = useSyncStatusStore((state) => state.hasCompletedFirstPull);
  const hasLoadedSessions = useSessionStore((state) => state.loadStatus === 'complete');

  const importNewWorkouts = useCallback(async () => {
    if (!hasCompletedFirstPull || !hasLoadedSessions) return;
    const addedCount = await scanWorkouts();
    if (addedCount > 0) showToast(`Added ${formatCount(addedCount, 'game')} from ${health.name}`);
  }, [hasCompletedFirstPull, hasLoadedSessions, scanWorkouts, showToast, health]);

  useEffect(() => void importNewWorkouts(), [importNewWorkouts]);
  useOnForeground(importNewWorkouts);
}
