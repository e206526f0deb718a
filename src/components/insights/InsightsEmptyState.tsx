import { router } from 'expo-router';
import { PitchIllustration } from '@/components/turf/PitchIllustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function InsightsEmptyState({ hasSessions }: { hasSessions: boolean }) {
  return (
    <EmptyState
      illustration={<PitchIllustration />}
      title={hasSessions ? 'No full games yet' : 'It starts with one game'}
      message={
        hasSessions
          ? 'Play five minutes or more on a pitch, and your insights will start here.'
          : 'Play with your watch on, or bring in old games, to see your totals, trends and personal bests.'
      }
    >
      <Button label="Import games" variant="secondary" onPress={() => router.push('/import')} />
    </EmptyState>
  );
}
