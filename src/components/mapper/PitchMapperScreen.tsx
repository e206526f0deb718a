import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/Skeleton';
import { type GameAnalysisState, useGameAnalysis } from '@/hooks/game/useGameAnalysis';
import type { Session } from '@/logic/session/session';
import { radius, spacing, turfColors } from '@/theme/tokens';
import { PitchEditor } from './PitchEditor';

const CONTROLS_SKELETON_HEIGHTS = [44, 50];

/** Has the layout of `PitchEditor`, so that nothing moves when the track has loaded. */
function EditorSkeleton() {
  return (
    <>
      <View style={styles.mapPlaceholder} />
      <ScreenFooter>
        <SkeletonList label="Loading the map" heights={CONTROLS_SKELETON_HEIGHTS} />
      </ScreenFooter>
    </>
  );
}

/** Says why the game cannot be mapped: its track failed to load, or it has no GPS. */
function EditorUnavailable({ session, state }: { session: Session; state: GameAnalysisState }) {
  const backButton = (
    <Button
      label="Back to the game"
      variant="secondary"
      onPress={() => router.dismissTo(`/game/${session.id}`)}
    />
  );
  if (state.status !== 'failed' || session.stats.centroid === null) {
    return (
      <EmptyState
        icon={MapPinOff}
        title="No GPS for this session."
        message="Map the pitch from another game that you played there."
      >
        {backButton}
      </EmptyState>
    );
  }
  if (state.isOffline) {
    return (
      <EmptyState
        icon={CloudOff}
        title="You're offline"
        message="You can map the pitch once the rest of this game has downloaded."
      >
        {backButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      title="Couldn't load this game"
      message="You can map the pitch once your GPS track has loaded."
    >
      <Button label="Retry" onPress={state.retry} />
    </EmptyState>
  );
}

export function PitchMapperScreen({ session }: { session: Session }) {
  const analysisState = useGameAnalysis(session);
  if (analysisState.status === 'ready' && analysisState.analysis.stats.centroid !== null) {
    return (
      <Screen>
        <PitchEditor session={session} analysis={analysisState.analysis} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={session.stats.pitchId === null ? 'Map pitch' : 'Edit pitch'} />
      {analysisState.status === 'loading' && session.stats.centroid !== null ? (
        <EditorSkeleton />
      ) : (
        <ScreenScroll>
          <EditorUnavailable session={session} state={analysisState} />
        </ScreenScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  mapPlaceholder: {
    flex: 1,
    marginHorizontal: spacing.md,
    marginTop: spacing.sm,
    borderRadius: radius.picture,
    backgroundColor: turfColors.turf,
  },
});
