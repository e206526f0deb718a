import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { MIN_RANKED_DURATION_SEC } from '@/logic/ranking/ranking';
import type { ReadGame } from '@/logic/read/candidate';
import { RECENT_GAME_COUNT } from '@/logic/read/selectReadFacts';
import { sessionDocumentSchema } from '@/logic/session/session';
import { getUserCollection } from '../platform/references';

const readGameSchema = sessionDocumentSchema.pick({ id: true, startedAt: true, stats: true });

/** Returns null for a missing session, and for stats that pass the rules but not the schema. */
export function parseReadGame(snapshot: DocumentSnapshot): ReadGame | null {
  return readGameSchema.safeParse({ ...snapshot.data(), id: snapshot.id }).data ?? null;
}

/** Returns the games that `selectReadFacts` needs, in at most `RECENT_GAME_COUNT` + 3 document reads. */
export async function readEarlierGames(uid: string, startedAt: string): Promise<ReadGame[]> {
  const earlier = getUserCollection(uid, 'sessions')
    .select('startedAt', 'stats')
    .where('startedAt', '<', startedAt);
  const comparable = earlier
    .where('stats.isPitchSized', '==', true)
    .where('stats.durationSec', '>=', MIN_RANKED_DURATION_SEC);
  const bestQueries = [
    comparable.orderBy('stats.distanceM', 'desc'),
    comparable.orderBy('stats.peakSpeedMps', 'desc'),
    comparable.where('stats.isSprintCountReliable', '==', true).orderBy('stats.sprintCount', 'desc'),
  ].map((query) => query.orderBy('startedAt', 'desc').orderBy('stats.durationSec', 'desc').limit(1));

  const queries = [earlier.orderBy('startedAt', 'desc').limit(RECENT_GAME_COUNT), ...bestQueries];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  const documentsById = new Map(
    snapshots.flatMap(({ docs }) => docs).map((document) => [document.id, document]),
  );
  return [...documentsById.values()].flatMap((document) => parseReadGame(document) ?? []);
}
