import { isDeepStrictEqual } from 'node:util';
import { readActiveProfile } from '../platform/activeAccount';
import { getUserCollection } from '../platform/references';
import { recountVenue } from '../venues/recountVenue';
import { assignFreeSession } from './assignFreeSession';
import { recountMonthlyStats } from './recountMonthlyStats';
import { hasCurrentServerFields, type StoredSession } from './storedSession';
import { updateServerFields } from './updateServerFields';

export interface SessionChange {
  uid: string;
  sessionId: string;
  /** Undefined when the session was created. */
  before?: StoredSession;
  /** Undefined when the session was deleted. */
  after?: StoredSession;
}

/** Returns the old and the new value that are present, or none when the value is unchanged. */
function getChangedValues<Value>(before: Value | null = null, after: Value | null = null): Value[] {
  return isDeepStrictEqual(before, after) ? [] : [before, after].filter((value) => value !== null);
}

/**
 * The event only selects the steps. Each step reads the current documents in a transaction, so events can
 * repeat and arrive in any order. The write of `updateServerFields` causes the event that runs the recounts.
 */
export async function handleSessionChange({ uid, sessionId, before, after }: SessionChange): Promise<void> {
  const hasOutdatedFields = after !== undefined && !hasCurrentServerFields(after);
  const changedGames = getChangedValues(before?.ranked, after?.ranked);
  const changedVenueIds = getChangedValues(before?.venueId, after?.venueId);
  if (before && after && !hasOutdatedFields && changedGames.length + changedVenueIds.length === 0) return;

  const profile = await readActiveProfile(uid);
  if (profile === null) return;
  if (!before && !profile.freeSessionUsed) await assignFreeSession(uid);
  if (!after) await getUserCollection(uid, 'gameReads').doc(sessionId).delete();
  if (hasOutdatedFields) await updateServerFields(uid, sessionId);
  for (const venueId of changedVenueIds) await recountVenue(uid, venueId);
  if (changedGames.length > 0) await recountMonthlyStats(uid, changedGames);
}
