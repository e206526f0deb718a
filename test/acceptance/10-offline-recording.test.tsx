import { act, screen, waitFor } from '@testing-library/react-native';
import { getAdminClients } from '@dev/backend/admin';
import { buildRecording } from '@test/support/recordings';
import { renderHome } from '@test/support/renderApp';

test('a game that ends on the watch while offline appears as local, and syncs on reconnection', async () => {
  const { uid, phone } = await renderHome();
  const recording = buildRecording();
  const sessionReference = getAdminClients().firestore.doc(`users/${uid}/sessions/${recording.id}`);
  const pointsReference = getAdminClients().firestore.doc(`users/${uid}/points/${recording.id}`);
  await act(() => phone.connectivity.setOnline(false));

  await act(() => phone.watch.sendRecording(recording));

  expect(await screen.findByTestId('game-card')).toHaveAccessibleName(/1\.8 km.*On this phone/);
  expect(screen.getByText("You're offline. Games will sync later.")).toBeOnTheScreen();
  expect((await sessionReference.get()).exists).toBe(false);

  await act(() => phone.connectivity.setOnline(true));

  await waitFor(() =>
    expect(screen.getByTestId('game-card')).not.toHaveAccessibleName(/On this phone|upload/i),
  );
  expect((await sessionReference.get()).get('stats.distanceM')).toBeCloseTo(1800, -1);
  expect((await pointsReference.get()).exists).toBe(true);
});
