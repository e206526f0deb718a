import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { BarChart } from '@/components/charts/BarChart';
import { getAdminClients } from '@dev/backend/admin';
import { createGameDocuments } from '@dev/seed/createGameDocuments';
import { createSignedInClient } from '@test/support/players';
import {
  buildPitchCorners,
  buildRecording,
  buildTwoHalves,
  createSprintProfile,
} from '@test/support/recordings';
import { enterText, press, renderApp, renderHome } from '@test/support/renderApp';
import { renderGame } from '@test/support/renderGame';
import { storeGame } from '@test/support/storeGame';
import { deleteGame } from '@test/support/uploadGame';

const HIDDEN = { includeHiddenElements: true };
const corners = buildPitchCorners();
const buildTwoSprintGame = () => buildRecording({ speedMps: createSprintProfile([60, 400]) });

describe('the Pitch view', () => {
  test('filters the sprints and figures by half', async () => {
    const recording = buildRecording({
      durationSec: 2700,
      pauses: [{ startT: 1_200_000, endT: 1_500_000 }],
      speedMps: createSprintProfile([60, 400, 2000]),
    });
    await renderGame(recording, { corners });
    await screen.findByLabelText(/^Pitch heatmap with 3 sprints/);
    expect(screen.getByLabelText('Distance: 7.2 km')).toBeOnTheScreen();

    await press('2nd half', 'radio');

    expect(await screen.findByLabelText('Distance: 3.6 km')).toBeOnTheScreen();
    expect(screen.getAllByTestId('sprint-line', HIDDEN)).toHaveLength(1);
  });

  test('swaps the ends of the full game with one tap', async () => {
    await renderGame(buildTwoHalves([30, 20], [-30, -20]), { corners });
    await screen.findByLabelText(/average position was in defence, on the right/);
    await press('Attacking to the right. Swap ends');
    expect(await screen.findByLabelText(/average position was in attack, on the left/)).toBeOnTheScreen();
  });

  test('hides the sprints when Sprints is turned off', async () => {
    await renderGame(buildTwoSprintGame());
    expect(await screen.findAllByTestId('sprint-line', HIDDEN)).toHaveLength(2);
    await press('Sprints', 'switch');
    expect(screen.queryAllByTestId('sprint-line', HIDDEN)).toHaveLength(0);
  });

  test('opens on the sprint chosen in the Stats list, and steps to the one before', async () => {
    await renderGame(buildTwoSprintGame());
    await press('Stats', 'tab');
    await press(/^Sprint at 6:40/);
    expect(await screen.findByText('Sprint 2 of 2, at 6:40')).toBeOnTheScreen();
    await press('Previous sprint');
    expect(await screen.findByText('Sprint 1 of 2, at 1:00')).toBeOnTheScreen();
  });

  test('moves the replay by a minute for a screen reader swipe', async () => {
    await renderGame(buildRecording());
    const scrubber = await screen.findByRole('slider', { name: 'Replay position' });
    fireEvent(scrubber, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(scrubber).toHaveAccessibilityValue({ text: '1:00 of 10:00' });
    expect(screen.getByTestId('replay-marker', HIDDEN)).toBeOnTheScreen();
  });

  test('hides the average position while a replay is paused', async () => {
    await renderGame(buildRecording());
    await screen.findByText('Avg position', HIDDEN);
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(screen.queryByText('Avg position', HIDDEN)).toBeNull();
  });
});

test('both maps describe an estimated sprint count as approximate', async () => {
  await renderGame(
    buildRecording({ intervalSec: 5, speedMps: (timeSec) => (timeSec % 300 > 270 ? 6.5 : 3) }),
  );
  expect(
    await screen.findByLabelText(/^Heatmap of where you played with about \d+ sprint/),
  ).toBeOnTheScreen();
  await press('Satellite', 'radio');
  expect(
    await screen.findByLabelText(/^Satellite map of your heatmap with about \d+ sprint/),
  ).toBeOnTheScreen();
});

test('a free player gets the map and the main figures, and none of the Pro values', async () => {
  await renderGame(buildTwoSprintGame(), { corners, profile: { freeSessionUsed: true } });
  expect(await screen.findByLabelText('Satellite map of your heatmap with 2 sprints.')).toBeOnTheScreen();

  await press('Pitch', 'radio');
  expect(await screen.findByText('See it on the pitch')).toBeOnTheScreen();
  expect(screen.queryAllByTestId('sprint-line', HIDDEN)).toHaveLength(0);

  await press('Stats', 'tab');
  expect(await screen.findByText('Distance by zone')).toBeOnTheScreen();
  expect(screen.getByLabelText('Effort: 60 out of 100')).toBeOnTheScreen();
  expect(screen.getByText('See how you moved')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Jogging|Sprint at|Distance in each)/, HIDDEN)).toBeNull();

  await press('Cardio', 'tab');
  expect(await screen.findByLabelText('Average: 150 bpm')).toBeOnTheScreen();
  expect(screen.getByText('See how hard you worked')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Steady|^Heart rate through/, HIDDEN)).toBeNull();
});

describe('the Stats tab', () => {
  test('marks estimated calories and an estimated sprint count', async () => {
    await renderGame(buildRecording({ intervalSec: 5 }));
    await press('Stats', 'tab');
    expect(await screen.findByLabelText(/^Est\. calories: \d+$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Est. sprints: 0')).toBeOnTheScreen();
  });

  test('highlights the bar of the hardest spell, also when another bar is taller', async () => {
    const getSpeedMps = (timeSec: number) => {
      if (timeSec >= 180 && timeSec < 480) return 4;
      return timeSec >= 900 ? 3.5 : 1;
    };
    await renderGame(buildRecording({ durationSec: 1200, speedMps: getSpeedMps }));
    await press('Stats', 'tab');
    expect(await screen.findByText('Your hardest spell: 3:00 to 8:00')).toBeOnTheScreen();
    expect(screen.UNSAFE_getByType(BarChart).props.highlightedIndex).toBe(1);
  });
});

test('the Cardio tab states the time that is in no zone', async () => {
  await renderGame(buildRecording({ bpm: (timeSec) => (timeSec < 120 ? 80 : 150) }));
  await press('Cardio', 'tab');
  expect(await screen.findByLabelText(/Steady: 8:00$/)).toBeOnTheScreen();
  expect(screen.getByText(/The other 2:00 was below zone 1/)).toBeOnTheScreen();
});

test('pull to refresh is disabled while the satellite map is shown', async () => {
  await renderGame(buildRecording());
  const isRefreshEnabled = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.enabled;
  await screen.findByRole('button', { name: 'Play replay' });
  expect(isRefreshEnabled()).toBe(true);
  await press('Satellite', 'radio');
  expect(isRefreshEnabled()).toBe(false);
});

test('a game without GPS says so, and shows no distance of 0', async () => {
  await renderGame(buildRecording({ hasGps: false }));
  expect(await screen.findByText('No GPS for this session.')).toBeOnTheScreen();
  await press('Stats', 'tab');
  expect(await screen.findByLabelText('Distance: not recorded')).toBeOnTheScreen();
});

test('a game without heart rate says so, and shows no effort of 0', async () => {
  await renderGame(buildRecording({ bpm: null }));
  await press('Cardio', 'tab');
  expect(await screen.findByText('No heart rate for this game.')).toBeOnTheScreen();
  await press('Stats', 'tab');
  expect(await screen.findByLabelText('Effort: not recorded')).toBeOnTheScreen();
});

test.each([
  { options: { durationSec: 200 }, expectedReason: /under 5 minutes/ },
  { options: { radiusM: 400 }, expectedReason: /much bigger than a pitch/ },
])('a game with $options says why it is not ranked', async ({ options, expectedReason }) => {
  await renderGame(buildRecording(options));
  expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
});

test('a track that fails to load leaves the summary, and loads on reconnection', async () => {
  const recording = buildRecording();
  const { uid, phone } = await renderGame(recording, { track: 'AAAA' });
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByLabelText('Distance: 1.8 km')).toBeOnTheScreen();

  await act(() => phone.connectivity.setOnline(false));
  await screen.findByText(/^The rest of this game will download/);
  const pointsReference = getAdminClients().firestore.doc(`users/${uid}/points/${recording.id}`);
  await pointsReference.set(createGameDocuments(recording).points);
  await act(() => phone.connectivity.setOnline(true));

  expect(await screen.findByRole('button', { name: 'Play replay' })).toBeOnTheScreen();
});

test('Export GPX shares the track', async () => {
  const { phone } = await renderGame(buildRecording());
  const shareTextFile = jest.spyOn(phone.shareSheet, 'shareTextFile');
  await press('Game options');
  await press('Export GPX');
  await waitFor(() => expect(shareTextFile.mock.calls[0][0].text).toContain('<trkpt'));
});

test('deleting the game returns to Home', async () => {
  await renderGame(buildRecording());
  await press('Game options');
  await press('Delete');
  await press('Delete game');
  expect(await screen.findByText('Record your first session on your watch.')).toBeOnTheScreen();
});

test('renaming the game changes its heading', async () => {
  await renderGame(buildRecording());
  await press('Game options');
  await press('Rename');
  await enterText('Title', 'Sunday 5s');
  await press('Save');
  expect(await screen.findByRole('heading', { name: 'Sunday 5s' })).toBeOnTheScreen();
});

test('an open game that another phone deletes says so, and leads to Home', async () => {
  const recording = buildRecording();
  const { uid } = await renderGame(recording);
  const otherPhone = await createSignedInClient(uid);

  await act(() => deleteGame(otherPhone, recording.id));

  expect(await screen.findByText('Game deleted')).toBeOnTheScreen();
  await press('See your games');
  expect(await screen.findByText('Record your first session on your watch.')).toBeOnTheScreen();
});

test('a link to a game that has not been downloaded opens it on reconnection', async () => {
  const { uid, phone } = await renderHome();
  await screen.findByText('Record your first session on your watch.');
  await act(() => phone.connectivity.setOnline(false));
  screen.unmount();
  const keys = await phone.storage.getAllKeys();
  await phone.storage.multiRemove(keys.filter((key) => key.endsWith('FirstPull')));
  renderApp(phone, await storeGame(uid, buildRecording()));
  await screen.findByText("This game isn't on your phone yet");

  await act(() => phone.connectivity.setOnline(true));

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});
