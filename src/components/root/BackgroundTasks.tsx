import { useHealthAutoImport } from '@/hooks/imports/useHealthAutoImport';
import { useNotificationRouting } from '@/hooks/useNotificationRouting';
import { useWatchInbox } from '@/hooks/watch/useWatchInbox';

/** The work that runs for as long as an account is signed in, whichever screen is open. */
export function BackgroundTasks() {
  useNotificationRouting();
  useWatchInbox();
  useHealthAutoImport();
  return null;
}
