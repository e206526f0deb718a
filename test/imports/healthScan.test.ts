import { randomUUID } from 'node:crypto';
import { subDays } from 'date-fns';
import { getFeatureStore } from '@/store/getFeatureStore';
import { createHealthListStore } from '@/store/imports/createHealthListStore';
import { createHealthScanStore } from '@/store/imports/createHealthScanStore';
import { HEALTH_SCAN_RECORD_NAME, healthScanRecordSchema } from '@/store/imports/healthScanRecord';
import { FakeHealthSource } from '@dev/fakes/FakeHealthSource';
import { createAccount } from '@test/support/accounts';
import { buildRecording } from '@test/support/recordings';
import { EmulatorPhone } from '@test/sync/support/EmulatorPhone';

const buildWorkout = (ageDays = 1) =>
  buildRecording({ startedAt: subDays(new Date(), ageDays).toISOString(), durationSec: 60 });
const getScanState = (phone) => getFeatureStore(phone.account, createHealthScanStore).getState();

let uid, health, phone;

async function startPhone() {
  const newPhone = await EmulatorPhone.startPhone(uid);
  await newPhone.waitUntilSynced();
  return newPhone;
}

function scanWorkouts(scanningPhone = phone) {
  scanningPhone.account.services.health = health;
  return getScanState(scanningPhone).scanWorkouts();
}

async function backdateScanEntries(dayCount) {
  const { records } = phone.account;
  const record = await records.readRecord(HEALTH_SCAN_RECORD_NAME, healthScanRecordSchema);
  for (const entry of Object.values(record.entriesByWorkoutId))
    entry.firstSeenT = subDays(entry.firstSeenT, dayCount).getTime();
  await records.writeRecord(HEALTH_SCAN_RECORD_NAME, healthScanRecordSchema, record);
}

beforeEach(async () => {
  uid = await createAccount();
  health = new FakeHealthSource();
  await health.requestAuthorization();
  phone = await startPhone();
});

test('imports every page of recent workouts once, also when scans overlap', async () => {
  const workouts = Array.from({ length: 12 }, (_, index) => buildWorkout(index + 1));
  [...workouts, buildWorkout(40)].forEach((workout) => health.addWorkout(workout));
  expect(await Promise.all([scanWorkouts(), scanWorkouts()])).toEqual([12, 0]);
  expect(phone.sessionState.sessions.map(({ id, source }) => [id, source])).toEqual(
    workouts.map(({ id }) => [id, 'health']),
  );
});

test('imports nothing without authorization', async () => {
  health.addWorkout(buildWorkout());
  health.authorizationStatus = 'denied';
  expect(await scanWorkouts()).toBe(0);
});

test('imports a workout that syncs after a newer one', async () => {
  health.addWorkout(buildWorkout(1));
  await scanWorkouts();
  health.addWorkout(buildWorkout(5));
  expect(await scanWorkouts()).toBe(1);
});

test('waits for a route that syncs after its workout', async () => {
  const workout = buildWorkout();
  health.addWorkout(workout, 'missing');
  expect(await scanWorkouts()).toBe(0);
  expect(getScanState(phone).pendingWorkoutIds).toEqual([workout.id]);

  health.addWorkout(workout);
  await scanWorkouts();
  expect(phone.findSession(workout.id).stats.distanceM).toBe(180);
  expect(getScanState(phone).pendingWorkoutIds).toEqual([]);
});

test('imports an indoor workout at once', async () => {
  health.addWorkout(buildWorkout(), 'indoor');
  expect(await scanWorkouts()).toBe(1);
});

test.each(['missing', 'consentRequired'])(
  'a workout whose route status is %s for a week stays announced, and gets its route',
  async (routeStatus) => {
    const workout = buildWorkout(8);
    health.addWorkout(workout, routeStatus);
    await scanWorkouts();
    await backdateScanEntries(7);
    expect(await scanWorkouts()).toBe(0);
    expect(getScanState(phone).unreviewedCount).toBe(1);

    health.addWorkout(workout);
    await scanWorkouts();
    expect(phone.findSession(workout.id).stats.distanceM).toBe(180);
  },
);

test('announces only the workouts that arrive after a review', async () => {
  health.addWorkout(buildWorkout(2), 'missing');
  await scanWorkouts();
  await getScanState(phone).markWorkoutsReviewed();
  health.addWorkout(buildWorkout(1), 'missing');
  await scanWorkouts();
  expect(getScanState(phone).unreviewedCount).toBe(1);
});

test("the first scan announces a workout that precedes the account's newest game", async () => {
  const game = buildWorkout(1);
  const earlierWorkout = buildWorkout(8);
  await phone.sessionState.addRecording(game, 'file');
  [{ ...game, id: randomUUID() }, earlierWorkout].forEach((workout) => health.addWorkout(workout));
  expect(await scanWorkouts()).toBe(0);
  expect(getScanState(phone)).toMatchObject({ pendingWorkoutIds: [earlierWorkout.id], unreviewedCount: 1 });
});

test('retries a workout that could not be saved', async () => {
  await scanWorkouts();
  health.addWorkout(buildWorkout());
  phone.storage.freeWriteCount = 0;
  expect(await scanWorkouts()).toBe(0);
  phone.storage.freeWriteCount = Infinity;
  expect(await scanWorkouts()).toBe(1);
});

test('imports the other workouts when one is past the duration limit', async () => {
  health.addWorkout({ ...buildWorkout(3), endedAt: subDays(new Date(), 2).toISOString() });
  health.addWorkout(buildWorkout(1));
  expect(await scanWorkouts()).toBe(1);
});

test("a deleted game's copy from another source does not return after a restart", async () => {
  const game = buildWorkout();
  await scanWorkouts();
  await phone.sessionState.addRecording(game, 'file');
  health.addWorkout({ ...game, id: randomUUID() });
  await scanWorkouts();
  await phone.sessionState.deleteSession(game.id);
  await phone.restartApp();
  await phone.waitUntilSynced();
  expect(await scanWorkouts()).toBe(0);
});

describe('on a freshly signed-in second phone, a deleted game', () => {
  let workout, secondPhone;

  beforeEach(async () => {
    workout = buildWorkout(1);
    [buildWorkout(2), workout].forEach((recording) => health.addWorkout(recording));
    await scanWorkouts();
    await phone.sessionState.deleteSession(workout.id);
    await phone.waitUntilSynced();
    secondPhone = await startPhone();
    health = new FakeHealthSource();
    await health.requestAuthorization();
  });

  test('does not return when its workout syncs late', async () => {
    await scanWorkouts(secondPhone);
    health.addWorkout(workout);
    expect(await scanWorkouts(secondPhone)).toBe(0);
  });

  test('does not return under another workout id', async () => {
    health.addWorkout({ ...workout, id: randomUUID() });
    expect([await scanWorkouts(secondPhone), await scanWorkouts(secondPhone)]).toEqual([0, 0]);
  });

  test('is reported as deleted when the player adds its workout', async () => {
    health.addWorkout(workout);
    await scanWorkouts(secondPhone);
    const listStore = getFeatureStore(secondPhone.account, createHealthListStore);
    await listStore.getState().importWorkout(workout.id, { requiresRoute: true });
    expect(listStore.getState().resultsByWorkoutId[workout.id]).toEqual({ status: 'deleted' });
    expect(getScanState(secondPhone).pendingWorkoutIds).toEqual([]);
  });
});
