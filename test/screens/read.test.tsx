import { screen } from '@testing-library/react-native';
import { getUserReference } from '@test/support/accounts';
import { createPhoneWithGame, findReadSuggestion, openReadTab } from '@test/support/openReadTab';
import { buildRecording } from '@test/support/recordings';
import { press, renderApp, renderHome } from '@test/support/renderApp';
import { deleteGame } from '@test/support/uploadGame';
import { waitUntil } from '@test/support/waitUntil';

const OFFLINE_TEXT = 'Read will be generated when online.';

async function listStoredReadKeys(phone): Promise<string[]> {
  return (await phone.storage.getAllKeys()).filter((key) => key.includes('/reads/'));
}

test('a request made offline is sent after a restart, with the Read tab closed', async () => {
  const { uid, phone, gamePath } = await createPhoneWithGame({ isPro: true });
  renderApp(phone, gamePath);
  await screen.findByRole('tab', { name: 'Read' });
  await phone.connectivity.setOnline(false);
  await press('Read', 'tab');
  await screen.findByText(OFFLINE_TEXT);

  screen.unmount();
  await phone.connectivity.setOnline(true);
  renderApp(phone);
  await waitUntil(async () => {
    const { docs } = await getUserReference(uid).collection('gameReads').get();
    expect(docs.map((read) => read.get('status'))).toEqual(['ready']);
  });
});

test('a ready read is shown offline after a restart', async () => {
  const game = await createPhoneWithGame({ isPro: true });
  await openReadTab(game);
  await waitUntil(async () => expect(await listStoredReadKeys(game.phone)).toHaveLength(1));

  screen.unmount();
  await game.phone.connectivity.setOnline(false);
  await openReadTab(game);
  expect(await findReadSuggestion()).toBeOnTheScreen();
  expect(screen.queryByText(/when online/)).toBeNull();
});

test('a change of units regenerates the read', async () => {
  const game = await createPhoneWithGame({ isPro: true });
  await openReadTab(game);
  await screen.findByText('180 m');
  await getUserReference(game.uid).update({ units: 'mi' });
  expect(await screen.findByText('197 yd')).toBeOnTheScreen();
});

test('the free first game, recorded offline, is read after its upload', async () => {
  const { phone } = await renderHome();
  await phone.connectivity.setOnline(false);
  await waitUntil(() => expect(phone.watch.store.getState().context.accountId).not.toBeNull());
  await phone.watch.sendRecording(buildRecording());
  await press(/^Unnamed pitch/);
  await press('Read', 'tab');
  await screen.findByText(OFFLINE_TEXT);

  await phone.connectivity.setOnline(true);
  expect(await findReadSuggestion()).toBeOnTheScreen();
});

test("deleting a game removes the phone's copy of its read", async () => {
  const game = await createPhoneWithGame({ isPro: true });
  await openReadTab(game);
  await waitUntil(async () => expect(await listStoredReadKeys(game.phone)).toHaveLength(1));
  await deleteGame({ uid: game.uid, firestore: game.phone.firebase.firestore }, game.sessionId);
  await waitUntil(async () => expect(await listStoredReadKeys(game.phone)).toEqual([]));
});

test('a lapse locks a stored read, and a renewal opens it', async () => {
  const game = await createPhoneWithGame({ freeSessionUsed: true });
  await game.phone.billing.purchase();
  await openReadTab(game);
  await findReadSuggestion();

  await game.phone.billing.expireSubscription();
  await screen.findByRole('button', { name: 'Upgrade' });
  expect(screen.queryByText('180 m', { includeHiddenElements: true })).toBeNull();

  await game.phone.billing.renewSubscription();
  expect(await findReadSuggestion()).toBeOnTheScreen();
});
