import { act, screen } from '@testing-library/react-native';
import { PlainMapView } from '@dev/fakes/PlainMapView';
import {
  dragCornerTo,
  getCornerPoint,
  pressGameMenuItem,
  readServerDocuments,
} from '@test/support/mapperActions';
import { buildPitchCorners, buildRecording, DEFAULT_CENTER, offsetPosition } from '@test/support/recordings';
import { press } from '@test/support/renderApp';
import { renderGame } from '@test/support/renderGame';
import { storeGame } from '@test/support/storeGame';
import { waitUntil } from '@test/support/waitUntil';

const corners = buildPitchCorners();

async function readPitchIds(uid: string) {
  const sessions = await readServerDocuments(uid, 'sessions');
  return Object.fromEntries(sessions.map(({ id, stats }) => [id, stats.pitchId]));
}

test('a saved pitch applies to earlier and later games on it, and not to the pitch beside it', async () => {
  const mapped = buildRecording();
  const earlier = buildRecording({ startedAt: '2026-08-30T10:00:00.000Z' });
  const later = buildRecording({ startedAt: '2026-09-13T10:00:00.000Z' });
  const adjacent = buildRecording({
    startedAt: '2026-08-23T10:00:00.000Z',
    center: offsetPosition(DEFAULT_CENTER, 0, 90),
  });
  const { uid, phone } = await renderGame(mapped);
  await storeGame(uid, earlier);
  await storeGame(uid, adjacent);

  await pressGameMenuItem('Map pitch');
  await press('Save');
  await screen.findByRole('button', { name: 'Game options' });
  await phone.watch.sendRecording(later);

  await waitUntil(async () => {
    const pitches = await readServerDocuments(uid, 'pitches');
    expect(pitches).toMatchObject([{ mappedSessionIds: [mapped.id] }]);
    const [{ id }] = pitches;
    expect(await readPitchIds(uid)).toEqual({
      [mapped.id]: id,
      [earlier.id]: id,
      [later.id]: id,
      [adjacent.id]: null,
    });
  });
});

test('an edit made offline replaces the saved pitch once the phone is online', async () => {
  const recording = buildRecording();
  const { uid, phone } = await renderGame(recording, { corners });
  await pressGameMenuItem('Edit pitch');
  await screen.findByLabelText('Length: 100 m');
  await phone.connectivity.setOnline(false);

  await press('Corner 2', 'radio');
  await press('Move corner 2 east');
  await press('Corner 2. Choose what to move');
  await press('Move corner 3 east');
  expect(screen.getByLabelText('Length: 101 m')).toBeOnTheScreen();
  await press('Save');
  await screen.findByRole('button', { name: 'Game options' });
  await phone.connectivity.setOnline(true);

  await waitUntil(async () =>
    expect(await readServerDocuments(uid, 'pitches')).toMatchObject([
      { id: `pitch-${recording.id}`, lengthM: 101, widthM: 64 },
    ]),
  );
});

test('a smaller pitch inside one that other games use can be saved as a different pitch', async () => {
  const smallGame = buildRecording({ radiusM: 15, center: offsetPosition(DEFAULT_CENTER, -25, 0) });
  const fullGame = buildRecording({ startedAt: '2026-08-30T10:00:00.000Z' });
  const { uid } = await renderGame(smallGame, { corners });
  await storeGame(uid, fullGame);
  await pressGameMenuItem('Edit pitch');
  await screen.findByText('Used by 2 games');
  const [westPoint, northEastPoint, southEastPoint] = await Promise.all([1, 2, 3].map(getCornerPoint));
  const halfwayX = (westPoint.x + northEastPoint.x) / 2;
  await dragCornerTo(2, { ...northEastPoint, x: halfwayX });
  await dragCornerTo(3, { ...southEastPoint, x: halfwayX });

  await press('Save');
  await press('Yes, save a new pitch');

  await waitUntil(async () => {
    const pitches = await readServerDocuments(uid, 'pitches');
    const [smallPitch, fullPitch] = pitches.sort((a, b) => a.lengthM - b.lengthM);
    expect(smallPitch).toMatchObject({ lengthM: 64, mappedSessionIds: [smallGame.id] });
    expect(fullPitch).toMatchObject({ lengthM: 100, mappedSessionIds: [] });
    expect(await readPitchIds(uid)).toEqual({ [smallGame.id]: smallPitch.id, [fullGame.id]: fullPitch.id });
  });
});

test('removing a pitch offline hides the distance by zone', async () => {
  const recording = buildRecording();
  const { uid, phone } = await renderGame(recording, { corners });
  await press('Stats', 'tab');
  await pressGameMenuItem('Edit pitch');
  await screen.findByLabelText('Length: 100 m');
  await phone.connectivity.setOnline(false);

  await press('Remove pitch');
  await press('Remove');

  await screen.findByRole('tab', { name: 'Stats', selected: true });
  await waitUntil(() => expect(screen.queryByLabelText(/^Midfield: /)).toBeNull());
  await phone.connectivity.setOnline(true);
  await waitUntil(async () => expect(await readPitchIds(uid)).toEqual({ [recording.id]: null }));
});

test('going back with moved corners asks first, and keeps them', async () => {
  await renderGame(buildRecording(), { corners });
  await pressGameMenuItem('Edit pitch');
  await press('Move corner 1 west');
  await press('Move corner 1 west');

  await press('Back');
  await press('Keep editing');

  expect(await screen.findByLabelText('Length: 101 m')).toBeOnTheScreen();
});

test('dismissing a refused save restores the controls', async () => {
  await renderGame(buildRecording(), { corners });
  await pressGameMenuItem('Edit pitch');
  await dragCornerTo(2, await getCornerPoint(4));
  await press('Save');
  await screen.findByText("Corners don't look like a pitch.");
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();

  await press('Dismiss');

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test("the map shows the player's position only once location is granted", async () => {
  const { phone } = await renderGame(buildRecording());
  const findMap = async () => {
    await pressGameMenuItem('Map pitch');
    await screen.findByRole('radio', { name: 'Corner 1' });
    return screen.UNSAFE_getAllByType(PlainMapView).at(-1)!;
  };
  expect((await findMap()).props.showsUserLocation).toBe(false);

  await press('Back');
  await phone.permissions.requestPermission('location');

  const map = await findMap();
  await waitUntil(() => expect(map.props.showsUserLocation).toBe(true));
});

test('a game whose track is unavailable offline says when it can be mapped', async () => {
  const { phone } = await renderGame(buildRecording(), { track: 'AAAA' });
  await pressGameMenuItem('Map pitch');
  await screen.findByText("Couldn't load this game");

  await act(() => phone.connectivity.setOnline(false));

  expect(await screen.findByText(/^You can map the pitch once/)).toBeOnTheScreen();
});
