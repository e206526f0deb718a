import { useEntitlementRefresh } from '@/hooks/billing/useEntitlementRefresh';
import { useHealthAutoImport } from '@/hooks/imports/useHealthAutoImport';
import { useQueuedReads } from '@/hooks/read/useQueuedReads';
import { useRecapNotification } from '@/hooks/recap/useRecapNotification';
import { usePendingInviteRouting } from '@/hooks/squad/usePendingInvite';
import { useNotificationRouting } from '@/hooks/useNotificationRouting';
import { useWatchInbox } from '@/hooks/watch/useWatchInbox';

/** The work that runs for as long as an account is signed in, whichever screen is open. */
export function BackgroundTasks() {
  useNotificationRouting();
  usePendingInviteRouting();
  useWatchInbox();
  useEntitlementRefresh();
  useQueuedReads();
  useHealthAutoImport();
  useRecapNotification();
  return null;
}
