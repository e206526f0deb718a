import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FileWarning from 'lucide-react-native/icons/file-exclamation-point';
import { Banner, OfflineBanner } from '@/components/ui/Banner';
import { useIsOnline, useSessionStore, useSyncStatusStore } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { formatCount } from '@/logic/format/measurement';

export function SyncBanners() {
  const isOnline = useIsOnline();
  const hasFailedWrites = useSyncStatusStore((state) => state.failedWriteCount > 0);
  const hasFirstPullFailed = useSyncStatusStore((state) => state.hasFirstPullFailed);
  const hasSessions = useSessionStore((state) => state.sessions.length > 0);
  // Without sessions, `FirstPullBoundary` reports the failure.
  const isPullIncomplete = hasFirstPullFailed && hasSessions;
  const unreadableRecordCount = useSessionStore((state) => state.unreadableRecordCount);
  const retry = useAsyncAction(useSyncStatusStore((state) => state.syncNow));
  return (
    <>
      <OfflineBanner message="You're offline. Games will sync later." />
      {isOnline && (hasFailedWrites || isPullIncomplete) && (
        <Banner
          icon={CloudAlert}
          tone="negative"
          message={`Couldn't ${isPullIncomplete ? 'download all your games' : 'upload'}. We'll try again.`}
          action={{ label: 'Retry', onPress: retry.runAction }}
        />
      )}
      {unreadableRecordCount > 0 && (
        <Banner
          icon={FileWarning}
          tone="negative"
          message={`Couldn't open ${formatCount(unreadableRecordCount, 'saved item')}. Nothing has been deleted.`}
        />
      )}
    </>
  );
}
