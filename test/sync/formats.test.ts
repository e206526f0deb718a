import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import firestoreV1_1 from '@test/fixtures/firestoreV1.1.json';
import firestoreV1 from '@test/fixtures/firestoreV1.json';
import { getUserReference } from '@test/support/accounts';
import { waitUntil } from '@test/support/waitUntil';
import { EmulatorPhone } from './support/EmulatorPhone';

// Players' accounts hold this format. Never regenerate the fixture: a new format gets a new one beside it.

const SESSION_ID = '00000000-0000-4000-8000-000000000001';
const DELETED_SESSION_ID = '00000000-0000-4000-8000-000000000002';

async function createAccountFromFixture(
  fixture: { profile: object; collections: object } = firestoreV1,
): Promise<string> {
  const user = getUserReference(randomUUID());
  const batch = user.firestore.batch().set(user, fixture.profile);
  for (const [collectionName, documentsById] of Object.entries(fixture.collections)) {
    for (const [id, { updatedAt, ...fields }] of Object.entries<any>(documentsById)) {
      const timestamp = updatedAt && { updatedAt: Timestamp.fromDate(new Date(updatedAt)) };
      batch.set(user.collection(collectionName).doc(id), { ...fields, ...timestamp });
    }
  }
  await batch.commit();
  return user.id;
}

test('a phone opens Firestore documents of version 1', async () => {
  const phone = await EmulatorPhone.startPhone(await createAccountFromFixture());
  await phone.waitUntilSynced();

  const [session] = phone.sessionState.sessions;
  expect(session).toMatchObject({
    id: SESSION_ID,
    title: 'Sunday 5s',
    isFreeUnlocked: true,
    stats: { durationSec: 300 },
  });
  expect(phone.profileState.profile).toMatchObject({ displayName: 'Player A', birthYear: 1990 });
  expect(phone.pitchState.pitches).toMatchObject([{ id: 'saved-pitch', lengthM: 100 }]);
  expect(phone.venueState.venuesById[session.venueId].name).toBe('The Rec');
  const recording = await phone.sessionState.loadRecording(SESSION_ID);
  expect(recording.locations).toHaveLength(67);
  const deletedRecording = { ...recording, id: DELETED_SESSION_ID };
  expect(await phone.sessionState.addRecording(deletedRecording, 'watch')).toEqual({ status: 'deleted' });
});

test('a phone opens Firestore documents of version 1.1, whose periods have no rotation', async () => {
  const phone = await EmulatorPhone.startPhone(await createAccountFromFixture(firestoreV1_1));
  await phone.waitUntilSynced();

  expect(phone.findSession(SESSION_ID)).toMatchObject({
    periods: [
      { endT: 240_000, isRotated: null },
      { startT: 360_000, isRotated: null },
    ],
    stats: firestoreV1_1.collections.sessions[SESSION_ID].stats,
  });
});

test('a session in an unknown format does not stop the others, and arrives once it is readable', async () => {
  const uid = await createAccountFromFixture();
  const unknownSession = {
    formatVersion: 2,
    trim: null,
    rankedInputKey: 'untrimmed',
    updatedAt: new Timestamp(0, 0),
  };
  const reference = await getUserReference(uid).collection('sessions').add(unknownSession);

  const phone = await EmulatorPhone.startPhone(uid);

  await waitUntil(() => expect(phone.syncStatus.hasCompletedFirstPull).toBe(true));
  expect(phone.sessionState.sessions).toMatchObject([{ id: SESSION_ID }]);

  // The timestamp stays before the cursor, as it does when an update of the app makes the document readable.
  const cursorKey = `v1/accounts/${uid}/cursors/sessions`;
  await waitUntil(async () => expect(await phone.storage.getItem(cursorKey)).toContain(SESSION_ID));
  const readableSession = firestoreV1.collections.sessions[SESSION_ID];
  await reference.set({ ...readableSession, updatedAt: unknownSession.updatedAt });
  await phone.restartApp();

  await waitUntil(() => expect(phone.findSession(reference.id)).toBeDefined());
});
