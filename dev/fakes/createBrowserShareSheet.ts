import { captureRef } from 'react-native-view-shot';
import type { ShareSheet, TextFile } from '@/services/share/shareSheet';

function downloadUrl(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

async function downloadTextFile({ name, mimeType, text }: TextFile): Promise<void> {
  downloadUrl(URL.createObjectURL(new Blob([text], { type: mimeType })), name);
}

/** Downloads whatever the phone would share. */
export function createBrowserShareSheet(): ShareSheet {
  return {
    shareText: (text) => downloadTextFile({ name: 'turfprint.txt', mimeType: 'text/plain', text }),
    shareTextFile: downloadTextFile,
    async shareViewImage(view, sizePx) {
      downloadUrl(await captureRef(view, { format: 'png', result: 'data-uri', ...sizePx }), 'turfprint.png');
    },
  };
}
