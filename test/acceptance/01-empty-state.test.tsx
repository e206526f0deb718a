import { screen } from '@testing-library/react-native';
import { renderHome } from '@test/support/renderApp';

test('a new account sees the empty message and no cards', async () => {
  await renderHome();
  expect(await screen.findByText('Record your first session on your watch.')).toBeOnTheScreen();
  expect(screen.queryAllByTestId('game-card')).toHaveLength(0);
});
