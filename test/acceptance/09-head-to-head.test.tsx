import { screen, within } from '@testing-library/react-native';
import { createSeedSquad } from '@dev/seed/createSeedSquad';
import { createPlayer } from '@test/support/players';
import { buildRecording } from '@test/support/recordings';
import { createSignedInPhone, press, renderApp } from '@test/support/renderApp';
import { uploadGame } from '@test/support/uploadGame';

async function renderHeadToHead() {
  const [playerA, playerB] = await Promise.all(
    ['Player A', 'Player B'].map((displayName) => createPlayer({ displayName })),
  );
  await createSeedSquad('Sunday Rovers', playerA.uid, [playerB.uid]);
  const [game] = await Promise.all([
    uploadGame(playerA, buildRecording({ startedAt: '2026-09-06T10:00:00.000Z', speedMps: 3 })),
    uploadGame(playerB, buildRecording({ startedAt: '2026-09-06T10:02:00.000Z', speedMps: 2 })),
  ]);

  const phone = await createSignedInPhone(playerA.uid);
  renderApp(phone, `/game/${game.id}`);
  await screen.findByText('Teammates in this game');
  await press('Head-to-head with Player B');
  return phone;
}

test('B, whose game overlaps that of A by 80 %, appears under Teammates, and Head-to-head shows both', async () => {
  await renderHeadToHead();
  expect(await screen.findByLabelText('Distance, km: you 1.8, Player B 1.2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Top speed, km/h: you 10.8, Player B 7.2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Minutes: you 10, Player B 10')).toBeOnTheScreen();
  expect(screen.getAllByTestId('map-polyline')).toHaveLength(2);
});

test("the head-to-head card holds both players' stats and initials, and no name", async () => {
  const { shareSheet } = await renderHeadToHead();
  await press('Share head-to-head');
  const hidden = { includeHiddenElements: true };
  const card = within(await screen.findByTestId('exported-card', hidden));
  for (const text of ['PA', 'PB', '1.8', '1.2']) expect(card.getByText(text, hidden)).toBeTruthy();
  expect(card.queryByText(/Player|Hackney/, hidden)).toBeNull();
  await press('Share');
  expect(shareSheet.imageSizesPx).toEqual([{ width: 1080, height: 1080 }]);
});
