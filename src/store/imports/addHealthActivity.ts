import type { Activity } from '@/logic/files/activity';
import { convertActivity } from '@/logic/files/convertActivity';
import type { Account } from '@/store/accountState';
import { toImportResult, type ImportResult } from './importResult';

/** The session takes the workout's id, so its tombstone keeps a deleted game from returning. */
export async function addHealthActivity(
  { services, sessionStore }: Account,
  workoutId: string,
  activity: Activity,
): Promise<ImportResult> {
  const recording = convertActivity(activity, {
    id: workoutId,
    timeZone: services.getTimeZone(),
    source: 'health',
  });
  return toImportResult(await sessionStore.getState().addRecording(recording, 'health'));
}
