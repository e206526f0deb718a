import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';
import { type HistoryGame, RECENT_GAME_COUNT, selectGameHistory } from '@/logic/history/gameHistory';
import { MIN_RANKED_DURATION_SEC } from '@/logic/ranking/ranking';
import { selectRankedSessions } from '@/logic/ranking/selectRankedSessions';
import { MAX_RECORDING_DURATION_MS } from '@/logic/recording/recording';
import { sessionDocumentSchema } from '@/logic/session/session';
import { getUserCollection } from '../platform/references';

// These limits bound the document reads of one call, whatever the account holds.
const MAX_NEIGHBOUR_COUNT = 20;
const MAX_BEST_CANDIDATE_COUNT = 5;

const historyGameSchema = sessionDocumentSchema.pick({ id: true, startedAt: true, stats: true });

/** Returns null for a missing session, and for stats that pass the rules but not the schema. */
export function parseHistoryGame(snapshot: DocumentSnapshot): HistoryGame | null {
  return historyGameSchema.safeParse({ ...snapshot.data(), id: snapshot.id }).data ?? null;
}

async function readGames(query: Query): Promise<HistoryGame[]> {
  return (await query.get()).docs.flatMap((document) => parseHistoryGame(document) ?? []);
}

/** Reads `game` and the sessions that could overlap it, which decide whether it is a second recording. */
function readNeighbours(sessions: Query, game: HistoryGame): Promise<HistoryGame[]> {
  const formatBound = (offsetMs: number) => new Date(Date.parse(game.startedAt) + offsetMs).toISOString();
  return readGames(
    sessions
      .where('startedAt', '>', formatBound(-MAX_RECORDING_DURATION_MS))
      .where('startedAt', '<', formatBound(MAX_RECORDING_DURATION_MS))
      .limit(MAX_NEIGHBOUR_COUNT),
  );
}

async function readRecentGames(sessions: Query, game: HistoryGame): Promise<HistoryGame[]> {
  const games = await readGames(
    sessions.where('startedAt', '<', game.startedAt).orderBy('startedAt', 'desc').limit(RECENT_GAME_COUNT),
  );
  if (games.length < RECENT_GAME_COUNT) return games;
  return [...games, ...(await readNeighbours(sessions, games[games.length - 1]))];
}

/** Reads down `bestQuery` to the first game that is not a second recording, with the neighbours of each. */
async function readBestGames(sessions: Query, game: HistoryGame, bestQuery: Query): Promise<HistoryGame[]> {
  const games: HistoryGame[] = [];
  let query = bestQuery.limit(1);
  for (let index = 0; index < MAX_BEST_CANDIDATE_COUNT; index++) {
    const [document] = (await query.get()).docs;
    if (document === undefined) break;
    query = query.startAfter(document);
    const candidate = parseHistoryGame(document);
    if (candidate === null) continue;
    const neighbours = await readNeighbours(sessions, candidate);
    games.push(...neighbours);
    const { earlierGames } = selectGameHistory(game, neighbours, selectRankedSessions(neighbours));
    if (earlierGames.some(({ id }) => id === candidate.id)) break;
  }
  return games;
}

/** Returns a few dozen sessions for which `selectReadFacts` gives the same facts as for the whole career. */
export async function readGameHistory(uid: string, game: HistoryGame): Promise<HistoryGame[]> {
  const sessions = getUserCollection(uid, 'sessions').select('startedAt', 'stats');
  const comparable = sessions
    .where('startedAt', '<', game.startedAt)
    .where('stats.isPitchSized', '==', true)
    .where('stats.durationSec', '>=', MIN_RANKED_DURATION_SEC);
  const bestQueries = [
    comparable.orderBy('stats.distanceM', 'desc'),
    comparable.orderBy('stats.peakSpeedMps', 'desc'),
    comparable.where('stats.isSprintCountReliable', '==', true).orderBy('stats.sprintCount', 'desc'),
  ].map((query) => query.orderBy('startedAt', 'desc').orderBy('stats.durationSec', 'desc'));

  const gameLists = await Promise.all([
    readNeighbours(sessions, game),
    readRecentGames(sessions, game),
    ...bestQueries.map((query) => readBestGames(sessions, game, query)),
  ]);
  return [...new Map(gameLists.flat().map((other) => [other.id, other])).values()];
}
