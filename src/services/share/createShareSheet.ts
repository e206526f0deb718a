import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ShareSheet } from './shareSheet';

export function createShareSheet(): ShareSheet {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
    async shareTextFile({ name, mimeType, text }) {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },
    async shareViewImage(view, { width, height }) {
      // view-shot takes the size in points on iOS and in pixels on Android.
      const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
      const uri = await captureRef(view, {
        format: 'png',
        width: width / pixelsPerUnit,
        height: height / pixelsPerUnit,
      });
      await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
    },
  };
}
