import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import type { TimeRange } from '@/logic/recording/timeRange';
import { createReplayClock, type ReplayClock } from './replayClock';

/** A longer interval between frames, as after a return from the background, is clamped to this value. */
const MAX_FRAME_INTERVAL_MS = 100;

/** Advances `clock` on each animation frame while it plays. Returns the function that stops the loop. */
function startFrameLoop(clock: ReplayClock): () => void {
  let frameId: number | null = null;
  function requestFrame(previousTimeMs?: number): void {
    frameId = requestAnimationFrame((timeMs) => {
      const { isPlaying, advanceTime } = clock.getState();
      frameId = null;
      if (!isPlaying) return;
      requestFrame(timeMs);
      advanceTime(Math.min(MAX_FRAME_INTERVAL_MS, timeMs - (previousTimeMs ?? timeMs)));
    });
  }
  const unsubscribe = clock.subscribe(({ isPlaying }) => isPlaying && frameId === null && requestFrame());
  if (clock.getState().isPlaying) requestFrame();
  return () => {
    unsubscribe();
    if (frameId !== null) cancelAnimationFrame(frameId);
  };
}

/**
 * Returns a clock over `ranges`; a change of their values gives a new clock. The caller does not re-render as
 * it runs: only components that read it with zustand's `useStore` do. It pauses when the screen loses focus.
 */
export function useReplayClock(ranges: readonly TimeRange[]): ReplayClock {
  const rangesJson = JSON.stringify(ranges);
  const clock = useMemo(() => createReplayClock(JSON.parse(rangesJson)), [rangesJson]);
  useEffect(() => startFrameLoop(clock), [clock]);
  useFocusEffect(useCallback(() => clock.getState().pause, [clock]));
  return clock;
}
