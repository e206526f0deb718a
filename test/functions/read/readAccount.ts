import { getFirestore } from 'firebase-admin/firestore';
import type { HistoryGame } from '@/logic/history/gameHistory';
import type { Profile } from '@/logic/profile/profile';
import { requireActiveProfile } from '@functions/platform/activeAccount';
import { getUserCollection } from '@functions/platform/references';
import { generateRead } from '@functions/read/generateRead';
import type { TextGenerator } from '@functions/read/textGenerator';
import { createAccount } from '@test/support/accounts';

/** Creates a Pro account with `games` in the isolated project. Its helpers concern the last game. */
export async function createReadAccount(games: HistoryGame[], profile: Partial<Profile> = {}) {
  const uid = await createAccount({ isPro: true, ...profile });
  const sessions = getUserCollection(uid, 'sessions');
  const batch = getFirestore().batch();
  for (const { id, ...fields } of games) batch.set(sessions.doc(id), fields);
  await batch.commit();

  const sessionId = games.at(-1).id;
  const readReference = getUserCollection(uid, 'gameReads').doc(sessionId);
  return {
    uid,
    sessions,
    sessionReference: sessions.doc(sessionId),
    readReference,
    getStoredRead: async () => (await readReference.get()).data(),
    requestRead: async (generator: TextGenerator): Promise<any> =>
      generateRead(sessionId, { uid, profile: await requireActiveProfile(uid) }, generator),
  };
}
