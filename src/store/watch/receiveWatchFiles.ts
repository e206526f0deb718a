import { formatDistance, formatSpeed, joinMeasurement } from '@/logic/format/measurement';
import { formatDuration } from '@/logic/format/time';
import type { Units } from '@/logic/profile/profile';
import { parseRecordingJson } from '@/logic/recording/parseRecording';
import type { Recording } from '@/logic/recording/recording';
import { RecordingError } from '@/logic/recording/RecordingError';
import type { Session } from '@/logic/session/session';
import { findAccountStamp } from '@/logic/watch/accountStamp';
import { getRecordingId } from '@/logic/watch/watchFileName';
import type { WatchTransport } from '@/services/watch/watchTransport';
import type { Account } from '../accountState';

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

    const recording = parseRecordingJson(text, 'watch');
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

function formatNotificationBody({ stats }: Session, units: Units): string {
  const duration = formatDuration(stats.durationSec);
  if (stats.distanceM === 0) return `You played for ${duration}.`;
  const distance = joinMeasurement(formatDistance(stats.distanceM, units));
  const topSpeed = joinMeasurement(formatSpeed(stats.peakSpeedMps, units));
  return `${distance} in ${duration}, top speed ${topSpeed}.`;
}

function notifyGameReady(account: Account, session: Session): Promise<void> {
  return account.services.notifications.scheduleNotification({
    id: `game-ready-${session.id}`,
    title: 'Your game is ready',
    body: formatNotificationBody(session, account.profileStore.getState().profile.units),
    path: `/game/${session.id}`,
  });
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
