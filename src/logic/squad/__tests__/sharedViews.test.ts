import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import { createTeammateView } from '@/logic/analysis/teammateView';
import { isInsideFrame, projectToFrame } from '@/logic/pitch/frame';
import { getFramePositionAt } from '@/logic/pitch/paths';
import { buildPitch, buildRecording, DEFAULT_CENTER, offsetPosition } from '@test/support/recordings';
import { divideIntoTrackWindows, getSharedReplayRanges } from '../replayRanges';
import { fitSharedFrame } from '../sharedFrame';

const ownRecording = buildRecording();
const analysis = analyzeRecording(ownRecording);

test('unmarked turf grows to hold a teammate who played at the other end', () => {
  const recording = buildRecording({ center: offsetPosition(DEFAULT_CENTER, 50, 30) });
  const frame = fitSharedFrame(analysis, [createTeammateView(analysis, recording)]);
  const outsideSamples = [...ownRecording.locations, ...recording.locations].filter(
    (sample) => !isInsideFrame(frame, ...projectToFrame(frame, sample), 0),
  );
  expect(outsideSamples).toEqual([]);
});

test("two players on one spot are drawn on one spot in both halves of the player's pitch", () => {
  const periods = [
    { startT: 0, endT: 280_000, isRotated: false },
    { startT: 320_000, endT: 600_000, isRotated: true },
  ];
  const ownView = analyzeRecording(ownRecording, { pitches: [buildPitch()], periods });
  const teammateView = createTeammateView(ownView, buildRecording());
  expect(ownView.pitch).not.toBeNull();
  for (const t of [100_000, 500_000]) {
    const [x, y] = getFramePositionAt(ownView, t);
    expect(getFramePositionAt(teammateView, t)).toEqual([expect.closeTo(x, 1), expect.closeTo(y, 1)]);
  }
});

test('a replay covers the time that the player shares with a teammate', () => {
  const view = createTeammateView(analysis, buildRecording({ startedAt: '2026-09-06T10:02:00.000Z' }));
  expect(getSharedReplayRanges(analysis, [view])).toMatchObject([{ startT: 120_000, endT: 600_000 }]);
});

test("a teammate without a track leaves the player's whole game in the replay", () => {
  const view = createTeammateView(analysis, buildRecording({ hasGps: false }));
  expect(getSharedReplayRanges(analysis, [view])).toEqual(analysis.periods);
});

test('track windows are equal within a period, and never span the break', () => {
  const createRange = (startMin, endMin) => ({ startT: startMin * 60_000, endT: endMin * 60_000 });
  expect(divideIntoTrackWindows([createRange(0, 22), createRange(30, 33)])).toEqual([
    createRange(0, 11),
    createRange(11, 22),
    createRange(30, 33),
  ]);
});
