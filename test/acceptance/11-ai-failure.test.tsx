import { screen } from '@testing-library/react-native';
import { getAdminClients } from '@dev/backend/admin';
import { getFakeOutcomeReference } from '@test/support/FakeTextGenerator';
import { createPhoneWithGame, openReadTab } from '@test/support/openReadTab';
import { press } from '@test/support/renderApp';

test('a generator error shows "failed" with Retry, and Retry gives the read', async () => {
  const game = await createPhoneWithGame({ isPro: true });
  await getFakeOutcomeReference(game.uid).set({ outcome: 'error' });
  await openReadTab(game);

  expect(await screen.findByText('Read failed')).toBeOnTheScreen();
  const read = await getAdminClients().firestore.doc(`users/${game.uid}/gameReads/${game.sessionId}`).get();
  expect(read.get('status')).toBe('failed');

  await getFakeOutcomeReference(game.uid).set({ outcome: 'text' });
  await press('Retry');
  expect(await screen.findByText('A fixed headline')).toBeOnTheScreen();
});
