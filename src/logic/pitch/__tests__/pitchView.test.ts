import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import { createTeammateView } from '@/logic/analysis/teammateView';
import { getDistanceM } from '@/logic/geo/projection';
import {
  buildPitch,
  buildPitchCorners,
  buildRecording,
  buildTwoHalves,
  createOrbit,
  createSprintProfile,
  DEFAULT_CENTER,
  offsetPosition,
} from '@test/support/recordings';
import {
  computeAveragePosition,
  getFramePath,
  getFramePositionAt,
  getMapPath,
  getSimplifiedFramePaths,
} from '../paths';

const pitches = [buildPitch()];
const leftBack = analyzeRecording(buildTwoHalves([30, -20], [-30, 20]), { pitches });
const getOffsetM = ([x, y], [expectedX, expectedY]) => Math.hypot(x - expectedX, y - expectedY);

describe('pitch selection', () => {
  const recording = buildRecording();
  const adjacentCorners = buildPitchCorners({ center: offsetPosition(DEFAULT_CENTER, 0, 55) });
  const getPitchId = (...candidates) => analyzeRecording(recording, { pitches: candidates }).stats.pitchId;

  test('takes the pitch that holds the track', () => {
    expect(
      getPitchId(buildPitch({ id: 'adjacent', corners: adjacentCorners }), buildPitch({ id: 'main' })),
    ).toBe('main');
  });

  test('takes no pitch that holds a minority of the track', () => {
    expect(getPitchId(buildPitch({ corners: adjacentCorners }))).toBeNull();
  });

  test('prefers the pitch mapped from the session', () => {
    const mapped = buildPitch({ id: 'mapped', corners: adjacentCorners, mappedSessionIds: [recording.id] });
    expect(getPitchId(buildPitch(), mapped)).toBe('mapped');
  });

  test('prefers a small pitch marked inside a full one', () => {
    const small = buildPitch({ id: 'small', corners: buildPitchCorners({ lengthM: 60, widthM: 50 }) });
    expect(getPitchId(buildPitch({ id: 'full' }), small)).toBe('small');
  });

  test('ignores a stored pitch with invalid corners', () => {
    expect(
      getPitchId(buildPitch({ corners: Array(4).fill(DEFAULT_CENTER), mappedSessionIds: [recording.id] })),
    ).toBeNull();
  });
});

describe('thirds', () => {
  test('are null without a pitch', () => {
    expect(analyzeRecording(buildRecording()).stats.zoneDistanceM).toBeNull();
  });

  test('follow a defender who swaps ends', () => {
    expect(leftBack.stats.zoneDistanceM).toEqual({ def: leftBack.stats.distanceM, mid: 0, att: 0 });
  });

  test('take points beyond the goal line', () => {
    const { stats } = analyzeRecording(buildRecording({ getPosition: createOrbit(-48, 0) }), { pitches });
    expect(stats.zoneDistanceM.def).toBe(stats.distanceM);
  });
});

test('a left back averages the same wing in both halves', () => {
  for (const range of [undefined, ...leftBack.periods]) {
    expect(getOffsetM(computeAveragePosition(leftBack, range), [20, 12])).toBeLessThan(1);
  }
});

test('a replay has no position during a pause', () => {
  expect(getOffsetM(getFramePositionAt(leftBack, 1_000_500), [20, 12])).toBeCloseTo(6, 0);
  expect(getFramePositionAt(leftBack, 700_000)).toBeNull();
});

test('simplified paths split at the break', () => {
  expect(getSimplifiedFramePaths(leftBack)).toHaveLength(2);
});

test("a sprint's path is as long as the sprint, on the map and on the pitch", () => {
  const analysis = analyzeRecording(buildRecording({ speedMps: createSprintProfile([100]) }), { pitches });
  const [sprint] = analysis.stats.sprints;
  const [mapPath, framePath] = [getMapPath(analysis.track, sprint), getFramePath(analysis, sprint)];
  expect(Math.abs(getDistanceM(mapPath[0], mapPath.at(-1)) - sprint.distanceM)).toBeLessThan(1.5);
  expect(Math.abs(getOffsetM(framePath[0], framePath.at(-1)) - sprint.distanceM)).toBeLessThan(1.5);
});

test("a teammate who starts later is drawn on the player's clock and ends", () => {
  const teammate = buildRecording({ startedAt: '2026-09-06T10:15:00.000Z', getPosition: createOrbit(40, 0) });
  const view = createTeammateView(leftBack, teammate);
  expect(getFramePositionAt(view, 300_000)).toBeNull();
  expect(getOffsetM(getFramePositionAt(view, 900_000), [96, 32])).toBeLessThan(0.5);
});
