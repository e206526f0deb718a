import { buildRecording } from '@test/support/recordings';
import {
  advancePlayback,
  createPlayedRecording,
  endPlayback,
  getLiveMetrics,
  pausePlayback,
  resumePlayback,
  startPlayback,
} from '../matchPlayback';

const ENDED_AT_MS = Date.parse('2026-09-06T12:00:00.000Z');
const match = buildRecording({ durationSec: 600, speedMps: 3, bpm: 150 });
const pausedPlayback = advancePlayback(pausePlayback(advancePlayback(startPlayback(match), 60_000)), 30_000);
const resumedPlayback = advancePlayback(resumePlayback(pausedPlayback), 40_000);

test('time and distance exclude a pause', () => {
  expect(getLiveMetrics(resumedPlayback)).toEqual({
    elapsedSec: 100,
    bpm: 150,
    distanceM: expect.closeTo(300, -1),
  });
});

test('the recording holds the pause and none of its samples', () => {
  const recording = createPlayedRecording(endPlayback(resumedPlayback), ENDED_AT_MS);

  expect(recording.startedAt).toBe('2026-09-06T11:57:50.000Z');
  expect(recording.pauses).toEqual([{ startT: 60_000, endT: 90_000 }]);
  expect(recording.locations.filter(({ t }) => (t > 60_000 && t < 90_000) || t > 130_000)).toEqual([]);
});

test('ending while paused ends at the start of the pause', () => {
  expect(endPlayback(pausedPlayback)).toMatchObject({ phase: 'ended', t: 60_000, pauses: [] });
});

test('the playback ends with the match', () => {
  expect(advancePlayback(startPlayback(match), 700_000)).toMatchObject({ phase: 'ended', t: 600_000 });
});
