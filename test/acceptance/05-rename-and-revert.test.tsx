import { screen } from '@testing-library/react-native';
import { generateMatch } from '@dev/generator/generateMatch';
import { enterText, press, renderHome } from '@test/support/renderApp';

const HACKNEY_MARSHES = { lat: 51.557, lon: -0.03 };

async function renameGame(currentTitle: string, text: string) {
  await press(`Options for ${currentTitle}`);
  await press('Rename');
  await enterText('Title', text);
  await press('Save');
}

test('a card shows its custom title, and the place name again once the title is cleared', async () => {
  const { phone } = await renderHome();
  const { recording } = generateMatch({
    seed: 5,
    center: HACKNEY_MARSHES,
    halfDurationSec: 180,
    breakDurationSec: 0,
  });
  await phone.watch.sendRecording(recording);

  await renameGame('Hackney Marshes', 'Sunday 5s');
  expect(await screen.findByRole('button', { name: /^Sunday 5s,/ })).toBeOnTheScreen();

  await renameGame('Sunday 5s', '');
  expect(await screen.findByRole('button', { name: /^Hackney Marshes,/ })).toBeOnTheScreen();
});
