import { screen } from '@testing-library/react-native';
import { createSeedSquad } from '@dev/seed/createSeedSquad';
import { createAccount } from '@test/support/accounts';
import { createSignedInPhone, enterText, press, renderApp } from '@test/support/renderApp';

async function expectSquadMate(name: string) {
  expect(await screen.findByLabelText(`${name}, not ranked`)).toBeOnTheScreen();
  await press('Members', 'tab');
  expect(await screen.findByText('2 members')).toBeOnTheScreen();
  expect(screen.getByText(name)).toBeOnTheScreen();
}

test("when B enters A's invite code, both see each other in the squad and on the leaderboard", async () => {
  const [uidA, uidB] = await Promise.all(
    ['Player A', 'Player B'].map((displayName) => createAccount({ displayName })),
  );
  const { inviteCode } = await createSeedSquad('Sunday Rovers', uidA);

  renderApp(await createSignedInPhone(uidB), '/squad');
  await press('Join with code');
  await enterText('Invite code', ` ${inviteCode.toLowerCase()} `);
  await press('Find squad');
  await screen.findByText('What the squad will see');
  await press('Join squad');
  await expectSquadMate('Player A');
  screen.unmount();

  renderApp(await createSignedInPhone(uidA), '/squad');
  await expectSquadMate('Player B');
});
