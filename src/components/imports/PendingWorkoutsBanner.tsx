import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { Banner } from '@/components/ui/Banner';
import { useFeatureStore } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useApp';
import { formatCount } from '@/logic/format/measurement';
import { createHealthScanStore } from '@/store/imports/createHealthScanStore';

/** Renders nothing unless a scan has found a workout that it cannot import and that the player has not reviewed. */
export function PendingWorkoutsBanner() {
  const { health } = useServices();
  const { unreviewedCount, markWorkoutsReviewed } = useFeatureStore(createHealthScanStore, (state) => state);
  if (unreviewedCount === 0) return null;

  function reviewWorkouts(): void {
    router.push('/import?tab=health');
    void markWorkoutsReviewed();
  }

  return (
    <Banner
      icon={HeartPulse}
      message={`${formatCount(unreviewedCount, 'game')} waiting in ${health.name}`}
      action={{ label: 'Review', onPress: reviewWorkouts }}
    />
  );
}
