import {
  aggregateRecord,
  ExerciseSegmentType,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecord,
  readRecords,
  requestExerciseRoute,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from 'react-native-health-connect';
import { z } from 'zod';
import type { HeartRateSample, LocationSample } from '@/logic/recording/recording';
import type { PermissionStatus } from '@/services/permissions/permissions';
import type { HealthSource, HealthWorkoutData } from './healthSource';

type ExerciseSession = RecordResult<'ExerciseSession'>;

/** A page holds sessions of every sport, with their routes: Health Connect cannot filter by exercise type. */
const PAGE_SIZE = 50;
/** A heart rate record is a series, and one that starts before the session can hold its first samples. */
const HEART_RATE_LOOKBACK_MS = 60 * 60 * 1000;
const READ_RECORD_TYPES = [
  'ExerciseSession',
  'HeartRate',
  'ActiveCaloriesBurned',
  'TotalCaloriesBurned',
  'ReadHealthDataHistory',
] as const;

// These schemas describe what the native module sends, which differs from the library's declared types.
const routeSchema = z.array(
  z.object({
    time: z.string(),
    latitude: z.number(),
    longitude: z.number(),
    horizontalAccuracy: z.object({ inMeters: z.number() }),
  }),
);
const routeTypeSchema = z.enum(['DATA', 'NO_DATA', 'CONSENT_REQUIRED']);

async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function getReadableRecordTypes(): Promise<string[]> {
  const permissions = await getGrantedPermissions();
  return permissions.filter(({ accessType }) => accessType === 'read').map(({ recordType }) => recordType);
}

async function readRoute(
  session: ExerciseSession,
  workoutId: string,
  shouldRequestRoute: boolean,
): Promise<LocationSample[] | 'consentRequired'> {
  let route = session.exerciseRoute?.route;
  if (routeTypeSchema.parse(session.exerciseRoute?.type) === 'CONSENT_REQUIRED') {
    // requestExerciseRoute rejects when the player declines, with no error code for that case.
    route = shouldRequestRoute ? await requestExerciseRoute(workoutId).catch(() => undefined) : undefined;
  }
  if (!route) return 'consentRequired';
  return routeSchema.parse(route).map((location) => ({
    t: Date.parse(location.time),
    lat: location.latitude,
    lon: location.longitude,
    accuracyM: location.horizontalAccuracy.inMeters || undefined,
  }));
}

/** Prefers the samples of the app that wrote the session, so that two sensors are not interleaved. */
async function readHeartRates(session: ExerciseSession): Promise<HeartRateSample[]> {
  const startT = Date.parse(session.startTime);
  const endT = Date.parse(session.endTime);
  const startTime = new Date(startT - HEART_RATE_LOOKBACK_MS).toISOString();
  const ownSamples: HeartRateSample[] = [];
  const otherSamples: HeartRateSample[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('HeartRate', {
      timeRangeFilter: { operator: 'between', startTime, endTime: session.endTime },
      ...(pageToken && { pageToken }),
    });
    for (const record of page.records) {
      const samples =
        record.metadata?.dataOrigin === session.metadata?.dataOrigin ? ownSamples : otherSamples;
      for (const { time, beatsPerMinute } of record.samples) {
        const t = Date.parse(time);
        if (t >= startT && t <= endT) samples.push({ t, bpm: beatsPerMinute });
      }
    }
    pageToken = page.pageToken;
  } while (pageToken);
  return ownSamples.length > 0 ? ownSamples : otherSamples;
}

async function readCalories(session: ExerciseSession, readableTypes: string[]): Promise<number | undefined> {
  const request = {
    timeRangeFilter: { operator: 'between', startTime: session.startTime, endTime: session.endTime } as const,
    dataOriginFilter: session.metadata?.dataOrigin ? [session.metadata.dataOrigin] : [],
  };
  if (readableTypes.includes('ActiveCaloriesBurned')) {
    const active = await aggregateRecord({ recordType: 'ActiveCaloriesBurned', ...request });
    if (active.ACTIVE_CALORIES_TOTAL.inKilocalories > 0) return active.ACTIVE_CALORIES_TOTAL.inKilocalories;
  }
  if (!readableTypes.includes('TotalCaloriesBurned')) return undefined;
  const total = await aggregateRecord({ recordType: 'TotalCaloriesBurned', ...request });
  // A total with no data origin is Health Connect's estimate of the resting rate, not a measurement.
  return total.dataOrigins.length > 0 ? total.ENERGY_TOTAL.inKilocalories : undefined;
}

async function readWorkout(
  workoutId: string,
  { shouldRequestRoute }: { shouldRequestRoute: boolean },
): Promise<HealthWorkoutData> {
  await initializeClient();
  const readableTypes = await getReadableRecordTypes();
  const session = await readRecord('ExerciseSession', workoutId);
  const route = await readRoute(session, workoutId, shouldRequestRoute);
  const locations = route === 'consentRequired' ? [] : route;
  const emptyRouteStatus = route === 'consentRequired' ? route : 'missing';
  return {
    routeStatus: locations.length > 0 ? 'available' : emptyRouteStatus,
    activity: {
      startT: Date.parse(session.startTime),
      endT: Date.parse(session.endTime),
      calories: await readCalories(session, readableTypes),
      pauses: (session.segments ?? [])
        .filter((segment) => segment.segmentType === ExerciseSegmentType.PAUSE)
        .map((segment) => ({ startT: Date.parse(segment.startTime), endT: Date.parse(segment.endTime) })),
      locations,
      heartRates: readableTypes.includes('HeartRate') ? await readHeartRates(session) : [],
    },
  };
}

export function createHealthSource(): HealthSource {
  // Health Connect lists granted permissions only, so a refusal is known only from a request.
  let hasRequestedAuthorization = false;

  async function getAuthorizationStatus(): Promise<PermissionStatus> {
    if (!(await initializeClient())) return 'unavailable';
    if ((await getReadableRecordTypes()).includes('ExerciseSession')) return 'granted';
    return hasRequestedAuthorization ? 'denied' : 'undetermined';
  }

  return {
    name: 'Health Connect',
    getAuthorizationStatus,
    readWorkout,

    async requestAuthorization() {
      if (!(await initializeClient())) return 'unavailable';
      await requestPermission(READ_RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })));
      hasRequestedAuthorization = true;
      return getAuthorizationStatus();
    },

    async listWorkouts({ since = new Date(0), cursor }) {
      await initializeClient();
      const { records, pageToken } = await readRecords('ExerciseSession', {
        timeRangeFilter: { operator: 'after', startTime: since.toISOString() },
        ascendingOrder: false,
        pageSize: PAGE_SIZE,
        ...(cursor && { pageToken: cursor }),
      });
      return {
        nextCursor: pageToken || null,
        workouts: records
          .filter((session) => session.exerciseType === ExerciseType.SOCCER)
          .map((session) => ({
            id: z.string().parse(session.metadata?.id).toLowerCase(),
            startedAt: new Date(session.startTime).toISOString(),
            endedAt: new Date(session.endTime).toISOString(),
            sourceName: session.metadata?.device?.model || null,
          })),
      };
    },
  };
}
