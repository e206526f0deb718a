import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createShareSheet } from '../createShareSheet';

jest.mock('react-native', () => ({ Platform: {}, PixelRatio: { get: () => 3 } }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'file:///card.png') }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({}));

test.each([
  ['ios', 'points', { width: 360, height: 640 }],
  ['android', 'pixels', { width: 1080, height: 1920 }],
])('on %s, the capture size is in %s', async (platform, _unit, expectedSize) => {
  Platform.OS = platform;
  const view = {};
  await createShareSheet().shareViewImage(view, { width: 1080, height: 1920 });
  expect(captureRef).toHaveBeenLastCalledWith(view, { format: 'png', ...expectedSize });
  expect(shareAsync).toHaveBeenLastCalledWith('file:///card.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});
