import { screen } from '@testing-library/react-native';
import { pressGameMenuItem, readServerDocuments } from '@test/support/mapperActions';
import { buildPitchCorners, buildRecording, buildTwoHalves } from '@test/support/recordings';
import { press } from '@test/support/renderApp';
import { renderGame } from '@test/support/renderGame';
import { waitUntil } from '@test/support/waitUntil';

function waitForMonthlyDistance(uid: string, expectedDistanceM: number) {
  return waitUntil(async () => {
    const [{ distanceM }] = await readServerDocuments(uid, 'monthlyStats');
    expect(distanceM).toBeCloseTo(expectedDistanceM, -1);
  });
}

test("a trim changes the stats and the server's monthly stat, and a reset restores them", async () => {
  const { uid } = await renderGame(buildRecording());
  await waitForMonthlyDistance(uid, 1800);

  await pressGameMenuItem('Trim and halves');
  await press('Kick-off a minute later');
  await press('Full time a minute earlier');
  await press('Save');
  expect(await screen.findByLabelText('Distance: 1.4 km')).toBeOnTheScreen();
  await waitForMonthlyDistance(uid, 1440);

  await pressGameMenuItem('Trim and halves');
  await press('Reset to automatic');
  await press('Save');
  expect(await screen.findByLabelText('Distance: 1.8 km')).toBeOnTheScreen();
  await waitForMonthlyDistance(uid, 1800);
});

test('swapping ends rotates the preview, and is saved with the moved break', async () => {
  const { uid } = await renderGame(buildTwoHalves([-30, 20], [30, -20]), { corners: buildPitchCorners() });
  await pressGameMenuItem('Trim and halves');
  await screen.findByLabelText('2nd half: you played mostly in your own half.');

  await press('Swap ends, 2nd half');
  await press('Half time a minute earlier');
  expect(
    await screen.findByLabelText("2nd half: you played mostly in the other team's half."),
  ).toBeOnTheScreen();
  await press('Save');

  await waitUntil(async () => {
    const [{ periods, stats }] = await readServerDocuments(uid, 'sessions');
    expect(periods).toEqual([
      { startT: 0, endT: 540_000, isRotated: false },
      { startT: 900_000, endT: 1_500_000, isRotated: false },
    ]);
    expect(stats.zoneDistanceM.att).toBeCloseTo(1800, -2);
  });
});

test('a locked game can swap ends, and previews only the full game', async () => {
  const profile = { freeSessionUsed: true };
  await renderGame(buildTwoHalves([-30, 20], [30, -20]), { corners: buildPitchCorners(), profile });
  await pressGameMenuItem('Trim and halves');
  await screen.findByLabelText('Full game: you played mostly in your own half.');

  await press('Swap ends, 1st half');
  await press('Swap ends, 2nd half');

  expect(
    await screen.findByLabelText("Full game: you played mostly in the other team's half."),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^1st half: /)).toBeNull();
});

test('a game without GPS can get a break and lose it again', async () => {
  await renderGame(buildRecording({ hasGps: false }));
  await pressGameMenuItem('Trim and halves');

  await press('Add break');
  expect(await screen.findByLabelText('Half time: 4:30')).toBeOnTheScreen();

  await press('Remove break');
  await screen.findByRole('button', { name: 'Add break' });
  expect(screen.queryByLabelText(/^Half time: /)).toBeNull();
});

test('closing with unsaved changes asks first', async () => {
  await renderGame(buildRecording());
  await pressGameMenuItem('Trim and halves');
  await press('Kick-off a minute later');

  await press('Close');
  await press('Keep editing');
  expect(await screen.findByLabelText('Kick-off: 1:00')).toBeOnTheScreen();

  await press('Close');
  await press('Discard');
  expect(await screen.findByLabelText('Distance: 1.8 km')).toBeOnTheScreen();
});
