import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { formatMonthName, getMonthStart } from '@/logic/recap/month';
import { createSeedSquad } from '@dev/seed/createSeedSquad';
import { createAccount } from '@test/support/accounts';
import { getGameStart, getPastMonth } from '@test/support/recapMonths';
import { buildRecording } from '@test/support/recordings';
import { createSignedInPhone, press, renderApp, renderHome } from '@test/support/renderApp';
import { storeGame } from '@test/support/storeGame';

const LAST_MONTH = getPastMonth(1);

async function renderWithGame(month, path = '/') {
  const uid = await createAccount();
  await storeGame(uid, buildRecording({ startedAt: getGameStart(month, 1) }), { title: 'Sunday 5s' });
  const phone = await createSignedInPhone(uid);
  renderApp(phone, path);
  return { phone };
}

const getExportedCard = () => within(screen.getByTestId('exported-card', { includeHiddenElements: true }));

test('Share exports the current page', async () => {
  const { phone } = await renderWithGame(LAST_MONTH, `/recap/${LAST_MONTH}`);
  await press('Next page');
  await screen.findByRole('tab', { name: 'Top stats', selected: true });
  expect(getExportedCard().getByLabelText('Played: 10 min', { includeHiddenElements: true })).toBeTruthy();
  await press('Share');
  expect(phone.shareSheet.imageSizesPx).toEqual([{ width: 1080, height: 1920 }]);
});

test('opening the recap removes its card from Home', async () => {
  await renderWithGame(LAST_MONTH);
  await press(`Your ${formatMonthName(LAST_MONTH)} recap, 1 game · 1.8 km`);
  await press('Close recap');
  await screen.findByRole('heading', { name: 'Your games' });
  expect(screen.queryByRole('button', { name: 'Dismiss recap' })).toBeNull();
});

test('Dismiss removes the card from Home', async () => {
  await renderWithGame(LAST_MONTH);
  await press('Dismiss recap');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Dismiss recap' })).toBeNull());
});

test('a month that the server has not ranked has no rank to share', async () => {
  const uid = await createAccount();
  await createSeedSquad('Sunday Rovers', uid);
  await storeGame(uid, buildRecording({ startedAt: getGameStart(LAST_MONTH) }), { track: 'unreadable' });
  renderApp(await createSignedInPhone(uid), `/recap/${LAST_MONTH}`);
  await press('Squad rank', 'tab');
  await screen.findByText('Not ranked yet', { includeHiddenElements: true });
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('"Find your squad" opens the leaderboard section when the recap was opened from Recaps', async () => {
  await renderWithGame(LAST_MONTH, '/squad');
  await press('Recaps', 'tab');
  await press(`Your ${formatMonthName(LAST_MONTH)} recap, 1 game · 1.8 km`);
  await press('Squad rank', 'tab');
  // Without a layout pass, the carousel hides every page from accessibility queries.
  fireEvent.press(await screen.findByText('Find your squad', { includeHiddenElements: true }));
  expect(await screen.findByText('Bring your team in')).toBeOnTheScreen();
});

test('closing a recap returns to the Recaps section', async () => {
  await renderWithGame(LAST_MONTH, '/squad');
  await press('Recaps', 'tab');
  await press(`Your ${formatMonthName(LAST_MONTH)} recap, 1 game · 1.8 km`);
  await press('Close recap');
  expect(await screen.findByRole('tab', { name: 'Recaps', selected: true })).toBeOnTheScreen();
});

test('a notification that launches the app opens the recap above Home', async () => {
  const uid = await createAccount();
  await storeGame(uid, buildRecording({ startedAt: getGameStart(LAST_MONTH) }));
  const phone = await createSignedInPhone(uid);
  // The real adapter delivers the launch notification synchronously, to the first subscriber.
  jest.spyOn(phone.notifications, 'subscribeToTaps').mockImplementationOnce((listener) => {
    listener(`/recap/${LAST_MONTH}`);
    return () => undefined;
  });
  renderApp(phone);
  await screen.findByRole('tab', { name: 'Best game', selected: true });
  await press('Close recap');
  expect(await screen.findByRole('heading', { name: 'Your games' })).toBeOnTheScreen();
});

test.each([`/recap/${LAST_MONTH}`, '/squad?section=recaps'])(
  '%s does not report "no games" before the first pull completes',
  async (path) => {
    const { uid, phone } = await renderHome();
    await screen.findByText('Record your first session on your watch.');
    screen.unmount();
    await phone.connectivity.setOnline(false);
    await phone.storage.multiRemove([`v1/accounts/${uid}/hasCompletedFirstPull`]);
    renderApp(phone, path);
    expect(await screen.findByText("Your games aren't on this phone yet")).toBeOnTheScreen();
  },
);

test('a month without games shows the empty state', async () => {
  await renderWithGame(getPastMonth(2), `/recap/${LAST_MONTH}`);
  expect(await screen.findByText('No games this month.')).toBeOnTheScreen();
});

test("this month's game schedules a notification for the 1st, and deleting it cancels that", async () => {
  const month = getPastMonth(0);
  const { phone } = await renderWithGame(month);
  const expectedDate = new Date(getMonthStart(getPastMonth(-1)).setHours(9));
  await waitFor(() =>
    expect(phone.notifications.notifications).toMatchObject([
      { path: `/recap/${month}`, deliverAt: expectedDate },
    ]),
  );

  await press('Options for Sunday 5s');
  await press('Delete');
  await press('Delete game');
  await waitFor(() => expect(phone.notifications.notifications).toEqual([]));
});
