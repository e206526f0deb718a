import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { failStorageWrites } from '@test/support/failStorageWrites';
import { buildRecording } from '@test/support/recordings';
import { press, renderHome } from '@test/support/renderApp';

const buildShortGame = () => buildRecording({ durationSec: 60 });
const buildDamagedFileText = () => JSON.stringify(buildShortGame()).slice(0, 300);

async function renderHomeWithFile(text: string) {
  const { phone } = await renderHome();
  await act(() => phone.watch.sendFile(text));
  return phone;
}

test('an unstamped game is added only after a confirmation', async () => {
  await renderHomeWithFile(JSON.stringify(buildShortGame()));
  await screen.findByText('Is this your game?');
  expect(screen.queryByTestId('game-card')).toBeNull();

  await press('Add game');

  expect(await screen.findByTestId('game-card')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Is this your game?')).toBeNull());
});

test('a damaged file is exported unchanged', async () => {
  const damagedText = buildDamagedFileText();
  const phone = await renderHomeWithFile(damagedText);

  await press('Export file');
  await waitFor(() => expect(phone.shareSheet.files).toMatchObject([{ text: damagedText }]));
});

test('a damaged file is deleted only after a confirmation', async () => {
  const phone = await renderHomeWithFile(buildDamagedFileText());
  await screen.findByText(/This recording is damaged/);

  await press('Delete');
  expect(await phone.watch.listFiles()).toHaveLength(1);
  await press('Delete game');

  await waitFor(() => expect(screen.queryByText(/This recording is damaged/)).toBeNull());
  expect(await phone.watch.listFiles()).toEqual([]);
  expect(phone.watch.store.getState().queuedFileNames).toEqual([]);
});

test("the notice of another account's game can be dismissed", async () => {
  await renderHomeWithFile(JSON.stringify({ accountId: 'other-account', ...buildShortGame() }));
  await screen.findByText(/for another account/);

  await press('Got it');

  await waitFor(() => expect(screen.queryByText(/for another account/)).toBeNull());
});

test('Retry stores a game after a storage error', async () => {
  const { phone } = await renderHome();
  const restoreStorage = failStorageWrites(phone.storage, /^v1\//);
  await act(() => phone.watch.sendRecording(buildShortGame()));
  await screen.findByText(/Couldn't save 1 game from your watch/);

  restoreStorage();
  await press('Retry');

  expect(await screen.findByTestId('game-card')).toBeOnTheScreen();
});

test('a game whose transfer event was lost is stored on foreground', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  const { phone } = await renderHome();
  await screen.findByText('Record your first session on your watch.');
  phone.watch.listeners.clear();
  await act(() => phone.watch.sendRecording(buildShortGame()));

  act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByTestId('game-card')).toBeOnTheScreen();
});
