import { addYears } from 'date-fns';
import { parseRecording } from '@/logic/recording/parseRecording';
import { getAdminClients } from '@dev/backend/admin';
import { generateMatch } from '@dev/generator/generateMatch';
import { createAccountForEmail } from './createAccountForEmail';
import { createGameDocuments } from './createGameDocuments';
import { createSeedSquad } from './createSeedSquad';
import { createSeedSchedule, HOME_GROUND, SEED_PLAYERS } from './seedSchedule';
import { storeGameDocuments, storePitch } from './storeDocuments';
import { getSeedPlayerEmail } from './testLogins';

/** Resolves when the session trigger has run. One account's triggers would otherwise wait on each other's locks. */
function waitForRankedValues(uid: string, sessionId: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = getAdminClients()
      .firestore.doc(`users/${uid}/sessions/${sessionId}`)
      .onSnapshot((snapshot) => {
        if (snapshot.get('ranked') === undefined) return;
        unsubscribe();
        resolve();
      }, reject);
  });
}

async function createSeedAccount(playerIndex: number, now: Date): Promise<string> {
  const { letter } = SEED_PLAYERS[playerIndex];
  const uid = await createAccountForEmail(
    getSeedPlayerEmail(letter),
    Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
  const entitlement = playerIndex === 0 ? { isPro: true, proExpiresAt: addYears(now, 1).toISOString() } : {};
  await getAdminClients()
    .firestore.doc(`users/${uid}`)
    .update({ displayName: `Player ${letter}`, ...entitlement });
  return uid;
}

async function seedGames(uid: string, playerIndex: number, now: Date): Promise<void> {
  const { corners } = generateMatch({ ...HOME_GROUND, seed: 0, halfDurationSec: 1, breakDurationSec: 0 });
  const pitches = [await storePitch(uid, 'home-ground', corners)];
  for (const { title, match } of createSeedSchedule(playerIndex, now)) {
    const recording = parseRecording(generateMatch(match).recording, 'watch');
    await storeGameDocuments(uid, recording.id, createGameDocuments(recording, { title, pitches }));
    await waitForRankedValues(uid, recording.id);
  }
}

/** Creates a squad of eight with shared games over three months. */
export async function seedDatabase(now = new Date()): Promise<void> {
  getAdminClients();
  const uids = await Promise.all(
    SEED_PLAYERS.map((_player, playerIndex) => createSeedAccount(playerIndex, now)),
  );
  await createSeedSquad('Sunday Rovers', uids[0], uids.slice(1));
  await Promise.all(uids.map((uid, playerIndex) => seedGames(uid, playerIndex, now)));
}
