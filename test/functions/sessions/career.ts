import { subWeeks } from 'date-fns';
import { getFirestore } from 'firebase-admin/firestore';
import { handleSessionChange } from '@functions/sessions/handleSessionChange';
import { countDocumentOperations } from '@test/support/countDocumentReads';
import { buildRecording } from '@test/support/recordings';
import { SimulatedAccount } from './SimulatedAccount';

/** Creates a career of one processed game a week at one venue. The last game is on 6 September 2026. */
export async function createCareer(gameCount: number) {
  const account = await SimulatedAccount.createAccount();
  const lastGame = buildRecording({ startedAt: '2026-09-06T10:00:00.000Z' });
  await account.uploadAndDeliverGames(lastGame);
  const { ranked, ...session } = await account.readSession(lastGame.id);
  const batch = getFirestore().batch();
  for (let weekCount = 1; weekCount < gameCount; weekCount++) {
    const start = subWeeks(ranked.startMs, weekCount);
    const month = start.toISOString().slice(0, 7);
    batch.set(account.getReference('sessions', `week-${weekCount}`), {
      ...session,
      startedAt: start.toISOString(),
      ranked: { ...ranked, month, startMs: start.getTime(), endMs: start.getTime() + 600_000 },
    });
  }
  await batch.commit();
  return account;
}

/** Counts what the two runs of the trigger do for one more game. */
export async function countUploadOperations(account: SimulatedAccount) {
  const game = buildRecording({ startedAt: '2026-09-13T10:00:00.000Z' });
  await account.uploadGame(game);
  const event = { uid: account.uid, sessionId: game.id };
  const uploaded: any = await account.readSession(game.id);
  const first = await countDocumentOperations(() => handleSessionChange({ ...event, after: uploaded }));
  const processed: any = await account.readSession(game.id);
  const second = await countDocumentOperations(() =>
    handleSessionChange({ ...event, before: uploaded, after: processed }),
  );
  return { readCount: first.readCount + second.readCount, writeCount: first.writeCount + second.writeCount };
}
