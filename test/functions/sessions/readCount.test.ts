import { subWeeks } from 'date-fns';
import { getFirestore } from 'firebase-admin/firestore';
import { handleSessionChange } from '@functions/sessions/handleSessionChange';
import { countDocumentReads } from '@test/support/countDocumentReads';
import { openIsolatedProject } from '@test/support/isolatedProject';
import { buildRecording } from '@test/support/recordings';
import { SimulatedAccount } from './SimulatedAccount';

openIsolatedProject();

/** Creates a career of one processed game a week at one venue. The last game is on 6 September 2026. */
async function createCareer(gameCount: number) {
  const account = await SimulatedAccount.create();
  const lastGame = buildRecording({ startedAt: '2026-09-06T10:00:00.000Z' });
  await account.uploadAndDeliver(lastGame);
  const { ranked, ...session } = await account.readSession(lastGame.id);
  const batch = getFirestore().batch();
  for (let weekCount = 1; weekCount < gameCount; weekCount++) {
    const start = subWeeks(ranked.startMs, weekCount);
    const month = start.toISOString().slice(0, 7);
    batch.set(account.getReference('sessions', `week-${weekCount}`), {
      ...session,
      ranked: { ...ranked, month, startMs: start.getTime(), endMs: start.getTime() + 600_000 },
    });
  }
  await batch.commit();
  return account;
}

async function countUploadReads(account: SimulatedAccount) {
  const game = buildRecording({ startedAt: '2026-09-13T10:00:00.000Z' });
  await account.upload(game);
  const event = { uid: account.uid, sessionId: game.id };
  const uploaded: any = await account.readSession(game.id);
  const uploadReadCount = await countDocumentReads(() => handleSessionChange({ ...event, after: uploaded }));
  const processed: any = await account.readSession(game.id);
  const recountReadCount = await countDocumentReads(() =>
    handleSessionChange({ ...event, before: uploaded, after: processed }),
  );
  return uploadReadCount + recountReadCount;
}

test('an upload takes the same reads after 500 games as after 20', async () => {
  const readCounts = [
    await countUploadReads(await createCareer(20)),
    await countUploadReads(await createCareer(500)),
  ];
  expect(readCounts).toEqual([12, 12]);
});

test('a rename takes no read', async () => {
  const account = await createCareer(1);
  const [{ id }] = await account.readCollection('sessions');
  await account.edit(id, { title: 'Sunday 5s' });
  expect(await countDocumentReads(() => handleSessionChange(account.pendingEvents[0]))).toBe(0);
});
