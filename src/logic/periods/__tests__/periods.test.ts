import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import { generateMatch } from '@dev/generator/generateMatch';
import { buildPitch, buildRecording, buildTwoHalves } from '@test/support/recordings';
import { replaceBreak, swapPeriodEnds } from '../editPeriods';

const pitches = [buildPitch()];
const getBoundariesSec = (recording, inputs) =>
  analyzeRecording(recording, inputs).periods.flatMap(({ startT, endT }) => [startT / 1000, endT / 1000]);
const getRotations = (periods) => periods.map(({ isRotated }) => isRotated);
const buildGameWithRest = (startSec, endSec, pauses = []) =>
  buildRecording({
    durationSec: 3000,
    pauses,
    speedMps: (timeSec) => (timeSec > startSec && timeSec < endSec ? 0 : 3),
  });

describe('the break', () => {
  test('is a pause in the middle', () => {
    expect(getBoundariesSec(buildTwoHalves([0, 0], [0, 0]))).toEqual([0, 600, 900, 1500]);
  });

  test('is a rest in the middle', () => {
    expect(getBoundariesSec(buildGameWithRest(1300, 1700))).toEqual([0, 1300, 1700, 3000]);
  });

  test('is the whole rest when a pause covers little of it', () => {
    const recording = buildGameWithRest(1200, 1800, [{ startT: 1_400_000, endT: 1_470_000 }]);
    expect(getBoundariesSec(recording)).toEqual([0, 1200, 1800, 3000]);
  });

  test('is the rest in the middle, not a longer spell on the bench', () => {
    const isResting = (timeSec) => (timeSec > 2700 && timeSec < 3100) || (timeSec > 3600 && timeSec < 4500);
    const recording = buildRecording({
      durationSec: 5800,
      speedMps: (timeSec) => (isResting(timeSec) ? 0 : 3),
    });
    expect(getBoundariesSec(recording)).toEqual([0, 2700, 3100, 5800]);
  });

  test('includes the walk to the touchline', () => {
    const [, startSec, endSec] = getBoundariesSec(generateMatch({ seed: 31 }).recording);
    expect(Math.abs(startSec - 2700)).toBeLessThanOrEqual(20);
    expect(Math.abs(endSec - 3180)).toBeLessThanOrEqual(45);
  });

  test.each([
    ['a short stoppage', 1400, 1500],
    ['a wait near the start', 200, 700],
    ['a rest at the end', 2400, 3000],
  ])('is not %s', (_, startSec, endSec) => {
    expect(getBoundariesSec(buildGameWithRest(startSec, endSec))).toEqual([0, 3000]);
  });

  test('is absent from a continuous game', () => {
    expect(getBoundariesSec(generateMatch({ seed: 32, breakDurationSec: 0 }).recording)).toEqual([0, 5400]);
  });
});

test.each([
  ['stays at one end', [-30, 20], [-30, 20], [false, false]],
  ['swaps ends', [30, -20], [-30, 20], [true, false]],
  ['swaps ends and keeps the touchline', [-15, 22], [12, 22], [false, true]],
  ['changes wings at the same end', [-15, 22], [-12, -22], [false, false]],
  ['swaps ends near the halfway line', [-3, 22], [-2, -22], [false, true]],
])('the rotations of a player who %s', (_, firstCenter, secondCenter, expected) => {
  expect(
    getRotations(analyzeRecording(buildTwoHalves(firstCenter, secondCenter), { pitches }).periods),
  ).toEqual(expected);
});

describe("the player's edits", () => {
  const recording = buildTwoHalves([-30, 20], [30, -20]);
  const analysis = analyzeRecording(recording, { pitches });

  test('swap the ends of one period', () => {
    const { stats } = analyzeRecording(recording, { pitches, periods: swapPeriodEnds(analysis.periods, 1) });
    expect(stats.zoneDistanceM.att).toBe(stats.periods[1].distanceM);
  });

  test('swap the ends of the full game', () => {
    expect(getRotations(swapPeriodEnds(analysis.periods, null))).toEqual([true, false]);
  });

  test('move the break and keep the ends', () => {
    expect(replaceBreak(analysis, { startT: 500_000, endT: 950_000 })).toEqual([
      { startT: 0, endT: 500_000, isRotated: false },
      { startT: 950_000, endT: 1_500_000, isRotated: true },
    ]);
  });

  test('remove the break', () => {
    expect(getBoundariesSec(recording, { periods: replaceBreak(analysis, null) })).toEqual([0, 1500]);
  });

  test('add a break, and the ends are detected', () => {
    const unbroken = analyzeRecording(recording, { pitches, periods: replaceBreak(analysis, null) });
    expect(getRotations(replaceBreak(unbroken, recording.pauses[0]))).toEqual([false, true]);
  });

  test.each([
    ['moved', { startT: 500_000, endT: 950_000 }],
    ['removed', null],
  ])('leave a defender in defence when the break is %s before the pitch is mapped', (_, breakRange) => {
    // Unmarked turf is centred between these two positions, so there the first one is in the attacking half.
    const defender = buildTwoHalves([-28, 0], [-42, 0]);
    const periods = replaceBreak(analyzeRecording(defender), breakRange);
    const { zoneDistanceM, distanceM } = analyzeRecording(defender, { pitches, periods }).stats;
    expect(zoneDistanceM).toEqual({ def: distanceM, mid: 0, att: 0 });
  });

  test('keep the rotation of the only period that a trim leaves', () => {
    const trim = { startT: 1_000_000, endT: 1_400_000 };
    expect(analyzeRecording(recording, { trim, periods: analysis.periods }).periods).toEqual([
      { ...trim, isRotated: true },
    ]);
  });
});
