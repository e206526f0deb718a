import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScroll } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useFeatureStore } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useApp';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { usePermissionStatus } from '@/hooks/usePermissionStatus';
import { useToast } from '@/hooks/useToast';
import { createHealthScanStore } from '@/store/imports/createHealthScanStore';
import { HealthWorkoutList } from './HealthWorkoutList';

export function HealthImportTab({ onOpenFilesTab }: { onOpenFilesTab(): void }) {
  const { health, permissions } = useServices();
  const { status, requestPermission } = usePermissionStatus('health');
  const scanWorkouts = useFeatureStore(createHealthScanStore, (state) => state.scanWorkouts);
  const showToast = useToast();
  const requestAccess = useAsyncAction(async () => {
    try {
      await requestPermission();
      await scanWorkouts();
    } catch {
      showToast(`Couldn't reach ${health.name}. Try again.`, 'error');
    }
  });

  function openSettings(): void {
    permissions.openSystemSettings('health').catch(() => showToast("Couldn't open settings.", 'error'));
  }

  if (status === 'granted') return <HealthWorkoutList onOpenSettings={openSettings} />;
  return (
    <ScreenScroll>
      {status === null && <SkeletonList label="Checking access" heights={[68, 68, 68]} />}
      {status === 'undetermined' && (
        <EmptyState
          icon={HeartPulse}
          title="Games that add themselves"
          message={`Record a football workout on your watch. Turfprint reads its route and heart rate from ${health.name} each time you open the app.`}
        >
          <Button
            label="Allow access"
            isLoading={requestAccess.isPending}
            onPress={requestAccess.runAction}
          />
        </EmptyState>
      )}
      {status === 'denied' && (
        <EmptyState
          icon={HeartOff}
          title="Access is off"
          message={`Let Turfprint read workouts, routes and heart rate in ${health.name}. You can still add games from files.`}
        >
          <Button label="Open settings" onPress={openSettings} />
        </EmptyState>
      )}
      {status === 'unavailable' && (
        <EmptyState
          icon={HeartOff}
          title={`${health.name} isn't available`}
          message="It's missing from this phone or needs an update. You can still add games from files."
        >
          <Button label="Add from files" variant="secondary" onPress={onOpenFilesTab} />
        </EmptyState>
      )}
    </ScreenScroll>
  );
}
