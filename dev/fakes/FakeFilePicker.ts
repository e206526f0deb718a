import { strToU8 } from 'fflate';
import type { FilePicker, PickedFile } from '@/services/files/filePicker';

export function createPickedFile(name: string, content: Uint8Array | string): PickedFile {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export class FakeFilePicker implements FilePicker {
  /** The result of `pickFiles`. An empty array stands for a cancelled picker. */
  files: PickedFile[] = [];

  async pickFiles(): Promise<PickedFile[]> {
    return this.files;
  }
}
