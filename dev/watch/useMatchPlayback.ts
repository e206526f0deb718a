import { useEffect, useEffectEvent, useState } from 'react';
import type { Recording } from '@/logic/recording/recording';
import { advancePlayback, createPlayedRecording, type MatchPlayback } from './matchPlayback';

const TICK_INTERVAL_MS = 250;
const PLAYBACK_RATE = 120;

/** Advances the playback in accelerated time, and calls `onEnd` once with each finished recording. */
export function useMatchPlayback(onEnd: (recording: Recording) => void) {
  const [playback, setPlayback] = useState<MatchPlayback | null>(null);
  const isPlaying = playback !== null && playback.phase !== 'ended';
  const endedPlayback = isPlaying ? null : playback;
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => {
      setPlayback((current) =>
        current && current.phase !== 'ended'
          ? advancePlayback(current, TICK_INTERVAL_MS * PLAYBACK_RATE)
          : current,
      );
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  useEffect(() => {
    if (endedPlayback) handleEnd(createPlayedRecording(endedPlayback, Date.now()));
  }, [endedPlayback]);

  return [playback, setPlayback] as const;
}
