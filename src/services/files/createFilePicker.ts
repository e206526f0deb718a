import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FilePicker } from './filePicker';

export function createFilePicker(): FilePicker {
  return {
    async pickFiles() {
      // No type filter: FIT and TCX have no registered MIME type, so a filter would disable those files.
      // Android reads a content URI in place; iOS grants lasting access only to a copy.
      const { assets } = await getDocumentAsync({
        multiple: true,
        copyToCacheDirectory: Platform.OS === 'ios',
      });
      return (assets ?? []).map((asset) => {
        const file = new File(asset.uri);
        return { name: asset.name, sizeBytes: asset.size ?? file.size, readBytes: () => file.bytes() };
      });
    },
  };
}
