import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import type { z } from 'zod';
import { computeDistancePerMinuteM } from '@/logic/history/gameMetrics';
import type { Frame } from '@/logic/pitch/frame';
import { pitchSchema } from '@/logic/pitch/pitch';
import { measurePitch } from '@/logic/pitch/pitchCorners';
import type { EpochInterval } from '@/logic/ranking/overlap';
import type { RankedValues } from '@/logic/ranking/ranking';
import { MAX_RECORDING_DURATION_MS } from '@/logic/recording/recording';
import { encodeRecording } from '@/logic/recording/recordingCodec';
import { sessionStatsSchema } from '@/logic/session/sessionStats';
import { createSharedRecording, type PlayArea } from '@/logic/squad/sharedRecording';
import { canHaveTeammates, type GameTotals, isSameGame, type Teammate } from '@/logic/squad/teammates';
import { documentIdSchema } from '../platform/callable';
import { getUserCollection } from '../platform/references';
import { computeRankedValues } from '../sessions/computeRankedValues';
import { readRecording } from '../sessions/readRecording';
import { hasCurrentServerFields, type StoredSession } from '../sessions/storedSession';
import { readDisplayName, readSquadsOfPlayer } from './squadDocuments';

/** The stats that a comparison needs beyond the ranked values. */
const ownerStatsSchema = sessionStatsSchema.pick({ periods: true, isSprintCountReliable: true });

interface Game {
  uid: string;
  sessionId: string;
  ranked: RankedValues;
  /** Written by the game's owner, and not checked by the rules. */
  pitchId: unknown;
  /** Written by the game's owner; undefined when it passes the rules but not the schema. */
  ownerStats?: z.infer<typeof ownerStatsSchema>;
}

/** Computes the ranked values of a session whose upload or trim the trigger has not handled yet. */
async function readGame(uid: string, snapshot: DocumentSnapshot): Promise<Game | null> {
  const session = snapshot.data() as StoredSession;
  let ranked = session.ranked;
  if (!hasCurrentServerFields(session)) {
    const recording = await readRecording(uid, snapshot.id);
    ranked = recording && computeRankedValues(recording, session.trim, 'UTC');
  }
  if (!ranked) return null;
  const ownerStats = ownerStatsSchema.safeParse(snapshot.get('stats')).data;
  return { uid, sessionId: snapshot.id, ranked, pitchId: snapshot.get('stats.pitchId'), ownerStats };
}

function getTotals({ ranked, ownerStats }: Game): GameTotals {
  const { durationSec, distanceM, peakSpeedMps, sprintCount, centroid } = ranked;
  return {
    durationSec,
    distanceM,
    peakSpeedMps,
    sprintCount,
    distancePerMinuteM: computeDistancePerMinuteM({ centroid, periods: ownerStats?.periods ?? [] }),
    isSprintCountReliable: ownerStats?.isSprintCountReliable ?? false,
  };
}

function getOverlap({ ranked: first }: Game, { ranked: second }: Game): EpochInterval {
  return { startMs: Math.max(first.startMs, second.startMs), endMs: Math.min(first.endMs, second.endMs) };
}

/** Of several matching games of `uid`, returns the one that overlaps `callerGame` longest. */
async function findMatchingGame(uid: string, callerGame: Game): Promise<Game | undefined> {
  const { docs } = await getUserCollection(uid, 'sessions')
    .where('ranked.startMs', '>', callerGame.ranked.startMs - MAX_RECORDING_DURATION_MS)
    .where('ranked.startMs', '<', callerGame.ranked.endMs)
    .select(
      'ranked',
      'rankedInputKey',
      'trim',
      'stats.pitchId',
      'stats.periods',
      'stats.isSprintCountReliable',
    )
    .get();
  const getOverlapMs = (game: Game) => {
    const { startMs, endMs } = getOverlap(callerGame, game);
    return endMs - startMs;
  };
  return (await Promise.all(docs.map((snapshot) => readGame(uid, snapshot))))
    .filter((game): game is Game => game !== null && isSameGame(callerGame.ranked, game.ranked))
    .sort((first, second) => getOverlapMs(second) - getOverlapMs(first))[0];
}

async function readPitchFrame({ uid, pitchId }: Game): Promise<Frame | null> {
  const id = documentIdSchema.safeParse(pitchId).data;
  if (id === undefined) return null;
  const snapshot = await getUserCollection(uid, 'pitches').doc(id).get();
  const corners = pitchSchema.shape.corners.safeParse(snapshot.get('corners')).data;
  const measurement = corners && measurePitch(corners);
  return measurement?.isValid ? measurement.frame : null;
}

/** The play area comes from the game's owner. `callerPitchFrame` can only narrow it. */
async function readSharedTrack(game: Game, interval: EpochInterval, callerPitchFrame: Frame | null) {
  const { centroid } = game.ranked;
  const [recording, pitchFrame] = await Promise.all([
    readRecording(game.uid, game.sessionId),
    readPitchFrame(game),
  ]);
  if (recording === null || centroid === null) return null;
  const playAreas: PlayArea[] = [pitchFrame ? { pitchFrame } : { centroid }];
  if (callerPitchFrame) playAreas.push({ pitchFrame: callerPitchFrame });
  return encodeRecording(createSharedRecording(recording, interval, playAreas));
}

/** Returns the squad mates of `uid` who played in the game `sessionId`, ordered by name. */
export async function findTeammates(uid: string, sessionId: string, includeTracks: boolean) {
  const [session, squads] = await Promise.all([
    getUserCollection(uid, 'sessions').doc(sessionId).get(),
    readSquadsOfPlayer(uid),
  ]);
  if (!session.exists) throw new HttpsError('not-found', 'sessionId is not a session of the caller.');
  const callerGame = await readGame(uid, session);
  if (callerGame === null || !canHaveTeammates(callerGame.ranked)) return [];
  const callerPitchFrame = includeTracks ? await readPitchFrame(callerGame) : null;

  const readTeammate = async (memberUid: string): Promise<Teammate | null> => {
    const game = await findMatchingGame(memberUid, callerGame);
    const displayName = game && (await readDisplayName(memberUid));
    if (!game || !displayName) return null;
    return {
      uid: memberUid,
      displayName,
      totals: getTotals(game),
      track: includeTracks
        ? await readSharedTrack(game, getOverlap(callerGame, game), callerPitchFrame)
        : null,
    };
  };

  const memberUids = new Set(squads.flatMap((squad) => squad.memberIds));
  memberUids.delete(uid);
  return (await Promise.all([...memberUids].map(readTeammate)))
    .filter((teammate) => teammate !== null)
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
}
