import { hashReadFacts } from '@/logic/read/readFacts';
import { selectReadFacts } from '@/logic/read/selectReadFacts';
import { createReadStore } from '@/store/read/readStore';
import { getAdminClients } from '@dev/backend/admin';
import { createAccount } from '@test/support/accounts';
import { createWeeklyGame } from '@test/support/readScenarios';
import { buildRecording } from '@test/support/recordings';
import { waitUntil } from '@test/support/waitUntil';
import { EmulatorPhone } from './support/EmulatorPhone';

async function startPhoneWithGame() {
  const uid = await createAccount({ isPro: true });
  const phone = await EmulatorPhone.startPhone(uid);
  phone.account.services.firebase = phone.client;
  const recording = buildRecording();
  await phone.sessionState.addRecording(recording, 'watch');
  const store = createReadStore(phone.account);

  function computeFactsHash() {
    const { sessions } = phone.sessionState;
    return hashReadFacts(selectReadFacts(sessions[0], sessions, phone.profileState.profile));
  }

  return {
    phone,
    store,
    sessionId: recording.id,
    readReference: getAdminClients().firestore.doc(`users/${uid}/gameReads/${recording.id}`),
    computeFactsHash,
    openRead: () => store.getState().openRead(recording.id, computeFactsHash()),
    waitForCurrentText: () =>
      waitUntil(() => {
        const { readsById, queuedIds } = store.getState();
        expect([readsById[recording.id]?.factsHash, queuedIds]).toEqual([computeFactsHash(), []]);
        return readsById[recording.id].text;
      }),
  };
}

test('a trim made offline reaches the server before its read is requested', async () => {
  const { phone, sessionId, openRead, waitForCurrentText } = await startPhoneWithGame();
  await openRead();
  expect(await waitForCurrentText()).toContain('10 min');

  await phone.setOnline(false);
  await phone.sessionState.editSession(sessionId, { trim: { startT: 0, endT: 7 * 60_000 } });
  await openRead();
  await phone.setOnline(true);
  expect(await waitForCurrentText()).toContain('7 min');
});

test('opening a current read queues no request', async () => {
  const { store, readReference, computeFactsHash, openRead, waitForCurrentText } = await startPhoneWithGame();
  await openRead();
  await waitForCurrentText();
  expect((await readReference.get()).get('factsHash')).toBe(computeFactsHash());
  await openRead();
  expect(store.getState().queuedIds).toEqual([]);
});

test('a read stays current when the server selects other facts than the phone', async () => {
  const { phone, store, readReference, computeFactsHash, openRead, waitForCurrentText } =
    await startPhoneWithGame();
  await phone.waitUntilSynced();
  // Without `updatedAt`, the phone never pulls this session.
  // The session trigger requires `trim`, and leaves a session with a current `rankedInputKey` unchanged.
  const earlierGame = { ...createWeeklyGame(0), trim: null, rankedInputKey: 'untrimmed' };
  await readReference.parent.parent.collection('sessions').add(earlierGame);
  await openRead();
  await waitForCurrentText();
  expect((await readReference.get()).get('factsHash')).not.toBe(computeFactsHash());

  await openRead();
  expect(store.getState().queuedIds).toEqual([]);
});

test('a read that another call is generating is requested until it is ready', async () => {
  const { phone, readReference, computeFactsHash, openRead, waitForCurrentText } = await startPhoneWithGame();
  await readReference.set({
    status: 'pending',
    factsHash: computeFactsHash(),
    createdAt: new Date().toISOString(),
  });
  await phone.waitUntilSynced();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  await openRead();
  await waitUntil(() =>
    expect(
      fetchSpy.mock.calls.filter(([url]) => String(url).endsWith('/generateRead')).length,
    ).toBeGreaterThan(1),
  );
  fetchSpy.mockRestore();

  await readReference.update({ status: 'ready', text: 'Text of the other call' });
  expect(await waitForCurrentText()).toBe('Text of the other call');
});
