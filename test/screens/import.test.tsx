import { screen, waitFor } from '@testing-library/react-native';
import { createPickedFile } from '@dev/fakes/FakeFilePicker';
import { buildFit, buildGpx, parseFileContent } from '@test/support/recordingFiles';
import { buildRecording } from '@test/support/recordings';
import { press, renderHome } from '@test/support/renderApp';

/** The dates precede the window of the automatic import. */
const buildWorkout = (day = 1) =>
  buildRecording({ startedAt: new Date(Date.UTC(2020, 0, day, 12)).toISOString(), durationSec: 100 });

async function openHealthTab(setUpPhone) {
  const { phone } = await renderHome();
  setUpPhone(phone);
  await press('Import games');
  await press('Health', 'tab');
  return phone;
}

test('shows a result for each file, and the game on Home', async () => {
  const { phone } = await renderHome();
  const recording = buildRecording();
  phone.filePicker.files = [
    createPickedFile('game.fit', buildFit(recording)),
    createPickedFile('notes.txt', 'notes'),
    createPickedFile('game.gpx', buildGpx(recording)),
  ];
  await press('Import a game');
  await press('Choose files');

  await screen.findByRole('heading', { name: '1 game added' });
  expect(screen.getByRole('button', { name: /^game.fit, Added .* 1.8 km/ })).toBeOnTheScreen();
  expect(screen.getByText("This isn't a FIT, GPX or TCX file.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^game.gpx, Already here/ })).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByRole('button', { name: /Distance 1.8 km/ })).toBeOnTheScreen();
});

test('adds a workout from a later page', async () => {
  await openHealthTab(({ health }) => {
    for (let day = 1; day <= 11; day++) health.addWorkout(buildWorkout(day));
  });
  await press('Allow access');
  await press('Show older workouts');
  await press('Add Thu 2 Jan 2020');
  expect(await screen.findByRole('button', { name: 'Thu 2 Jan 2020, Added · 0.3 km' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Show older workouts' })).toBeNull();
});

test('asks before adding a workout whose route the player did not share', async () => {
  await openHealthTab(({ health }) => {
    health.addWorkout(buildWorkout(), 'consentRequired');
    health.isRouteConsentGiven = false;
  });
  await press('Allow access');
  await press(/^Add Wed/);
  await press('Add without map');
  expect(await screen.findByRole('button', { name: /Added · 1 min, no GPS/ })).toBeOnTheScreen();
});

test('opens the system settings after access is denied', async () => {
  const phone = await openHealthTab(({ permissions }) => permissions.setAnswer('denied'));
  await press('Allow access');
  await press('Open settings');
  expect(phone.permissions.openedSettings).toEqual(['health']);
});

test('reports system settings that fail to open', async () => {
  await openHealthTab(({ permissions }) => {
    permissions.setAnswer('denied');
    permissions.openSystemSettings = () => Promise.reject(new Error('No activity handles the intent.'));
  });
  await press('Allow access');
  await press('Open settings');
  expect(await screen.findByText("Couldn't open settings.")).toBeOnTheScreen();
});

test('offers file import when the health store is unavailable', async () => {
  await openHealthTab(({ health }) => (health.authorizationStatus = 'unavailable'));
  await press('Add from files');
  expect(await screen.findByRole('button', { name: 'Choose files' })).toBeOnTheScreen();
});

test('recovers from a failed read', async () => {
  const { health } = await openHealthTab(
    (phone) => (phone.health.error = new Error('The database is locked.')),
  );
  await press('Allow access');
  await screen.findByText("Couldn't read Health");
  health.error = null;
  await press('Try again');
  expect(await screen.findByText('No football workouts')).toBeOnTheScreen();
});

test('exports a game from its menu as a GPX file with the same samples', async () => {
  const { phone } = await renderHome();
  const recording = buildWorkout();
  phone.filePicker.files = [createPickedFile('game.fit', buildFit(recording))];
  await press('Import games');
  await press('Choose files');
  await press(/^game.fit, Added/);
  await press('Game options');
  await press('Export GPX');
  await waitFor(() => expect(phone.shareSheet.files).toHaveLength(1));
  const [{ name, text }] = phone.shareSheet.files;
  expect(name).toMatch(/^turfprint-2020-01-0\d-\d{4}\.gpx$/);
  expect(parseFileContent(text)).toMatchObject({
    locations: recording.locations,
    heartRates: recording.heartRates,
  });
});
