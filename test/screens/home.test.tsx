import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getAdminClients } from '@dev/backend/admin';
import { failStorageWrites } from '@test/support/failStorageWrites';
import { createPlayer } from '@test/support/players';
import { buildRecording } from '@test/support/recordings';
import { createSignedInPhone, press, renderApp } from '@test/support/renderApp';
import { uploadGame } from '@test/support/uploadGame';
import { waitUntil } from '@test/support/waitUntil';

async function renderHomeWithGames(games: { title: string; recording }[]) {
  const player = await createPlayer();
  for (const { title, recording } of games) await uploadGame(player, recording, { title });
  const phone = await createSignedInPhone(player.uid);
  renderApp(phone);
  await waitFor(() => expect(screen.getAllByTestId('game-card')).toHaveLength(games.length));
  return { uid: player.uid, phone };
}

test('a second phone lists the games of the account newest first', async () => {
  await renderHomeWithGames([
    { title: 'Older', recording: buildRecording({ startedAt: '2026-08-02T10:00:00.000Z' }) },
    { title: 'Newer', recording: buildRecording({ startedAt: '2026-09-06T10:00:00.000Z' }) },
  ]);
  const titles = screen
    .getAllByTestId('game-card')
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
  expect(titles).toEqual(['Newer', 'Older']);
});

test('a game without GPS shows time and heart rate in place of distance', async () => {
  await renderHomeWithGames([{ title: 'Indoor', recording: { ...buildRecording(), locations: [] } }]);
  expect(screen.getByTestId('game-card')).toHaveAccessibleName(
    /Played 10 min, Avg heart rate 150 bpm.*No GPS/,
  );
});

test('a card rounds a duration under five minutes down', async () => {
  await renderHomeWithGames([
    { title: 'Indoor', recording: { ...buildRecording({ durationSec: 290 }), locations: [] } },
  ]);
  expect(screen.getByTestId('game-card')).toHaveAccessibleName(/Played 4 min/);
});

test('Delete removes the card, the session and its points', async () => {
  const recording = buildRecording();
  const { uid } = await renderHomeWithGames([{ title: 'Cup tie', recording }]);
  await press('Options for Cup tie');
  await press('Delete');
  await press('Delete game');

  expect(await screen.findByText('Record your first session on your watch.')).toBeOnTheScreen();
  const { firestore } = getAdminClients();
  const references = ['sessions', 'points'].map((name) =>
    firestore.doc(`users/${uid}/${name}/${recording.id}`),
  );
  await waitUntil(async () =>
    expect((await firestore.getAll(...references)).map(({ exists }) => exists)).toEqual([false, false]),
  );
});

test('going offline shows the banner', async () => {
  const { phone } = await renderHomeWithGames([{ title: 'Cup tie', recording: buildRecording() }]);
  await phone.connectivity.setOnline(false);
  expect(await screen.findByText("You're offline. Games will sync later.")).toBeOnTheScreen();
});

describe.each(['/', '/insights'])('after a failed first pull, %s', (path) => {
  /** Renders an account with one game on a phone that cannot store the entries whose key matches `keyPattern`. */
  async function renderWithStorageError(keyPattern: RegExp) {
    const player = await createPlayer();
    await uploadGame(player, buildRecording(), { title: 'Cup tie' });
    const phone = await createSignedInPhone(player.uid);
    const restoreStorage = failStorageWrites(phone.storage, keyPattern);
    renderApp(phone, path);
    return { phone, restoreStorage };
  }

  test('shows an error in place of the empty state, until a retry succeeds', async () => {
    const { restoreStorage } = await renderWithStorageError(/\/sessions\//);
    await screen.findByRole('heading', { name: "Couldn't download your games" });
    expect(screen.queryByText(/Record your first session|It starts with one game/)).toBeNull();

    const retryButton = screen.getByRole('button', { name: 'Try again' });
    restoreStorage();
    fireEvent.press(retryButton);
    expect(await screen.findByRole('button', { name: /^(Open )?Cup tie/ })).toBeOnTheScreen();
  });

  test('says offline that the games will download', async () => {
    const { phone } = await renderWithStorageError(/\/sessions\//);
    await screen.findByRole('heading', { name: "Couldn't download your games" });
    await phone.connectivity.setOnline(false);
    expect(await screen.findByText(/will download when you're back online/)).toBeOnTheScreen();
  });

  test('says that the games on the phone may be incomplete', async () => {
    await renderWithStorageError(/hasCompletedFirstPull$/);
    expect(await screen.findByText(/^Couldn't download all your games/)).toBeOnTheScreen();
  });
});
