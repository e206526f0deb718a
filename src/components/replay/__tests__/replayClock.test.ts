import { createReplayClock } from '../replayClock';

function createPlayingClock(t: number) {
  const clock = createReplayClock([
    { startT: 1000, endT: 20_000 },
    { startT: 50_000, endT: 60_000 },
  ]);
  clock.getState().seekTo(t);
  clock.getState().play();
  return clock;
}

test('time advances at the playback rate', () => {
  const clock = createPlayingClock(1000);
  clock.getState().advanceTime(100);
  clock.getState().cyclePlaybackRate();
  clock.getState().advanceTime(100);
  expect(clock.getState().t).toBe(1000 + 8 * 100 + 30 * 100);
});

test('playback skips the gap between ranges', () => {
  const clock = createPlayingClock(19_900);
  clock.getState().advanceTime(100);
  expect(clock.getState().t).toBe(50_000);
});

test('playback stops at the end', () => {
  const clock = createPlayingClock(59_900);
  clock.getState().advanceTime(100);
  expect(clock.getState()).toMatchObject({ t: 60_000, isPlaying: false });
});

test('play at the end restarts from the start', () => {
  const clock = createPlayingClock(60_000);
  expect(clock.getState()).toMatchObject({ t: 1000, isPlaying: true });
});
