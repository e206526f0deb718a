import type { Session } from '@/logic/session/session';
import { selectRankedGames } from './eligibility';
import type { EpochInterval } from './overlap';

/** Returns the trimmed range, whose ends are those of the periods. */
export function getSessionInterval({
  startedAt,
  stats,
}: Pick<Session, 'startedAt' | 'stats'>): EpochInterval {
  const startedAtMs = Date.parse(startedAt);
  return {
    startMs: startedAtMs + (stats.periods[0]?.startT ?? 0),
    endMs: startedAtMs + (stats.periods.at(-1)?.endT ?? 0),
  };
}

/**
 * Applies `selectRankedGames` to session summaries and keeps their order. It drops short sessions, runs and
 * drives, and the second recording of a game.
 */
export function selectRankedSessions<Summary extends Pick<Session, 'id' | 'startedAt' | 'stats'>>(
  sessions: readonly Summary[],
): Summary[] {
  const candidates = sessions.map((session) => {
    const { durationSec, distanceM, centroid, isPitchSized } = session.stats;
    const { startMs, endMs } = getSessionInterval(session);
    return { session, id: session.id, startMs, endMs, durationSec, distanceM, centroid, isPitchSized };
  });
  return selectRankedGames(candidates).map(({ session }) => session);
}
