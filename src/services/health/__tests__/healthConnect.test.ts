import * as healthConnect from 'react-native-health-connect';
import { createHealthSource } from '../createHealthSource.android';

// The values follow the library's Kotlin serializers (ReactExerciseSessionRecord.kt), not its declared types.
jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect/lib/commonjs/constants'),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  getGrantedPermissions: jest.fn(),
  requestPermission: jest.fn(),
  readRecord: jest.fn(),
  readRecords: jest.fn(),
  aggregateRecord: jest.fn(),
  requestExerciseRoute: jest.fn(),
}));

const START_T = Date.parse('2026-09-06T10:00:00Z');
const WORKOUT_ID = 'e621e1f8-c36c-495a-93fc-0c247a3e6e5f';
const ORIGIN = 'com.example.watch';
const ROUTE = [
  { time: '2026-09-06T10:00:00Z', latitude: 51.55, longitude: -0.03, horizontalAccuracy: { inMeters: 4 } },
  {
    time: '2026-09-06T10:00:01.500Z',
    latitude: 51.56,
    longitude: -0.03,
    horizontalAccuracy: { inMeters: 0 },
  },
];
const EXPECTED_LOCATIONS = [
  { t: START_T, lat: 51.55, lon: -0.03, accuracyM: 4 },
  { t: START_T + 1500, lat: 51.56, lon: -0.03 },
];
const CONSENT_REQUIRED = { exerciseRoute: { type: 'CONSENT_REQUIRED', route: [] } };
const buildSession = (fields = {}) => ({
  startTime: '2026-09-06T10:00:00Z',
  endTime: '2026-09-06T10:10:00Z',
  title: null,
  exerciseType: 64,
  segments: [],
  exerciseRoute: { type: 'DATA', route: ROUTE },
  metadata: { id: WORKOUT_ID, dataOrigin: ORIGIN, device: null },
  ...fields,
});
const buildHeartRateRecord = (dataOrigin, time, beatsPerMinute) => ({
  metadata: { dataOrigin },
  samples: [{ time: `2026-09-06T${time}Z`, beatsPerMinute }],
});

function grantPermissions(...recordTypes) {
  healthConnect.getGrantedPermissions.mockResolvedValue(
    recordTypes.map((recordType) => ({ accessType: 'read', recordType })),
  );
}

function readWorkout(fields?, shouldRequestRoute = false) {
  healthConnect.readRecord.mockResolvedValue(buildSession(fields));
  return createHealthSource().readWorkout(WORKOUT_ID, { shouldRequestRoute });
}

beforeEach(() => {
  jest.resetAllMocks();
  healthConnect.getSdkStatus.mockResolvedValue(3);
  healthConnect.initialize.mockResolvedValue(true);
  grantPermissions('ExerciseSession');
});

test.each([1, 2])('is unavailable with SDK status %i', async (sdkStatus) => {
  healthConnect.getSdkStatus.mockResolvedValue(sdkStatus);
  expect(await createHealthSource().requestAuthorization()).toBe('unavailable');
  expect(healthConnect.requestPermission).not.toHaveBeenCalled();
});

test('is denied after a request that grants no exercise permission', async () => {
  const source = createHealthSource();
  grantPermissions('HeartRate');
  expect(await source.getAuthorizationStatus()).toBe('undetermined');
  expect(await source.requestAuthorization()).toBe('denied');
});

test('lists soccer sessions and passes the page token on', async () => {
  healthConnect.readRecords.mockResolvedValue({
    pageToken: 'third',
    records: [buildSession({ exerciseType: 56 }), buildSession()],
  });
  expect(await createHealthSource().listWorkouts({ cursor: 'second' })).toEqual({
    nextCursor: 'third',
    workouts: [
      {
        id: WORKOUT_ID,
        startedAt: '2026-09-06T10:00:00.000Z',
        endedAt: '2026-09-06T10:10:00.000Z',
        sourceName: null,
      },
    ],
  });
  expect(healthConnect.readRecords.mock.calls[0][1]).toMatchObject({
    pageToken: 'second',
    ascendingOrder: false,
  });
});

test.each([null, ''])('ends at the page token %p', async (pageToken) => {
  healthConnect.readRecords.mockResolvedValue({ pageToken, records: [] });
  expect((await createHealthSource().listWorkouts({})).nextCursor).toBeNull();
});

test('reads the route and pauses with the exercise permission alone', async () => {
  const segment = { startTime: '2026-09-06T10:01:00Z', endTime: '2026-09-06T10:02:00Z', repetitions: 0 };
  expect(
    await readWorkout({
      segments: [
        { ...segment, segmentType: 39 },
        { ...segment, segmentType: 44 },
      ],
    }),
  ).toEqual({
    routeStatus: 'available',
    activity: {
      startT: START_T,
      endT: START_T + 600_000,
      pauses: [{ startT: START_T + 60_000, endT: START_T + 120_000 }],
      locations: EXPECTED_LOCATIONS,
      heartRates: [],
    },
  });
});

test('reports a missing route', async () => {
  expect((await readWorkout({ exerciseRoute: { type: 'NO_DATA', route: [] } })).routeStatus).toBe('missing');
});

test('shows no consent dialog unless asked to', async () => {
  expect((await readWorkout(CONSENT_REQUIRED)).routeStatus).toBe('consentRequired');
  expect(healthConnect.requestExerciseRoute).not.toHaveBeenCalled();
});

test('reads the route that the consent dialog returns', async () => {
  healthConnect.requestExerciseRoute.mockResolvedValue(ROUTE);
  expect((await readWorkout(CONSENT_REQUIRED, true)).activity.locations).toEqual(EXPECTED_LOCATIONS);
});

test('reports declined consent', async () => {
  healthConnect.requestExerciseRoute.mockRejectedValue(new Error('Request to access exercise route denied'));
  expect((await readWorkout(CONSENT_REQUIRED, true)).routeStatus).toBe('consentRequired');
});

test("reads every page of the recording app's heart rates within the session", async () => {
  grantPermissions('ExerciseSession', 'HeartRate');
  healthConnect.readRecords
    .mockResolvedValueOnce({
      pageToken: 'second',
      records: [buildHeartRateRecord(ORIGIN, '09:59:00', 80), buildHeartRateRecord(ORIGIN, '10:00:00', 120)],
    })
    .mockResolvedValueOnce({
      pageToken: null,
      records: [
        buildHeartRateRecord('com.example.ring', '10:00:02', 70),
        buildHeartRateRecord(ORIGIN, '10:00:05', 130),
      ],
    });
  expect((await readWorkout()).activity.heartRates).toEqual([
    { t: START_T, bpm: 120 },
    { t: START_T + 5000, bpm: 130 },
  ]);
});

test.each([
  ['active calories', 80, [ORIGIN], 80],
  ['total calories without active ones', 0, [ORIGIN], 95],
  ['no calories from an estimated total', 0, [], undefined],
])('takes %s', async (_, activeKcal, dataOrigins, expectedCalories) => {
  grantPermissions('ExerciseSession', 'ActiveCaloriesBurned', 'TotalCaloriesBurned');
  healthConnect.aggregateRecord
    .mockResolvedValueOnce({ dataOrigins, ACTIVE_CALORIES_TOTAL: { inKilocalories: activeKcal } })
    .mockResolvedValueOnce({ dataOrigins, ENERGY_TOTAL: { inKilocalories: 95 } });
  expect((await readWorkout()).activity.calories).toBe(expectedCalories);
});
