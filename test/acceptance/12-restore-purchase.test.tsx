import { screen } from '@testing-library/react-native';
import { createPhoneWithGame, findReadSuggestion, openReadTab } from '@test/support/openReadTab';
import { press } from '@test/support/renderApp';

test('restoring a purchase from another device opens locked content', async () => {
  const game = await createPhoneWithGame({ freeSessionUsed: true });
  await game.phone.billing.purchaseOnOtherPhone();
  await openReadTab(game);

  await press('Upgrade');
  await press('Restore purchase');
  await press('Continue');

  expect(await findReadSuggestion()).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
});
