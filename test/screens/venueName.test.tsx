import { screen } from '@testing-library/react-native';
import { pressGameMenuItem, readServerDocuments } from '@test/support/mapperActions';
import { buildRecording } from '@test/support/recordings';
import { enterText, press } from '@test/support/renderApp';
import { renderGame } from '@test/support/renderGame';
import { waitUntil } from '@test/support/waitUntil';

const HACKNEY_MARSHES = { lat: 51.557, lon: -0.03 };

async function renameVenue(name: string) {
  await pressGameMenuItem('Rename venue');
  await enterText('Venue name', name);
  await press('Save');
}

test("a venue takes the player's name, and its default name again once that is cleared", async () => {
  const { uid } = await renderGame(buildRecording({ center: HACKNEY_MARSHES }));

  await renameVenue('  Home ground ');
  expect(await screen.findByRole('heading', { name: 'Home ground' })).toBeOnTheScreen();
  await waitUntil(async () =>
    expect(await readServerDocuments(uid, 'venues')).toMatchObject([{ name: 'Home ground' }]),
  );

  await renameVenue('');
  expect(await screen.findByRole('heading', { name: 'Hackney Marshes' })).toBeOnTheScreen();
});
