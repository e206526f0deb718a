import { createStore } from 'zustand';
import { assertFileSize } from '@/logic/files/fileErrors';
import { parseRecordingFile } from '@/logic/files/parseRecordingFile';
import type { Recording } from '@/logic/recording/recording';
import type { PickedFile } from '@/services/files/filePicker';
import { yieldToEventLoop } from '@/storage/yieldToEventLoop';
import type { Account } from '@/store/accountState';
import { toFailedResult, toImportResult, type ImportResult } from './importResult';

export interface FileImport {
  fileName: string;
  /** Null until the file has been processed. */
  result: ImportResult | null;
}

export interface FileImportState {
  /** The latest batch, in the order of processing. */
  fileImports: FileImport[];
  isImporting: boolean;
  /** Never rejects. It is ignored while a batch runs. */
  importFiles(files: PickedFile[]): Promise<void>;
  /** Stops before the next file is saved. The games that were added stay. */
  cancelImport(): void;
  /** Discards the results of a finished batch. */
  clearResults(): void;
}

export function createFileImportStore({ services, sessionStore, closeSignal }: Account) {
  let isCancelRequested = false;
  const shouldStop = () => isCancelRequested || closeSignal.aborted;

  async function readRecording(file: PickedFile): Promise<Recording> {
    assertFileSize(file.sizeBytes);
    return parseRecordingFile(
      { name: file.name, bytes: await file.readBytes() },
      { createId: () => services.createId(), timeZone: services.getTimeZone() },
    );
  }

  async function importFile(file: PickedFile): Promise<ImportResult> {
    let recording: Recording;
    try {
      recording = await readRecording(file);
    } catch (error) {
      return toFailedResult(error, "Couldn't open this file. If it's in a cloud drive, download it first.");
    }
    await yieldToEventLoop();
    if (shouldStop()) return { status: 'cancelled' };
    try {
      return toImportResult(await sessionStore.getState().addRecording(recording, 'file'));
    } catch (error) {
      return toFailedResult(error, "Couldn't save this game. Check your phone's storage and try again.");
    }
  }

  return createStore<FileImportState>((set, get) => ({
    fileImports: [],
    isImporting: false,

    async importFiles(files) {
      if (get().isImporting || files.length === 0) return;
      isCancelRequested = false;
      set({ isImporting: true, fileImports: files.map(({ name }) => ({ fileName: name, result: null })) });
      for (const [fileIndex, file] of files.entries()) {
        await yieldToEventLoop();
        if (shouldStop()) break;
        const result = await importFile(file);
        set({
          fileImports: get().fileImports.map((item, index) =>
            index === fileIndex ? { ...item, result } : item,
          ),
        });
      }
      set({
        isImporting: false,
        fileImports: get().fileImports.map((item) =>
          item.result ? item : { ...item, result: { status: 'cancelled' } },
        ),
      });
    },

    cancelImport() {
      isCancelRequested = true;
    },

    clearResults() {
      if (!get().isImporting) set({ fileImports: [] });
    },
  }));
}
