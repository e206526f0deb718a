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
/** Stored points never change, so a workout without a route is held back for this long in case one arrives. */
export const PENDING_TIMEOUT_MS = 2 * DAY_MS;

export interface HealthScanState {
  /** Recent workouts that lack a route, or the player's consent or confirmation. */
  pendingWorkoutIds: string[];
  /** Imports new workouts and resolves to the number added. Never rejects: the next scan retries a failure. */
  scanWorkouts(): Promise<number>;
  /** Excludes a workout that the player imported from later scans. */
  markWorkoutHandled(workoutId: string): Promise<void>;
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
    scanWorkouts: () => queue.run(runScan).catch(() => 0),
    markWorkoutHandled: (workoutId) => queue.run(() => markHandled(workoutId)).catch(() => undefined),
  }));

  const readScanRecord = () => records.readRecord(HEALTH_SCAN_RECORD_NAME, healthScanRecordSchema);

  async function writeScanRecord(lastScanT: number, entriesByWorkoutId: Record<string, WorkoutEntry>) {
    if (closeSignal.aborted) return;
    const pendingWorkoutIds = Object.keys(entriesByWorkoutId).filter((id) => {
      const { state, firstSeenT } = entriesByWorkoutId[id];
      return state !== 'handled' && Date.now() - firstSeenT < PENDING_TIMEOUT_MS;
    });
    store.setState({ pendingWorkoutIds });
    await records.writeRecord(HEALTH_SCAN_RECORD_NAME, healthScanRecordSchema, {
      version: 1,
      lastScanT,
      entriesByWorkoutId,
    });
  }

  async function markHandled(workoutId: string): Promise<void> {
    const record = await readScanRecord();
    if (!record) return;
    const entry: WorkoutEntry = { firstSeenT: Date.now(), state: 'handled' };
    await writeScanRecord(record.lastScanT, { ...record.entriesByWorkoutId, [workoutId]: entry });
  }

  /**
   * On an account with a history, a workout that precedes this phone's first scan can be a game that the player
   * deleted under another id: a file, or another phone's copy of the workout.
   */
  function getFirstScanState(workout: HealthWorkout): WorkoutEntry['state'] {
    const [newestSession] = sessionStore.getState().sessions;
    if (newestSession) return workout.startedAt < newestSession.endedAt ? 'handled' : 'manual';
    return profileStore.getState().profile.freeSessionUsed ? 'manual' : 'pending';
  }

  async function importWorkout(workoutId: string, entry: WorkoutEntry) {
    const hasTimedOut = Date.now() - entry.firstSeenT >= PENDING_TIMEOUT_MS;
    try {
      const { activity, routeStatus } = await services.health.readWorkout(workoutId, {
        shouldRequestRoute: false,
      });
      const shouldWait = routeStatus === 'consentRequired' || (routeStatus === 'missing' && !hasTimedOut);
      if (shouldWait || closeSignal.aborted) return { state: hasTimedOut ? 'manual' : 'pending' } as const;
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
    for (const workout of workouts) {
      entries[workout.id] ??= { firstSeenT: scanT, state: record ? 'pending' : getFirstScanState(workout) };
    }

    let addedCount = 0;
    for (const workout of workouts) {
      if (closeSignal.aborted) break;
      const entry = entries[workout.id];
      if (entry.state === 'handled') continue;
      if (findOverlappingSession(sessionStore.getState().sessions, workout)) entry.state = 'handled';
      if (entry.state !== 'pending') continue;
      const outcome = await importWorkout(workout.id, entry);
      entry.state = outcome.state;
      if (outcome.isAdded) addedCount++;
    }
    await writeScanRecord(scanT, entries);
    return addedCount;
  }

  return store;
}
