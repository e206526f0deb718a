import { screen, waitFor } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';
import { getAdminClients } from '@dev/backend/admin';
import { createAccount, createSignInToken } from '@test/support/accounts';
import { buildRecording } from '@test/support/recordings';
import { press, renderHome } from '@test/support/renderApp';
import { waitUntil } from '@test/support/waitUntil';

const findWelcome = () => screen.findByRole('button', { name: 'Get started' });
const hasDocument = async (path: string) => (await getAdminClients().firestore.doc(path).get()).exists;
const findAccountKeys = async (phone, uid: string) =>
  (await phone.storage.getAllKeys()).filter((key) => key.includes(uid));

async function signIn(phone, uid: string) {
  await signInWithCustomToken(phone.firebase.auth, await createSignInToken(uid));
}

async function openSettingsWithOfflineGame() {
  const { uid, phone } = await renderHome();
  const recording = buildRecording();
  await phone.connectivity.setOnline(false);
  await phone.watch.sendRecording(recording);
  await screen.findByTestId('game-card');
  await phone.notifications.scheduleNotification({ id: 'test', title: 'Recap', body: 'Ready', path: '/' });
  await press('Settings');
  return { uid, phone, sessionPath: `users/${uid}/sessions/${recording.id}` };
}

test('sign-out warns about an unsynced game, hides it from the next account and keeps it for its own', async () => {
  const { uid, phone, sessionPath } = await openSettingsWithOfflineGame();
  await press('Sign out');
  await screen.findByText(/^1 game hasn't synced yet/);
  await press('Sign out anyway');
  await findWelcome();
  await waitFor(() => expect(phone.notifications.notifications).toEqual([]));

  await phone.connectivity.setOnline(true);
  await signIn(phone, await createAccount());
  await screen.findByText('Record your first session on your watch.');
  expect(await hasDocument(sessionPath)).toBe(false);
  await press('Settings');
  await press('Sign out');
  await screen.findByText(/^Your games are saved to your account/);
  await press('Sign out');
  await findWelcome();

  await signIn(phone, uid);
  await screen.findByTestId('game-card');
  await waitUntil(async () => expect(await hasDocument(sessionPath)).toBe(true));
});

test('deletion removes nothing offline, and the remote and local data when repeated online', async () => {
  const { uid, phone, sessionPath } = await openSettingsWithOfflineGame();
  await press('Delete account');
  await press('Delete everything');
  await screen.findByText("You're offline. Try again when online.");
  expect(await findAccountKeys(phone, uid)).not.toEqual([]);

  await phone.connectivity.setOnline(true);
  await waitUntil(async () => expect(await hasDocument(sessionPath)).toBe(true));
  await press('Delete everything');
  await screen.findByText('Your account has been deleted.');
  await findWelcome();
  expect(await findAccountKeys(phone, uid)).toEqual([]);
  expect(phone.notifications.notifications).toEqual([]);
  expect([await hasDocument(`users/${uid}`), await hasDocument(sessionPath)]).toEqual([false, false]);
});
