import { act, screen } from '@testing-library/react-native';
import { buildRecording } from '@test/support/recordings';
import { press, renderHome } from '@test/support/renderApp';

test('the Read tab of a second game shows a blurred preview and Upgrade without Pro', async () => {
  const { phone } = await renderHome({ isPro: false });
  await act(() => phone.watch.sendRecording(buildRecording({ startedAt: '2026-09-06T10:00:00.000Z' })));
  await screen.findByTestId('game-card');
  await act(() =>
    phone.watch.sendRecording(buildRecording({ startedAt: '2026-09-13T10:00:00.000Z', speedMps: 2 })),
  );

  await press(/1\.2 km/);
  await press('Read', 'tab');

  expect(await screen.findByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  expect(screen.getByTestId('locked-preview', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByTestId('read-headline', { includeHiddenElements: true })).toBeNull();
});
