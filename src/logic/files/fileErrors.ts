import { MAX_RECORDING_SIZE_BYTES } from '@/logic/recording/recording';
import { RecordingError } from '@/logic/recording/RecordingError';

export function createDamagedFileError(message: string): RecordingError {
  return new RecordingError(message, 'This file is damaged or incomplete. Export it again.');
}

export function createPlannedRouteError(message: string): RecordingError {
  return new RecordingError(message, 'This file is a planned route or workout, not a recorded game.');
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_RECORDING_SIZE_BYTES) return;
  throw new RecordingError(
    `file size must be at most ${MAX_RECORDING_SIZE_BYTES} bytes, received ${sizeBytes}`,
    `This file holds more than the ${MAX_RECORDING_SIZE_BYTES / 2 ** 20} MB limit.`,
  );
}
