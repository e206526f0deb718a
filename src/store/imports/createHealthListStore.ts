import { createStore } from 'zustand';
import type { HealthWorkout, HealthWorkoutPage } from '@/services/health/healthSource';
import type { Account } from '@/store/accountState';
import { getFeatureStore } from '@/store/getFeatureStore';
import { addHealthActivity } from './addHealthActivity';
import { createHealthScanStore } from './createHealthScanStore';
import { toFailedResult, type ImportResult } from './importResult';

/** Why a workout was not imported: its route has not synced, or the player declined to share it. */
export type RouteProblem = 'missing' | 'consentRequired';

export interface HealthListState {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** Newest first. */
  workouts: HealthWorkout[];
  nextCursor: string | null;
  importingWorkoutId: string | null;
  resultsByWorkoutId: Record<string, ImportResult | undefined>;
  loadFirstPage(): Promise<void>;
  loadNextPage(): Promise<void>;
  /** With `requiresRoute`, asks for route consent, and imports nothing when it resolves to a problem. */
  importWorkout(workoutId: string, options: { requiresRoute: boolean }): Promise<RouteProblem | null>;
}

export function createHealthListStore(account: Account) {
  const { health } = account.services;
  let latestRequestNumber = 0;

  /** Skips pages that hold only other sports. */
  async function readNonEmptyPage(cursor?: string): Promise<HealthWorkoutPage> {
    const page = await health.listWorkouts({ cursor });
    return page.workouts.length === 0 && page.nextCursor ? readNonEmptyPage(page.nextCursor) : page;
  }

  return createStore<HealthListState>((set, get) => {
    async function loadPage(previousWorkouts: HealthWorkout[], cursor?: string): Promise<void> {
      const requestNumber = ++latestRequestNumber;
      set({ loadStatus: 'loading' });
      const page = await readNonEmptyPage(cursor).catch(() => null);
      if (requestNumber !== latestRequestNumber) return;
      if (!page) set({ loadStatus: 'failed' });
      else
        set({
          loadStatus: 'ready',
          workouts: [...previousWorkouts, ...page.workouts],
          nextCursor: page.nextCursor,
        });
    }

    function setResult(workoutId: string, result: ImportResult): void {
      set({ resultsByWorkoutId: { ...get().resultsByWorkoutId, [workoutId]: result } });
    }

    return {
      loadStatus: 'loading',
      workouts: [],
      nextCursor: null,
      importingWorkoutId: null,
      resultsByWorkoutId: {},

      loadFirstPage: () => loadPage([]),

      async loadNextPage() {
        const { workouts, nextCursor, loadStatus } = get();
        if (nextCursor && loadStatus !== 'loading') await loadPage(workouts, nextCursor);
      },

      async importWorkout(workoutId, { requiresRoute }) {
        set({ importingWorkoutId: workoutId });
        try {
          const { activity, routeStatus } = await health.readWorkout(workoutId, {
            shouldRequestRoute: requiresRoute,
          });
          if (requiresRoute && (routeStatus === 'missing' || routeStatus === 'consentRequired'))
            return routeStatus;
          setResult(workoutId, await addHealthActivity(account, workoutId, activity));
          await getFeatureStore(account, createHealthScanStore).getState().markWorkoutHandled(workoutId);
        } catch (error) {
          setResult(workoutId, toFailedResult(error, "Couldn't import this workout."));
        } finally {
          set({ importingWorkoutId: null });
        }
        return null;
      },
    };
  });
}
