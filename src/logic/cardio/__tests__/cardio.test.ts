import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import { buildRecording } from '@test/support/recordings';
import { computeCardioStats, getMaxHr } from '../cardioStats';
import { computeHeartRateRecovery, computeHeartRateSeries } from '../heartRateSeries';

const emptyProfile = { birthYear: null, weightKg: null, maxHrOverride: null };
const analyzeHeartRateRecording = (options, inputs) =>
  analyzeRecording(buildRecording({ hasGps: false, ...options }), inputs);
const analyzeSamples = (heartRates, pauses = []) =>
  analyzeRecording({ ...buildRecording({ hasGps: false, pauses }), heartRates });
const computeCardio = (options, profile = {}) =>
  computeCardioStats(analyzeHeartRateRecording(options), { ...emptyProfile, ...profile });

test.each([
  [{}, 190],
  [{ birthYear: 1986 }, 180],
  [{ birthYear: 1986, maxHrOverride: 201 }, 201],
])('max HR for %p is %i', (profile, expected) => {
  expect(getMaxHr({ ...emptyProfile, ...profile }, '2026-09-06T10:00:00Z')).toBe(expected);
});

test.each([
  [99, [0, 0, 0, 0, 0], 0],
  [100, [600, 0, 0, 0, 0], 20],
  [159, [0, 0, 600, 0, 0], 60],
  [160, [0, 0, 0, 600, 0], 80],
  [215, [0, 0, 0, 0, 600], 100],
])('%i bpm of 200 gives zones %p and effort %i', (bpm, hrZoneSec, effortScore) => {
  expect(computeCardio({ bpm }, { maxHrOverride: 200 })).toMatchObject({ hrZoneSec, effortScore });
});

test('without heart rate the values are null', () => {
  expect(analyzeHeartRateRecording({ bpm: null }).stats).toMatchObject({ avgHr: null, maxHr: null });
  expect(computeCardio({ bpm: null })).toMatchObject({ hrZoneSec: null, effortScore: null, calories: null });
});

test('the average is time-weighted, and a sample holds for at most 60 s', () => {
  const { stats } = analyzeSamples([
    { t: 0, bpm: 180 },
    { t: 20_000, bpm: 100 },
  ]);
  expect(stats).toMatchObject({ avgHr: 120, maxHr: 180 });
});

test('a valid sample holds over invalid ones', () => {
  expect(computeCardio({ bpm: (timeSec) => (timeSec % 50 === 25 ? 255 : 150) }).hrZoneSec).toEqual([
    0, 0, 600, 0, 0,
  ]);
});

test('a pause adds no heart rate', () => {
  const samples = [
    { t: 0, bpm: 150 },
    { t: 15_000, bpm: 200 },
    { t: 20_000, bpm: 150 },
  ];
  const { stats } = analyzeSamples(samples, [{ startT: 10_000, endT: 30_000 }]);
  expect(stats.heartRateHistogram).toEqual({ minBpm: 150, seconds: [60] });
});

test('calories are estimated with the mean of the Keytel equations', () => {
  // Men: 60.50 kJ/min and women: 39.43 kJ/min at 150 bpm, 75 kg and age 30.
  expect(computeCardio({})).toMatchObject({ calories: 119, areCaloriesEstimated: true });
});

test("the device's calories are used, scaled to the trim", () => {
  const analysis = analyzeHeartRateRecording({ calories: 200 }, { trim: { startT: 0, endT: 150_000 } });
  expect(computeCardioStats(analysis, emptyProfile)).toMatchObject({
    calories: 50,
    areCaloriesEstimated: false,
  });
});

test('the chart series has null where the heart rate is missing', () => {
  const analysis = analyzeHeartRateRecording({
    bpm: (timeSec) => (timeSec < 200 ? 120 : timeSec < 400 ? 160 : 0),
  });
  expect(computeHeartRateSeries(analysis, 6).map(({ bpm }) => bpm)).toEqual([120, 120, 160, 160, 160, null]);
});

test('recovery is the largest fall in a minute from near the peak', () => {
  const getBpm = (timeSec) => Math.max(120, Math.min(180, 180 - (timeSec - 300) * 0.4));
  expect(computeHeartRateRecovery(analyzeHeartRateRecording({ bpm: getBpm }))).toEqual({
    t: 300_000,
    fromBpm: 180,
    toBpm: 156,
    dropBpm: 24,
  });
});

test('one low reading is not a recovery', () => {
  expect(
    computeHeartRateRecovery(analyzeHeartRateRecording({ bpm: (timeSec) => (timeSec === 300 ? 70 : 170) })),
  ).toBeNull();
});
