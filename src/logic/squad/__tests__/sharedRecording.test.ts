import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import { createTeammateView } from '@/logic/analysis/teammateView';
import { getFramePositionAt, getSimplifiedMapPaths } from '@/logic/pitch/paths';
import { decodeRecording, encodeRecording } from '@/logic/recording/recordingCodec';
import { buildRecording, DEFAULT_CENTER, offsetPosition } from '@test/support/recordings';
import { createSharedRecording } from '../sharedRecording';

const ownAnalysis = analyzeRecording(buildRecording());

/** Returns what the caller's phone decodes. The shared interval starts a minute into the caller's game. */
function shareRecording(recording, centroid = DEFAULT_CENTER) {
  const interval = {
    startMs: Date.parse(recording.startedAt) + 60_000,
    endMs: Date.parse(recording.endedAt),
  };
  return decodeRecording(encodeRecording(createSharedRecording(recording, interval, [{ centroid }])));
}

/** Moves the samples from second 200 to `endSec` 200 m east. */
function buildExcursion(endSec: number) {
  const recording = buildRecording();
  const locations = recording.locations.map((sample, timeSec) =>
    timeSec >= 200 && timeSec < endSec ? { ...sample, ...offsetPosition(sample, 200, 0) } : sample,
  );
  return { ...recording, locations };
}

test.each([
  ['20 s outside the play area', buildExcursion(220)],
  ['a pause of 20 s', buildRecording({ pauses: [{ startT: 200_000, endT: 220_000 }] })],
])('no line or marker is drawn across %s', (_name, recording) => {
  const view = createTeammateView(ownAnalysis, shareRecording(recording));
  expect(getSimplifiedMapPaths(view)).toHaveLength(2);
  expect(getFramePositionAt(view, 210_000)).toBeNull();
});

test('one stray fix does not split the track', () => {
  const view = createTeammateView(ownAnalysis, shareRecording(buildExcursion(201)));
  expect(getSimplifiedMapPaths(view)).toHaveLength(1);
});

test("the device's odometer is not shared", () => {
  const recording = buildExcursion(220);
  const locations = recording.locations.map((sample, index) => ({ ...sample, distanceM: index * 3 }));
  const sharedSamples = shareRecording({ ...recording, locations }).locations;
  expect(new Set(sharedSamples.map(({ distanceM }) => distanceM))).toEqual(new Set([undefined]));
});

test('a recording with nothing inside the play area gives an empty track', () => {
  const sharedRecording = shareRecording(buildRecording(), offsetPosition(DEFAULT_CENTER, 140, 0));
  expect(createTeammateView(ownAnalysis, sharedRecording).track.t).toHaveLength(0);
});
