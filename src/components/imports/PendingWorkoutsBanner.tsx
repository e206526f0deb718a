import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { Banner } from '@/components/ui/Banner';
import { useFeatureStore } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useApp';
import { formatCount } from '@/logic/format/measurement';
import { createHealthScanStore } from '@/store/imports/createHealthScanStore';

/** Renders nothing unless a scan has found a workout that it cannot import by itself. */
export function PendingWorkoutsBanner() {
  const { health } = useServices();
  const pendingCount = useFeatureStore(createHealthScanStore, (state) => state.pendingWorkoutIds.length);
  if (pendingCount === 0) return null;
  return (
    <Banner
      icon={HeartPulse}
      message={`${formatCount(pendingCount, 'game')} waiting in ${health.name}`}
      action={{ label: 'Review', onPress: () => router.push('/import?tab=health') }}
    />
  );
}
