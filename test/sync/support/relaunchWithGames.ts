import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { createGameDocuments } from '@dev/seed/createGameDocuments';
import { getRankedInputKey } from '@functions/sessions/storedSession';
import { createAccount, getUserReference } from '@test/support/accounts';
import { waitUntil } from '@test/support/waitUntil';
import { EmulatorPhone } from './EmulatorPhone';
import { buildGame, getGameStart } from './games';

const LISTENER_COUNT = 5;

/** One batch gives every game the same `updatedAt`, so only the document id separates the pages. */
async function createAccountWithGames(gameCount: number) {
  const uid = await createAccount();
  const user = getUserReference(uid);
  await user.update({ freeSessionUsed: true });
  const { session, points } = createGameDocuments(buildGame(0, { hasGps: false }));
  const batch = user.firestore.batch();
  for (let index = 0; index < gameCount; index++) {
    const id = randomUUID();
    // With the server's fields already current, the trigger writes nothing.
    batch.set(user.collection('sessions').doc(id), {
      ...session,
      startedAt: getGameStart(index),
      ranked: null,
      rankedInputKey: getRankedInputKey(session),
      updatedAt: FieldValue.serverTimestamp(),
    });
    batch.set(user.collection('points').doc(id), points);
  }
  await batch.commit();
  return uid;
}

/** Pulls `gameCount` games to a phone and relaunches it. Its monitor holds the reads of the relaunch alone. */
export async function relaunchWithGames(gameCount: number): Promise<EmulatorPhone> {
  const uid = await createAccountWithGames(gameCount);
  const phone = await EmulatorPhone.startPhone(uid);
  await waitUntil(() => {
    expect(phone.storage.findKeys('/tracks/')).toHaveLength(gameCount);
    const [cursorKey] = phone.storage.findKeys('/cursors/sessions');
    const lastId = phone.sessionState.sessions
      .map(({ id }) => id)
      .sort()
      .at(-1);
    expect(JSON.parse(phone.storage.items.get(cursorKey)).id).toBe(lastId);
  });
  await phone.stopApp();
  phone.monitor.documentReadCount = 0;

  await phone.launchApp(uid);

  await waitUntil(() => expect(phone.monitor.listenerCount).toBe(LISTENER_COUNT));
  return phone;
}
