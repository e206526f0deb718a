import { getAdminClients } from '@dev/backend/admin';
import { createPlayer, createSignedInClient } from '@test/support/players';
import { buildRecording } from '@test/support/recordings';
import { deleteGame, trimGame, uploadGame } from '@test/support/uploadGame';
import { waitUntil } from '@test/support/waitUntil';

const HACKNEY_MARSHES = { lat: 51.557, lon: -0.03 };

const { firestore } = getAdminClients();

async function readCollection(uid: string, collectionName: string) {
  const { docs } = await firestore.collection(`users/${uid}/${collectionName}`).get();
  return docs.map((document) => document.data());
}

test('the deployed trigger follows an upload, a trim and a delete', async () => {
  const player = await createPlayer();
  const session = await uploadGame(player, buildRecording({ center: HACKNEY_MARSHES }));
  expect(session).toMatchObject({ placeName: 'Hackney Marshes', isFreeUnlocked: true });
  expect(await readCollection(player.uid, 'monthlyStats')).toMatchObject([{ distanceM: 1800, sessions: 1 }]);

  await trimGame(player, session.id, { startT: 0, endT: 300_000 });
  expect(await readCollection(player.uid, 'monthlyStats')).toMatchObject([{ distanceM: 900, sessions: 1 }]);

  await deleteGame(player, session.id);
  expect(await readCollection(player.uid, 'monthlyStats')).toEqual([]);
  await waitUntil(async () => expect(await readCollection(player.uid, 'venues')).toEqual([]));
});

test('two first games uploaded at once from two phones give one free session and one venue', async () => {
  const firstPhone = await createPlayer();
  const secondPhone = await createSignedInClient(firstPhone.uid);
  const sessions = await Promise.all([
    uploadGame(firstPhone, buildRecording({ startedAt: '2026-09-06T10:00:00.000Z' })),
    uploadGame(secondPhone, buildRecording({ startedAt: '2026-09-07T10:00:00.000Z' })),
  ]);
  expect(sessions.filter((session) => session.isFreeUnlocked)).toHaveLength(1);
  await waitUntil(async () =>
    expect(await readCollection(firstPhone.uid, 'venues')).toMatchObject([{ sessionCount: 2 }]),
  );
});
