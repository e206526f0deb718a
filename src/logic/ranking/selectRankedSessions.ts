import type { Session } from '@/logic/session/session';
import { selectRankedGames } from './eligibility';

/**
 * Applies `selectRankedGames` to session summaries and keeps their order. It drops short sessions, runs and
 * drives, and the second recording of a game. The periods reach both ends of the trimmed range.
 */
export function selectRankedSessions<Summary extends Pick<Session, 'id' | 'startedAt' | 'stats'>>(
  sessions: readonly Summary[],
): Summary[] {
  const candidates = sessions.map((session) => {
    const { periods, durationSec, distanceM, centroid, isPitchSized } = session.stats;
    const startedAtMs = Date.parse(session.startedAt);
    const startMs = startedAtMs + (periods[0]?.startT ?? 0);
    const endMs = startedAtMs + (periods.at(-1)?.endT ?? 0);
    return { session, id: session.id, startMs, endMs, durationSec, distanceM, centroid, isPitchSized };
  });
  return selectRankedGames(candidates).map(({ session }) => session);
}
