import { act, screen } from '@testing-library/react-native';
import { buildRecording } from '@test/support/recordings';
import { press, renderHome } from '@test/support/renderApp';

const queryUpgradeButton = () => screen.queryByRole('button', { name: 'Upgrade' });

test('the first game has Pitch, Cardio and Read unlocked without Pro', async () => {
  const { phone } = await renderHome({ isPro: false });
  await act(() => phone.watch.sendRecording(buildRecording()));
  await press(/1\.8 km/);

  await press('Pitch', 'radio');
  expect(await screen.findByRole('button', { name: 'Play replay' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Map pitch' })).toBeOnTheScreen();
  expect(queryUpgradeButton()).toBeNull();

  await press('Cardio', 'tab');
  expect(await screen.findByLabelText(/^Heart rate through the game/)).toBeOnTheScreen();
  expect(screen.getByText('Time in zones')).toBeOnTheScreen();
  expect(queryUpgradeButton()).toBeNull();

  await press('Read', 'tab');
  expect(await screen.findByTestId('read-headline')).toBeOnTheScreen();
  expect(queryUpgradeButton()).toBeNull();
});
