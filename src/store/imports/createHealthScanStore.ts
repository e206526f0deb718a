import { createStore } from 'zustand';
import { RecordingError } from '@/logic/recording/RecordingError';
import { findOverlappingSession } from '@/logic/session/findOverlappingSession';
import type { HealthSource, HealthWorkout } from '@/services/health/healthSource';
import { SerialQueue } from '@/storage/SerialQueue';
import type { Account } from '@/store/accountState';
import { addHealthActivity } from './addHealthActivity';
import { HEALTH_SCAN_RECORD_NAME, healthScanRecordSchema, type WorkoutEntry } from './healthScanRecord';

const DAY_MS = 24 * 60 * 60 * 1000;
/** A scan reaches this far behind the previous one, because a watch can sync a workout days after it. */
const LOOKBACK_MS = 30 * DAY_MS;

export interface HealthScanState {
  /** Recent workouts that lack a route, or the player's consent or confirmation. */
  pendingWorkoutIds: string[];
  /** The number of pending workouts that the player has not reviewed. */
  unreviewedCount: number;
  /** Imports new workouts and resolves to the number added. Never rejects: the next scan retries a failure. */
  scanWorkouts(): Promise<number>;
  /** Excludes a workout that the player imported from later scans. */
  markWorkoutHandled(workoutId: string): Promise<void>;
  markWorkoutsReviewed(): Promise<void>;
}

async function listAllWorkouts(health: HealthSource, since: Date): Promise<HealthWorkout[]> {
  const workouts: HealthWorkout[] = [];
  let cursor: string | undefined;
  do {
    const page = await health.listWorkouts({ since, cursor });
    workouts.push(...page.workouts);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return workouts;
}

export function createHealthScanStore(account: Account) {
  const { services, records, profileStore, sessionStore, syncStatusStore, closeSignal } = account;
  const queue = new SerialQueue();
  const store = createStore<HealthScanState>(() => ({
    pendingWorkoutIds: [],
    unreviewedCount: 0,
    scanWorkouts: () => queue.runTask(runScan).catch(() => 0),
    markWorkoutHandled: (workoutId) =>
      updateEntries((entries) => {
        entries[workoutId] = { firstSeenT: Date.now(), state: 'handled' };
      }),
    markWorkoutsReviewed: () =>
      updateEntries((entries) => Object.values(entries).forEach((entry) => (entry.isReviewed = true))),
  }));

  const readScanRecord = () => records.readRecord(HEALTH_SCAN_RECORD_NAME, healthScanRecordSchema);

  async function writeScanRecord(lastScanT: number, entriesByWorkoutId: Record<string, WorkoutEntry>) {
    if (closeSignal.aborted) return;
    const pendingEntries = Object.entries(entriesByWorkoutId).filter(([, { state }]) => state !== 'handled');
    store.setState({
      pendingWorkoutIds: pendingEntries.map(([workoutId]) => workoutId),
      unreviewedCount: pendingEntries.filter(([, { isReviewed }]) => !isReviewed).length,
    });
    await records.writeRecord(HEALTH_SCAN_RECORD_NAME, healthScanRecordSchema, {
      version: 1,
      lastScanT,
      entriesByWorkoutId,
    });
  }

  function updateEntries(update: (entriesByWorkoutId: Record<string, WorkoutEntry>) => void): Promise<void> {
    return queue
      .runTask(async () => {
        const record = await readScanRecord();
        if (!record) return;
        update(record.entriesByWorkoutId);
        await writeScanRecord(record.lastScanT, record.entriesByWorkoutId);
      })
      .catch(() => undefined);
  }

  /**
   * On an account with a history, a workout that precedes this phone's first scan can be a game that the player
   * deleted under another id: a file, or another phone's copy of the workout.
   */
  function hasAccountHistory(): boolean {
    return sessionStore.getState().sessions.length > 0 || profileStore.getState().profile.freeSessionUsed;
  }

  async function importWorkout(workoutId: string) {
    try {
      const { activity, routeStatus } = await services.health.readWorkout(workoutId, {
        shouldRequestRoute: false,
      });
      // Stored points never change, so only the player may give up a route that can still arrive.
      const shouldWait = routeStatus === 'consentRequired' || routeStatus === 'missing';
      if (shouldWait || closeSignal.aborted) return { state: 'pending' } as const;
      const result = await addHealthActivity(account, workoutId, activity);
      return { state: 'handled', isAdded: result.status === 'added' } as const;
    } catch (error) {
      return { state: error instanceof RecordingError ? 'manual' : 'pending' } as const;
    }
  }

  async function runScan(): Promise<number> {
    // The first pull brings the tombstones and the games that decide whether a workout is new.
    if (!syncStatusStore.getState().hasCompletedFirstPull) return 0;
    if ((await services.health.getAuthorizationStatus()) !== 'granted') return 0;

    const scanT = Date.now();
    const record = await readScanRecord();
    const since = new Date(Math.min(record?.lastScanT ?? scanT, scanT) - LOOKBACK_MS);
    const workouts = (await listAllWorkouts(services.health, since)).reverse();
    // HealthKit lists nothing while access is off, so an entry outlives its workout's absence from a scan.
    const entries = Object.fromEntries(
      Object.entries(record?.entriesByWorkoutId ?? {}).filter(
        ([, entry]) => entry.firstSeenT >= since.getTime(),
      ),
    );
    const initialState = !record && hasAccountHistory() ? 'manual' : 'pending';
    for (const workout of workouts) entries[workout.id] ??= { firstSeenT: scanT, state: initialState };

    let addedCount = 0;
    for (const workout of workouts) {
      if (closeSignal.aborted) break;
      const entry = entries[workout.id];
      if (entry.state === 'handled') continue;
      if (findOverlappingSession(sessionStore.getState().sessions, workout)) entry.state = 'handled';
      if (entry.state !== 'pending') continue;
      const outcome = await importWorkout(workout.id);
      entry.state = outcome.state;
      if (outcome.isAdded) addedCount++;
    }
    await writeScanRecord(scanT, entries);
    return addedCount;
  }

  return store;
}
