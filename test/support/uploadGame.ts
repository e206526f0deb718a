import { doc, serverTimestamp, updateDoc, writeBatch } from 'firebase/firestore';
import { computeMonthlyStat } from '@/logic/ranking/computeMonthlyStat';
import type { Recording } from '@/logic/recording/recording';
import type { TimeRange } from '@/logic/recording/timeRange';
import { getAdminClients } from '@dev/backend/admin';
import { createGameDocuments, type GameOptions } from '@dev/seed/createGameDocuments';
import { hasCurrentServerFields, type StoredSession } from '@functions/sessions/storedSession';
import { getUserReference } from './accounts';
import type { Player } from './players';
import { waitUntil } from './waitUntil';

type Client = Pick<Player, 'uid' | 'firestore'>;

const getReference = ({ uid, firestore }: Client, collectionName: string, id: string) =>
  doc(firestore, 'users', uid, collectionName, id);

/** Resolves when the trigger has processed all of the account's sessions and its monthly stats equal a recount. */
export function waitForSessionTrigger(uid: string): Promise<void> {
  const user = getUserReference(uid);
  return waitUntil(async () => {
    const sessions = (await user.collection('sessions').select('trim', 'ranked', 'rankedInputKey').get())
      .docs;
    expect(sessions.every((session) => hasCurrentServerFields(session.data() as StoredSession))).toBe(true);

    const games = sessions
      .filter((session) => session.get('ranked'))
      .map((session) => ({ ...session.get('ranked'), id: session.id }));
    const months = [...new Set(games.map(({ month }) => month))].sort();
    const storedStats = (await user.collection('monthlyStats').get()).docs.map((stat) => stat.data());
    expect(storedStats).toEqual(months.flatMap((month) => computeMonthlyStat(month, games) ?? []));
  });
}

/** Uploads as a phone does, waits for the trigger, and returns the session document with its `id`. */
export async function uploadGame(player: Client, recording: Recording, options?: GameOptions): Promise<any> {
  const { session, points } = createGameDocuments(recording, options);
  const sessionReference = getReference(player, 'sessions', recording.id);
  await writeBatch(player.firestore)
    .set(sessionReference, { ...session, updatedAt: serverTimestamp() })
    .set(getReference(player, 'points', recording.id), points)
    .commit();
  await waitForSessionTrigger(player.uid);
  const stored = await getAdminClients().firestore.doc(sessionReference.path).get();
  return { ...stored.data(), id: recording.id };
}

/** Writes the trim without new client stats, and waits for the trigger. */
export async function trimGame(player: Client, sessionId: string, trim: TimeRange | null): Promise<void> {
  await updateDoc(getReference(player, 'sessions', sessionId), { trim, updatedAt: serverTimestamp() });
  await waitForSessionTrigger(player.uid);
}

/** Deletes as a phone does, and waits for the trigger. */
export async function deleteGame(player: Client, sessionId: string): Promise<void> {
  await writeBatch(player.firestore)
    .delete(getReference(player, 'sessions', sessionId))
    .delete(getReference(player, 'points', sessionId))
    .set(getReference(player, 'sessionTombstones', sessionId), { updatedAt: serverTimestamp() })
    .commit();
  await waitForSessionTrigger(player.uid);
}
