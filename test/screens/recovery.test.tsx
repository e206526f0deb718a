import { screen } from '@testing-library/react-native';
import { createAccount } from '@test/support/accounts';
import { buildRecording } from '@test/support/recordings';
import { createSignedInPhone, press, renderApp } from '@test/support/renderApp';
import { storeGame } from '@test/support/storeGame';

const renderError = new Error('MapView failed to render.');

/** Opens a game on a phone whose map throws until `repairMap` is called. */
async function renderGameWithFailingMap() {
  const uid = await createAccount({ freeSessionUsed: true });
  const path = await storeGame(uid, buildRecording(), { title: 'Cup tie' });
  const phone = await createSignedInPhone(uid);
  let isFailing = true;
  function MapView() {
    if (isFailing) throw renderError;
    return null;
  }
  renderApp({ ...phone, MapView }, path);
  await screen.findByText('Something went wrong');
  return { repairMap: () => (isFailing = false) };
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => jest.mocked(console.error).mockRestore());

test('Try again renders the screen that threw', async () => {
  const { repairMap } = await renderGameWithFailingMap();
  repairMap();

  await press('Try again');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});

test('a game whose screen keeps throwing can be left and deleted', async () => {
  await renderGameWithFailingMap();

  await press('Back');
  await press('Options for Cup tie');
  await press('Delete');
  await press('Delete game');

  expect(await screen.findByText('Record your first session on your watch.')).toBeOnTheScreen();
});
