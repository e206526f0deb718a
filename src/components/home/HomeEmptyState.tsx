import { router } from 'expo-router';
import { Platform } from 'react-native';
import { PitchIllustration } from '@/components/turf/PitchIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useProfileStore } from '@/hooks/useAccount';

export function HomeEmptyState() {
  const isFreeSessionUsed = useProfileStore((state) => state.profile.freeSessionUsed);
  const instruction =
    Platform.OS === 'android'
      ? 'Start a football workout on your watch. It arrives here through Health Connect.'
      : 'Open Turfprint on your watch and tap Start.';
  const message = isFreeSessionUsed
    ? instruction
    : `${instruction} Your first game comes with everything unlocked.`;
  return (
    <EmptyState
      illustration={<PitchIllustration />}
      title="Record your first session on your watch."
      message={message}
    >
      <Button label="Import a game" variant="secondary" onPress={() => router.push('/import')} />
    </EmptyState>
  );
}
