import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getMonth } from '@/logic/recap/month';
import { findLoginCode } from '@dev/backend/inbox';
import { createSeedSquad } from '@dev/seed/createSeedSquad';
import { removeMember } from '@functions/squad/membership';
import { createAccount } from '@test/support/accounts';
import { createUniqueEmail, readLatestMail } from '@test/support/loginCodes';
import { getGameStart } from '@test/support/recapMonths';
import { buildRecording } from '@test/support/recordings';
import { createNewPhone, createSignedInPhone, enterText, press, renderApp } from '@test/support/renderApp';
import { createNamedAccounts, storeMonthlyTotals } from '@test/support/squads';
import { storeGame } from '@test/support/storeGame';

async function renderSquadAsMember() {
  const [ownerUid, uid] = await createNamedAccounts(['Player B', 'Player A']);
  const squad = await createSeedSquad('Sunday Rovers', ownerUid, [uid]);
  const phone = await createSignedInPhone(uid);
  renderApp(phone, '/squad');
  await screen.findByLabelText('Player B, not ranked');
  return { squad, phone, uid, ownerUid };
}

test('the shared invite contains the code and the link', async () => {
  const { squad, phone } = await renderSquadAsMember();
  await press('Invite players');
  await press('Share invite link');
  expect(phone.shareSheet.texts).toEqual([
    expect.stringMatching(
      new RegExp(`^Join Sunday Rovers .* ${squad.inviteCode}\nhttp.*=${squad.inviteCode}$`),
    ),
  ]);
});

test("an open leaderboard follows the server's recount of the player's games", async () => {
  const { uid } = await renderSquadAsMember();
  await act(() => storeGame(uid, buildRecording({ startedAt: getGameStart(getMonth(new Date()), 2) })));
  expect(await screen.findByLabelText('1. You, 1.8 km')).toBeOnTheScreen();
});

test('a screen reader reads the podium in rank order', async () => {
  const uids = await createNamedAccounts(['Player A', 'Player B', 'Player C']);
  await createSeedSquad('Sunday Rovers', uids[0], uids.slice(1));
  for (const [index, uid] of uids.entries()) {
    await storeMonthlyTotals(uid, getMonth(new Date()), {
      distanceM: 3000 - 1000 * index,
      peakSpeedMps: 7,
      sessions: 1,
    });
  }
  renderApp(await createSignedInPhone(uids[0]), '/squad');
  const columns = await screen.findAllByLabelText(/^\d\. /);
  expect(columns.map(({ props }) => props['aria-label'])).toEqual([
    '1. You, 3.0 km',
    '2. Player B, 2.0 km',
    '3. Player C, 1.0 km',
  ]);
});

test('after an offline restart the squad still shows, and leaving is disabled', async () => {
  const { phone } = await renderSquadAsMember();
  screen.unmount();
  await phone.connectivity.setOnline(false);
  renderApp(phone, '/squad');
  expect(await screen.findByLabelText('Player B, not ranked')).toBeOnTheScreen();
  expect(screen.getByText("You're offline. Squads will update later.")).toBeOnTheScreen();
  await press('Members', 'tab');
  expect(screen.getByRole('button', { name: 'Leave squad' })).toBeDisabled();
});

test('the squad of a removed member is deleted from the screen and from storage', async () => {
  const { squad, phone, uid, ownerUid } = await renderSquadAsMember();
  await act(() => removeMember(ownerUid, squad.id, uid));
  await press('Previous month');
  await screen.findByText('Bring your team in');
  const entries = await phone.storage.multiGet(await phone.storage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain('Player B');
});

test('an invite link opens the join screen after sign-up, also when the app restarts meanwhile', async () => {
  const { inviteCode } = await createSeedSquad(
    'Sunday Rovers',
    await createAccount({ displayName: 'Player B' }),
  );
  const phone = createNewPhone();
  renderApp(phone, `/join/${inviteCode}`);
  await press('Continue');
  await screen.findByRole('button', { name: 'Get started' });
  screen.unmount();

  renderApp(phone);
  const email = createUniqueEmail();
  await press('Get started');
  await enterText('E-mail address', email);
  await press('Send code');
  await screen.findByLabelText('Six-digit code');
  await enterText('Six-digit code', findLoginCode(await readLatestMail(email)));
  await enterText('Your name', 'Player A');
  await press('Continue');
  for (const stepNumber of [1, 2, 3]) {
    await screen.findByText(`Step ${stepNumber} of 3`);
    await press('Continue');
  }
  await press('Join squad');
  expect(await screen.findByLabelText('Player B, not ranked')).toBeOnTheScreen();
});

test('an invite link that arrives during sign-in returns to the same step', async () => {
  renderApp(createNewPhone());
  await press('Get started');
  await enterText('E-mail address', 'player@example.com');
  act(() => router.navigate('/join/K7M2PX'));
  await press('Continue');
  expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('player@example.com');
});

test('an invite link that starts the app before the player has a name opens after that step', async () => {
  const { inviteCode } = await createSeedSquad('Sunday Rovers', await createAccount());
  renderApp(await createSignedInPhone(await createAccount({ displayName: null })), `/join/${inviteCode}`);
  await press('Continue');
  await enterText('Your name', 'Player B');
  await press('Continue');
  expect(await screen.findByText('What the squad will see')).toBeOnTheScreen();
});
