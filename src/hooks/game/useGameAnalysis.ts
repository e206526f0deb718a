import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { useAccount, useIsOnline, usePitchStore } from '@/hooks/useAccount';
import { getAnalysisInputKey } from '@/logic/analysis/analysisInputs';
import { memoizeByIdentity } from '@/logic/cache/memoizeByIdentity';
import type { Session } from '@/logic/session/session';
import type { Account } from '@/store/accountState';
import { type AnalyzedGame, GameAnalysisCache } from './GameAnalysisCache';

export type GameAnalysisState =
  | { status: 'loading' }
  | { status: 'failed'; isOffline: boolean; retry(): void }
  | ({ status: 'ready' } & AnalyzedGame);

const getAnalysisCache = memoizeByIdentity(
  (account: Account) => new GameAnalysisCache(account.sessionStore.getState().loadRecording),
);

/**
 * Loads and analyses the track of `session` after the first render. When the trim, periods or pitch change,
 * the previous analysis stays 'ready' until the new one replaces it. A failure is retried on reconnection.
 */
export function useGameAnalysis(session: Session): GameAnalysisState {
  const cache = getAnalysisCache(useAccount());
  const pitches = usePitchStore((state) => state.pitches);
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [loadResult, setLoadResult] = useState<{ sessionId: string; game: AnalyzedGame | null } | null>(null);
  const { id: sessionId, trim, periods } = session;
  const inputKey = getAnalysisInputKey(session, pitches);

  const loadGame = useEffectEvent(() => cache.loadGame({ sessionId, inputKey, trim, periods, pitches }));
  useEffect(() => {
    let isCurrent = true;
    void loadGame()
      .catch(() => null)
      .then((game) => isCurrent && startTransition(() => setLoadResult({ sessionId, game })));
    return () => {
      isCurrent = false;
    };
  }, [sessionId, inputKey, isOnline, attemptCount]);

  function retry(): void {
    setLoadResult(null);
    setAttemptCount(attemptCount + 1);
  }

  const game =
    cache.getGame(sessionId, inputKey) ?? (loadResult?.sessionId === sessionId ? loadResult.game : undefined);
  if (game === undefined) return { status: 'loading' };
  return game === null ? { status: 'failed', isOffline: !isOnline, retry } : { status: 'ready', ...game };
}
