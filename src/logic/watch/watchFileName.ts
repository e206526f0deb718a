const FILE_EXTENSION = '.json';

/** The watch names each file after its recording, so even an unreadable file can be acknowledged. */
export function createWatchFileName(recordingId: string): string {
  return recordingId + FILE_EXTENSION;
}

export function isWatchFileName(fileName: string): boolean {
  return fileName.endsWith(FILE_EXTENSION);
}

export function getRecordingId(fileName: string): string {
  return fileName.slice(0, -FILE_EXTENSION.length);
}
