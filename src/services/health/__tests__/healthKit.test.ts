import * as healthKit from '@kingstinct/react-native-healthkit';
import { createHealthSource } from '../createHealthSource.ios';

// The values follow the library's Swift serializers (WorkoutProxy.swift) and its generated enums.
jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  WorkoutActivityType: { soccer: 41 },
  WorkoutEventType: { pause: 1, resume: 2, motionPaused: 5, motionResumed: 6 },
  isHealthDataAvailable: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  requestAuthorization: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  queryQuantitySamples: jest.fn(),
}));

const START_T = Date.parse('2026-09-06T10:00:00Z');
const WORKOUT_ID = 'e621e1f8-c36c-495a-93fc-0c247a3e6e5f';
const getDate = (offsetSec) => new Date(START_T + offsetSec * 1000);
const buildEvent = (type, offsetSec) => ({
  type,
  startDate: getDate(offsetSec),
  endDate: getDate(offsetSec),
});
const buildLocation = (offsetSec, fields = {}) => ({
  date: getDate(offsetSec),
  latitude: 51.55,
  longitude: -0.03,
  speed: 2.5,
  horizontalAccuracy: 4,
  distance: 2.4,
  ...fields,
});
const buildWorkout = ({ routes = [], bundleIdentifier = 'com.apple.health.81AE', ...fields } = {}) => ({
  uuid: WORKOUT_ID.toUpperCase(),
  startDate: getDate(0),
  endDate: getDate(600),
  metadata: {},
  sourceRevision: { source: { name: 'Apple Watch', bundleIdentifier } },
  getWorkoutRoutes: async () => routes.map((locations) => ({ locations })),
  ...fields,
});
const source = createHealthSource();

function readWorkout(fields?) {
  healthKit.queryWorkoutSamples.mockResolvedValue([buildWorkout(fields)]);
  return source.readWorkout(WORKOUT_ID, { shouldRequestRoute: false });
}

beforeEach(() => {
  jest.resetAllMocks();
  healthKit.isHealthDataAvailable.mockReturnValue(true);
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(2);
  healthKit.queryQuantitySamples.mockResolvedValue([]);
});

test('is unavailable on a device without HealthKit', async () => {
  healthKit.isHealthDataAvailable.mockReturnValue(false);
  expect(await source.requestAuthorization()).toBe('unavailable');
  expect(healthKit.requestAuthorization).not.toHaveBeenCalled();
});

test('is granted once the request has been answered', async () => {
  healthKit.getRequestStatusForAuthorization.mockResolvedValueOnce(1);
  expect(await source.getAuthorizationStatus()).toBe('undetermined');
  expect(await source.requestAuthorization()).toBe('granted');
  expect(healthKit.requestAuthorization.mock.calls[0][0].toRead).toContain('HKWorkoutRouteTypeIdentifier');
});

test('runs no query before authorization', async () => {
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(1);
  await expect(source.listWorkouts({})).rejects.toThrow('undetermined');
  await expect(readWorkout()).rejects.toThrow('undetermined');
  expect(healthKit.queryWorkoutSamples).not.toHaveBeenCalled();
});

test("lists soccer workouts except the recorder's own", async () => {
  healthKit.queryWorkoutSamples.mockResolvedValue([
    buildWorkout({ bundleIdentifier: 'com.turfprint.app.watch' }),
    buildWorkout({ bundleIdentifier: 'com.turfprint.app' }),
    buildWorkout({ metadata: { HKExternalUUID: 'id-from-another-app' } }),
  ]);
  expect(await source.listWorkouts({})).toEqual({
    nextCursor: null,
    workouts: [
      {
        id: WORKOUT_ID,
        startedAt: '2026-09-06T10:00:00.000Z',
        endedAt: '2026-09-06T10:10:00.000Z',
        sourceName: 'Apple Watch',
      },
    ],
  });
  expect(healthKit.queryWorkoutSamples.mock.calls[0][0].filter.workoutActivityType).toBe(41);
});

test('pages through every workout once', async () => {
  const workouts = Array.from({ length: 30 }, (_, index) =>
    buildWorkout({ uuid: `${index}`, startDate: getDate(-index * 86_400) }),
  );
  healthKit.queryWorkoutSamples.mockImplementation(async ({ filter: { date }, limit }) =>
    workouts.filter(({ startDate }) => !date.endDate || startDate <= date.endDate).slice(0, limit),
  );
  const firstPage = await source.listWorkouts({});
  const secondPage = await source.listWorkouts({ cursor: firstPage.nextCursor });
  expect([...firstPage.workouts, ...secondPage.workouts].map(({ id }) => id)).toEqual(
    workouts.map(({ uuid }) => uuid),
  );
  expect(secondPage.nextCursor).toBeNull();
});

test('joins routes and drops invalid fixes and speeds', async () => {
  const { activity, routeStatus } = await readWorkout({
    routes: [
      [buildLocation(0), buildLocation(1, { horizontalAccuracy: -1 })],
      [buildLocation(2, { speed: -1 })],
    ],
  });
  expect(routeStatus).toBe('available');
  expect(activity.locations).toEqual([
    { t: START_T, lat: 51.55, lon: -0.03, speedMps: 2.5, accuracyM: 4 },
    { t: START_T + 2000, lat: 51.55, lon: -0.03, accuracyM: 4 },
  ]);
});

test('reads calories, the time zone and manual pauses', async () => {
  const { activity } = await readWorkout({
    totalEnergyBurned: { unit: 'kcal', quantity: 95.2 },
    metadata: { HKTimeZone: 'Europe/Madrid' },
    events: [
      buildEvent(5, 10),
      buildEvent(6, 20),
      buildEvent(1, 100),
      buildEvent(2, 200),
      buildEvent(1, 590),
    ],
  });
  expect(activity).toMatchObject({
    calories: 95.2,
    timeZone: 'Europe/Madrid',
    pauses: [
      { startT: START_T + 100_000, endT: START_T + 200_000 },
      { startT: START_T + 590_000, endT: START_T + 600_000 },
    ],
  });
});

test('repeats a condensed heart rate over its interval', async () => {
  healthKit.queryQuantitySamples.mockResolvedValue([
    { startDate: getDate(0), endDate: getDate(0), quantity: 120, unit: 'count/min' },
    { startDate: getDate(10), endDate: getDate(100), quantity: 150, unit: 'count/min' },
  ]);
  const { activity } = await readWorkout();
  expect(activity.heartRates.map(({ t, bpm }) => [(t - START_T) / 1000, bpm])).toEqual([
    [0, 120],
    [10, 150],
    [40, 150],
    [70, 150],
  ]);
});

test('tells an indoor workout from one whose route is missing', async () => {
  expect((await readWorkout({ metadata: { HKIndoorWorkout: true } })).routeStatus).toBe('indoor');
  expect((await readWorkout()).routeStatus).toBe('missing');
});
