import type { View } from 'react-native';

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  /** Renders `view` to a PNG of `sizePx` and shares it. */
  shareViewImage(view: View, sizePx: { width: number; height: number }): Promise<void>;
}
