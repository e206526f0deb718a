import { useEffect, useState } from 'react';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { createTeammateView } from '@/logic/analysis/teammateView';
import type { TrackView } from '@/logic/pitch/trackView';
import { decodeRecording } from '@/logic/recording/recordingCodec';
import { fitSharedFrame } from '@/logic/squad/sharedFrame';
import type { Teammate } from '@/logic/squad/teammates';
import { yieldToEventLoop } from '@/storage/yieldToEventLoop';

export interface SharedGamePlayer extends Teammate {
  view: TrackView;
}

/** All views share one frame and one clock. */
export interface SharedGame {
  ownView: TrackView;
  teammates: SharedGamePlayer[];
}

/** Each teammate's decoding and filtering get their own task. */
async function buildSharedGame(analysis: GameAnalysis, teammates: readonly Teammate[]): Promise<SharedGame> {
  const views: TrackView[] = [];
  for (const { track } of teammates) {
    await yieldToEventLoop();
    const recording =
      track === null ? { startedAt: analysis.startedAt, locations: [], pauses: [] } : decodeRecording(track);
    await yieldToEventLoop();
    views.push(createTeammateView(analysis, recording));
  }
  const frame = fitSharedFrame(analysis, views);
  return {
    ownView: { ...analysis, frame },
    teammates: teammates.map((teammate, index) => ({ ...teammate, view: { ...views[index], frame } })),
  };
}

/** Returns null until the first result. Both arguments must keep their identity between renders. */
export function useSharedGame(analysis: GameAnalysis, teammates: readonly Teammate[]): SharedGame | null {
  const [game, setGame] = useState<SharedGame | null>(null);
  useEffect(() => {
    let isCurrent = true;
    buildSharedGame(analysis, teammates).then(
      (newGame) => isCurrent && setGame(newGame),
      // An error that a state updater throws reaches the error boundary.
      (error) =>
        setGame(() => {
          throw error;
        }),
    );
    return () => {
      isCurrent = false;
    };
  }, [analysis, teammates]);
  return game;
}
