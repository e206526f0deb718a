import { subDays } from 'date-fns';
import { type Session, sessionDocumentSchema, sessionSchema } from '@/logic/session/session';
import { createWeeklyGame, type WeeklyGameOptions } from './readScenarios';

export interface CareerSessionOptions extends WeeklyGameOptions {
  fields?: Partial<Session>;
}

/** Returns a synced summary without a track. See `createWeeklyGame` for the default stats. */
export function buildSession(
  start: string | Date,
  { fields, ...options }: CareerSessionOptions = {},
): Session {
  const startMs = new Date(start).getTime();
  const { stats } = createWeeklyGame(0, options);
  return sessionSchema.parse({
    id: `game-${startMs}`,
    formatVersion: 1,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + stats.durationSec * 1000).toISOString(),
    timeZone: 'UTC',
    source: 'watch',
    title: null,
    trim: null,
    periods: null,
    syncState: 'synced',
    stats,
    ...fields,
  });
}

/** Returns a session for each of `optionsList`, newest first and a week apart. */
export function buildCareer(optionsList: CareerSessionOptions[], latestStart = new Date()): Session[] {
  return optionsList.map((options, index) => buildSession(subDays(latestStart, 7 * index), options));
}

/** Returns the storage entries of a phone that has already pulled `sessions`. No server trigger runs for them. */
export function createSessionEntries(uid: string, sessions: Session[]): [key: string, text: string][] {
  return sessions.map((session) => [
    `v1/accounts/${uid}/sessions/${session.startedAt}/${session.id}`,
    JSON.stringify({
      value: sessionDocumentSchema.parse(session),
      isCreateQueued: false,
      queuedFieldNames: [],
    }),
  ]);
}
