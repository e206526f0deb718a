import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryQuantitySamples,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
  WorkoutEventType,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';
import { findTimerPauses, type TimerEvent } from '@/logic/files/activity';
import type { HeartRateSample, LocationSample } from '@/logic/recording/recording';
import type { PermissionStatus } from '@/services/permissions/permissions';
import type { HealthSource, HealthWorkoutData } from './healthSource';

const PAGE_SIZE = 20;
const NO_LIMIT = 0;
const CONDENSED_SAMPLE_INTERVAL_MS = 30_000;
/** HealthKit attributes a watch app's samples to the watch app or to its phone app. */
const OWN_BUNDLE_IDS = ['com.turfprint.app', 'com.turfprint.app.watch'];
const AUTHORIZATION_REQUEST = {
  toRead: [
    'HKWorkoutTypeIdentifier',
    'HKWorkoutRouteTypeIdentifier',
    'HKQuantityTypeIdentifierHeartRate',
    'HKQuantityTypeIdentifierActiveEnergyBurned',
  ],
} as const;

/** HealthKit does not disclose a denied read permission: it returns no samples. 'granted' means answered. */
async function getAuthorizationStatus(): Promise<PermissionStatus> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const requestStatus = await getRequestStatusForAuthorization(AUTHORIZATION_REQUEST);
  return requestStatus === AuthorizationRequestStatus.unnecessary ? 'granted' : 'undetermined';
}

/** A query that precedes the authorization request crashes the native module. */
async function assertAuthorized(): Promise<void> {
  const status = await getAuthorizationStatus();
  if (status !== 'granted') throw new Error(`authorization status must be granted, received ${status}`);
}

async function readLocations(workout: WorkoutProxyTyped): Promise<LocationSample[]> {
  const routes = await workout.getWorkoutRoutes();
  // Core Location marks an invalid fix with a negative accuracy and an invalid speed with a negative speed.
  return routes
    .flatMap((route) => route.locations)
    .filter((location) => location.horizontalAccuracy >= 0)
    .map((location) => ({
      t: location.date.getTime(),
      lat: location.latitude,
      lon: location.longitude,
      speedMps: location.speed >= 0 ? location.speed : undefined,
      accuracyM: location.horizontalAccuracy || undefined,
    }));
}

async function readHeartRates({ startDate, endDate }: WorkoutProxyTyped): Promise<HeartRateSample[]> {
  const samples = await queryQuantitySamples('HKQuantityTypeIdentifierHeartRate', {
    filter: { date: { startDate, endDate } },
    unit: 'count/min',
    ascending: true,
    limit: NO_LIMIT,
  });
  const heartRates: HeartRateSample[] = [];
  for (const sample of samples) {
    // HealthKit condenses the samples of older workouts into averages that span minutes.
    const endT = Math.min(sample.endDate.getTime(), endDate.getTime());
    let t = Math.max(sample.startDate.getTime(), startDate.getTime());
    do {
      heartRates.push({ t, bpm: sample.quantity });
      t += CONDENSED_SAMPLE_INTERVAL_MS;
    } while (t < endT);
  }
  return heartRates;
}

/** Motion pauses are left out: standing still is part of a game. */
function getTimerEvents({ events = [] }: WorkoutProxyTyped): TimerEvent[] {
  return events
    .filter(({ type }) => type === WorkoutEventType.pause || type === WorkoutEventType.resume)
    .map(({ type, startDate }) => ({ t: startDate.getTime(), isRunning: type === WorkoutEventType.resume }));
}

async function readWorkout(workoutId: string): Promise<HealthWorkoutData> {
  await assertAuthorized();
  const [workout] = await queryWorkoutSamples({ filter: { uuid: workoutId }, limit: 1 });
  if (!workout) throw new Error('workoutId matches no HealthKit workout');
  const [locations, heartRates] = await Promise.all([readLocations(workout), readHeartRates(workout)]);
  const endT = workout.endDate.getTime();
  const emptyRouteStatus = workout.metadata.HKIndoorWorkout ? 'indoor' : 'missing';
  return {
    routeStatus: locations.length > 0 ? 'available' : emptyRouteStatus,
    activity: {
      startT: workout.startDate.getTime(),
      endT,
      timeZone: workout.metadata.HKTimeZone,
      calories: workout.totalEnergyBurned?.quantity,
      pauses: findTimerPauses(getTimerEvents(workout), endT),
      locations,
      heartRates,
    },
  };
}

export function createHealthSource(): HealthSource {
  return {
    name: 'Apple Health',
    getAuthorizationStatus,
    readWorkout,

    async requestAuthorization() {
      if (isHealthDataAvailable()) await requestAuthorization(AUTHORIZATION_REQUEST);
      return getAuthorizationStatus();
    },

    async listWorkouts({ since, cursor }) {
      await assertAuthorized();
      const workouts = await queryWorkoutSamples({
        filter: {
          workoutActivityType: WorkoutActivityType.soccer,
          date: { startDate: since, endDate: cursor ? new Date(cursor) : undefined, strictStartDate: true },
        },
        ascending: false,
        limit: PAGE_SIZE,
      });
      const lastStartT = workouts[PAGE_SIZE - 1]?.startDate.getTime();
      return {
        nextCursor: lastStartT === undefined ? null : new Date(lastStartT - 1).toISOString(),
        workouts: workouts
          .filter((workout) => !OWN_BUNDLE_IDS.includes(workout.sourceRevision.source.bundleIdentifier))
          .map((workout) => ({
            id: workout.uuid.toLowerCase(),
            startedAt: workout.startDate.toISOString(),
            endedAt: workout.endDate.toISOString(),
            sourceName: workout.sourceRevision.source.name || null,
          })),
      };
    },
  };
}
