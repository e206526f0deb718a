import { screen, within } from '@testing-library/react-native';
import { PixelRatio, Text } from 'react-native';
import { buildRecording } from '@test/support/recordings';
import { press } from '@test/support/renderApp';
import { renderGame } from '@test/support/renderGame';

const HIDDEN = { includeHiddenElements: true };

async function renderShare(recordingOptions = {}) {
  const { phone } = await renderGame(buildRecording(recordingOptions), { title: 'Sunday 5s' });
  await press('Game options');
  await press('Share');
  const card = await screen.findByTestId('exported-card', HIDDEN);
  return { shareSheet: phone.shareSheet, card };
}

test('captures a card that is laid out at 1080 px and ignores the system text size', async () => {
  const { shareSheet, card } = await renderShare();
  expect(card).toHaveStyle({ width: 1080 / PixelRatio.get() });
  expect(within(card).getByText('Turfprint', HIDDEN)).toBeTruthy();
  expect(card.findAllByType(Text).filter(({ props }) => props.allowFontScaling !== false)).toHaveLength(0);

  await press('Share');
  await press('Story', 'radio');
  await press('Share');
  expect(shareSheet.imageSizesPx).toEqual([
    { width: 1080, height: 1080 },
    { width: 1080, height: 1920 },
  ]);
});

test('without GPS, the summary omits distance and the heatmap cannot be shared', async () => {
  const { card } = await renderShare({ hasGps: false });
  expect(within(card).getByLabelText('Played: 10 min', HIDDEN)).toBeTruthy();
  expect(within(card).queryByText('Distance', HIDDEN)).toBeNull();
  await press('Heatmap', 'tab');
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('a game of 4 min 50 s shows 4 minutes, as its header does', async () => {
  const { card } = await renderShare({ durationSec: 290 });
  expect(within(card).getByLabelText('Played: 4 min', HIDDEN)).toBeTruthy();
});

test('reports a failed capture until a retry succeeds', async () => {
  const { shareSheet } = await renderShare();
  jest.spyOn(shareSheet, 'shareViewImage').mockRejectedValueOnce(new Error('Capture failed.'));
  await press('Share');
  await screen.findByText("Couldn't share the picture. Try again.");
  await press('Share');
  expect(shareSheet.imageSizesPx).toHaveLength(1);
  expect(screen.queryByRole('alert')).toBeNull();
});
