import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useIsOnline, useSyncStatusStore } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/**
 * Wraps a screen's empty state. Until the first pull completes, the account may have games that the phone lacks, so
 * this renders the reason for the delay in place of `children`. The screen renders its own skeleton while a pull runs.
 */
export function FirstPullBoundary({ children }: { children: ReactNode }) {
  const isOnline = useIsOnline();
  const hasCompletedFirstPull = useSyncStatusStore((state) => state.hasCompletedFirstPull);
  const retry = useAsyncAction(useSyncStatusStore((state) => state.syncNow));
  if (hasCompletedFirstPull) return children;
  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudDownload}
        title="No games on this phone yet"
        message="Any games in your account will download when you're back online."
      />
    );
  }
  return (
    <EmptyState
      icon={CloudAlert}
      title="Couldn't download your games"
      message="Nothing is lost. We'll keep trying."
    >
      <Button label="Try again" isLoading={retry.isPending} onPress={retry.runAction} />
    </EmptyState>
  );
}
