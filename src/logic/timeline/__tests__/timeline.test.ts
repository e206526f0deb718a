import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import { buildRecording, buildTwoHalves } from '@test/support/recordings';
import { computeActivityLevels } from '../activityLevels';
import {
  areEditsEqual,
  clampToBoundary,
  createDefaultBreak,
  findNearestBoundary,
  getBoundaries,
  moveBoundary,
} from '../timeline';

const END_T = 1_500_000;
const recording = buildTwoHalves([-30, 20], [30, -20]);
const analysis = analyzeRecording(recording);

describe('getBoundaries', () => {
  test('keeps a minute of play on each side of the break', () => {
    expect(getBoundaries(analysis, END_T)).toEqual([
      { name: 'start', t: 0, minT: 0, maxT: 1_440_000 },
      { name: 'breakStart', t: 600_000, minT: 60_000, maxT: 900_000 },
      { name: 'breakEnd', t: 900_000, minT: 600_000, maxT: 1_440_000 },
      { name: 'end', t: END_T, minT: 60_000, maxT: END_T },
    ]);
  });

  test('fixes both boundaries of a game shorter than a minute', () => {
    const boundaries = getBoundaries(analyzeRecording(buildRecording({ durationSec: 30 })), 30_000);
    expect(boundaries.map((boundary) => clampToBoundary(boundary, 15_000))).toEqual([0, 30_000]);
  });
});

test('findNearestBoundary separates the ends of an empty break by side', () => {
  const periods = [
    { startT: 0, endT: 700_000, isRotated: false },
    { startT: 700_000, endT: END_T, isRotated: true },
  ];
  const boundaries = getBoundaries(analyzeRecording(recording, { periods }), END_T);
  const names = [-5000, 690_000, 710_000, 1_200_000].map((t) => findNearestBoundary(boundaries, t).name);
  expect(names).toEqual(['start', 'breakStart', 'breakEnd', 'end']);
});

describe('moveBoundary', () => {
  test('a trim leaves the periods automatic', () => {
    expect(moveBoundary(analysis, END_T, 'start', 60_000)).toEqual({ trim: { startT: 60_000, endT: END_T } });
  });

  test('a trim that covers the recording is no trim', () => {
    const trimmed = analyzeRecording(recording, { trim: { startT: 0, endT: 1_400_000 } });
    expect(moveBoundary(trimmed, END_T, 'end', END_T)).toEqual({ trim: null });
  });

  test('a start past an edited break drops the break', () => {
    const edits = {
      ...moveBoundary(analysis, END_T, 'breakEnd', 960_000),
      ...moveBoundary(analysis, END_T, 'start', 1_000_000),
    };
    expect(analyzeRecording(recording, edits).periods).toEqual([
      { startT: 1_000_000, endT: END_T, isRotated: true },
    ]);
  });
});

test('createDefaultBreak is five minutes in a full game', () => {
  expect(createDefaultBreak({ startT: 60_000, endT: 5_760_000 })).toEqual({
    startT: 2_760_000,
    endT: 3_060_000,
  });
});

test('createDefaultBreak is null in a very short game', () => {
  expect(createDefaultBreak({ startT: 0, endT: 100_000 })).toBeNull();
});

test('areEditsEqual compares values, not the order of their fields', () => {
  const edits = { trim: { startT: 1, endT: 2 }, periods: null };
  expect(areEditsEqual(edits, { periods: null, trim: { endT: 2, startT: 1 } })).toBe(true);
  expect(areEditsEqual(edits, { periods: null, trim: { endT: 3, startT: 1 } })).toBe(false);
});

describe('computeActivityLevels', () => {
  test('a drive does not flatten the play', () => {
    const getPosition = (timeSec: number): [number, number] => [
      timeSec < 300 ? 2 * timeSec : 600 + 10 * (timeSec - 300),
      0,
    ];
    const { levels } = computeActivityLevels(analyzeRecording(buildRecording({ getPosition })));
    expect(levels[10]).toBeCloseTo(0.5, 1);
  });

  test('uses heart rate without GPS', () => {
    const getBpm = (timeSec: number) => (timeSec < 300 ? 110 : 160);
    const { source, levels } = computeActivityLevels(
      analyzeRecording(buildRecording({ hasGps: false, bpm: getBpm })),
    );
    expect([source, levels[10], levels[60]]).toEqual(['heartRate', 0.5, 1]);
  });

  test('is flat without GPS or heart rate', () => {
    const { source, levels } = computeActivityLevels(
      analyzeRecording(buildRecording({ hasGps: false, bpm: null })),
    );
    expect([source, ...new Set(levels)]).toEqual(['none', 0]);
  });
});
