import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { SerialQueue } from '@/storage/SerialQueue';
import type { Account } from '../accountState';
import { type PendingWatchFile, receiveWatchFiles, releaseWatchFile } from './receiveWatchFiles';

const DISMISSED_RECORD_NAME = 'dismissedWatchFiles';
const dismissedFileNamesSchema = z.array(z.string());

export interface WatchInboxState {
  pendingFiles: PendingWatchFile[];
  /** True when the latest scan could not list the received files. */
  hasScanError: boolean;
  /** Stores every received file that belongs to this account. Never rejects. */
  scanFiles(): Promise<void>;
  /** Stores an unstamped file in this account. */
  claimFile(fileName: string): Promise<void>;
  /** Deletes a file from the phone and the watch without storing it. */
  discardFile(fileName: string): Promise<void>;
  exportFile(fileName: string): Promise<void>;
  /** Stops listing a file that waits for another account. The file stays. */
  dismissFile(fileName: string): Promise<void>;
}

export function createWatchInboxStore(account: Account): StoreApi<WatchInboxState> {
  const { records, services } = account;
  const claimedFileNames = new Set<string>();
  // No scan may read a file that another operation is deleting.
  const operations = new SerialQueue();

  async function readDismissedFileNames(): Promise<string[]> {
    return (await records.readRecord(DISMISSED_RECORD_NAME, dismissedFileNamesSchema)) ?? [];
  }

  return createStore<WatchInboxState>((set) => {
    async function runScan(): Promise<void> {
      if (account.closeSignal.aborted) return;
      try {
        const files = await receiveWatchFiles(account, claimedFileNames);
        const dismissedFileNames = await readDismissedFileNames();
        const pendingFiles = files.filter(({ fileName }) => !dismissedFileNames.includes(fileName));
        set({ pendingFiles, hasScanError: false });
      } catch {
        set({ hasScanError: true });
      }
    }

    return {
      pendingFiles: [],
      hasScanError: false,
      scanFiles: () => operations.runTask(runScan),
      claimFile(fileName) {
        claimedFileNames.add(fileName);
        return operations.runTask(runScan);
      },
      discardFile: (fileName) =>
        operations.runTask(async () => {
          await releaseWatchFile(services.watch, fileName);
          await runScan();
        }),
      async exportFile(fileName) {
        const text = await services.watch.readFile(fileName);
        await services.shareSheet.shareTextFile({ name: fileName, mimeType: 'application/json', text });
      },
      dismissFile: (fileName) =>
        operations.runTask(async () => {
          const dismissedFileNames = [...(await readDismissedFileNames()), fileName];
          await records.writeRecord(DISMISSED_RECORD_NAME, dismissedFileNamesSchema, dismissedFileNames);
          await runScan();
        }),
    };
  });
}
