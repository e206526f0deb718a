import { parseWatchJson } from '@/logic/recording/parseRecording';
import type { Recording } from '@/logic/recording/recording';
import { RecordingError } from '@/logic/recording/RecordingError';
import { findAccountStamp } from '@/logic/watch/accountStamp';
import { getRecordingId } from '@/logic/watch/watchFileName';
import type { WatchTransport } from '@/services/watch/watchTransport';
import type { Account } from '../accountState';
import { notifyGameReady } from './notifyGameReady';

/** A received file that has not become a session. It stays on the phone and on the watch. */
export type PendingWatchFile = { fileName: string } & (
  | { reason: 'unstamped'; startedAt: string; endedAt: string }
  | { reason: 'unreadable'; userMessage: string }
  | { reason: 'otherAccount' }
  | { reason: 'storageError' }
);

interface StorableFile {
  fileName: string;
  recording: Recording;
}

function convertErrorToPendingFile(fileName: string, error: unknown): PendingWatchFile {
  return error instanceof RecordingError
    ? { fileName, reason: 'unreadable', userMessage: error.userMessage }
    : { fileName, reason: 'storageError' };
}

async function inspectFile(
  account: Account,
  fileName: string,
  isClaimed: boolean,
): Promise<StorableFile | PendingWatchFile> {
  try {
    const text = await account.services.watch.readFile(fileName);
    const accountStamp = findAccountStamp(text);
    if (accountStamp !== null && accountStamp !== account.uid) return { fileName, reason: 'otherAccount' };

    const recording = parseWatchJson(text);
    const isStored = account.sessionStore.getState().sessions.some(({ id }) => id === recording.id);
    if (accountStamp !== null || isClaimed || isStored) return { fileName, recording };
    return { fileName, reason: 'unstamped', startedAt: recording.startedAt, endedAt: recording.endedAt };
  } catch (error) {
    return convertErrorToPendingFile(fileName, error);
  }
}

/** Deletes the phone's copy of a file, and tells the watch to delete its own. */
export async function releaseWatchFile(watch: WatchTransport, fileName: string): Promise<void> {
  await watch.removeFile(fileName);
  await watch.acknowledgeRecording(getRecordingId(fileName));
}

async function storeFile(account: Account, { fileName, recording }: StorableFile): Promise<void> {
  const result = await account.sessionStore.getState().addRecording(recording, 'watch');
  // The game is stored, so these may fail: a file that is not released returns later as a duplicate.
  await Promise.allSettled([
    releaseWatchFile(account.services.watch, fileName),
    result.status === 'added' && notifyGameReady(account, result.session),
  ]);
}

/**
 * Stores the received files that are stamped with `account` or named in `claimedFileNames`, and returns the rest.
 * The oldest game is stored first, because the first upload becomes the account's free session.
 */
export async function receiveWatchFiles(
  account: Account,
  claimedFileNames: ReadonlySet<string>,
): Promise<PendingWatchFile[]> {
  const fileNames = await account.services.watch.listFiles();
  const files = await Promise.all(
    fileNames.map((fileName) => inspectFile(account, fileName, claimedFileNames.has(fileName))),
  );
  const pendingFiles = files.filter((file) => 'reason' in file);
  const storableFiles = files
    .filter((file) => 'recording' in file)
    .sort((a, b) => Date.parse(a.recording.startedAt) - Date.parse(b.recording.startedAt));

  for (const file of storableFiles) {
    if (account.closeSignal.aborted) break;
    try {
      await storeFile(account, file);
    } catch (error) {
      pendingFiles.push(convertErrorToPendingFile(file.fileName, error));
    }
  }
  return pendingFiles;
}
