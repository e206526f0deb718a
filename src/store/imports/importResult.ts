import { RecordingError } from '@/logic/recording/RecordingError';
import type { AddRecordingResult } from '@/store/accountState';

export type ImportResult =
  /** 'overlapping': the account has this game already, as `sessionId`. */
  | { status: 'added' | 'overlapping'; sessionId: string }
  | { status: 'deleted' | 'cancelled' }
  | { status: 'failed'; userMessage: string };

export function toImportResult(result: AddRecordingResult): ImportResult {
  if (result.status === 'deleted') return result;
  return { status: result.status === 'added' ? 'added' : 'overlapping', sessionId: result.session.id };
}

export function toFailedResult(error: unknown, defaultUserMessage: string): ImportResult {
  return {
    status: 'failed',
    userMessage: error instanceof RecordingError ? error.userMessage : defaultUserMessage,
  };
}
