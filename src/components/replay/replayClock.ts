import { createStore, type StoreApi } from 'zustand';
import { clamp } from '@/logic/math/statistics';
import type { TimeRange } from '@/logic/recording/timeRange';

const PLAYBACK_RATES = [8, 30, 2];

export interface ReplayState extends TimeRange {
  /** Milliseconds since the recording's start. */
  t: number;
  isPlaying: boolean;
  /** Game seconds per real second. */
  playbackRate: number;
  /** Starts again from `startT` when the replay has ended. */
  play(): void;
  pause(): void;
  seekTo(t: number): void;
  cyclePlaybackRate(): void;
  advanceTime(elapsedMs: number): void;
}

export type ReplayClock = StoreApi<ReplayState>;

/** Playback skips the gaps between `ranges`, which are sorted, disjoint and not empty. */
export function createReplayClock(ranges: readonly TimeRange[]): ReplayClock {
  const { startT } = ranges[0];
  const { endT } = ranges[ranges.length - 1];
  return createStore<ReplayState>((set) => ({
    startT,
    endT,
    t: startT,
    isPlaying: false,
    playbackRate: PLAYBACK_RATES[0],
    play: () => set(({ t }) => ({ isPlaying: true, t: t >= endT ? startT : t })),
    pause: () => set({ isPlaying: false }),
    seekTo: (t) => set({ t: clamp(t, startT, endT) }),
    cyclePlaybackRate: () =>
      set(({ playbackRate }) => ({
        playbackRate: PLAYBACK_RATES[(PLAYBACK_RATES.indexOf(playbackRate) + 1) % PLAYBACK_RATES.length],
      })),
    advanceTime: (elapsedMs) =>
      set(({ t, playbackRate }) => {
        const nextT = t + elapsedMs * playbackRate;
        const range = ranges.find((candidate) => candidate.endT > nextT);
        return range ? { t: Math.max(nextT, range.startT) } : { t: endT, isPlaying: false };
      }),
  }));
}
