import type { View } from 'react-native';
import type { ShareSheet, TextFile } from '@/services/share/shareSheet';

/** Records what was shared. */
export class FakeShareSheet implements ShareSheet {
  readonly texts: string[] = [];
  readonly files: TextFile[] = [];
  readonly imageSizesPx: { width: number; height: number }[] = [];

  async shareText(text: string): Promise<void> {
    this.texts.push(text);
  }

  async shareTextFile(file: TextFile): Promise<void> {
    this.files.push(file);
  }

  async shareViewImage(_view: View, sizePx: { width: number; height: number }): Promise<void> {
    this.imageSizesPx.push(sizePx);
  }
}
