import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { AnalysisFallback } from '@/components/game/AnalysisFallback';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { type GameAnalysisState, useGameAnalysis } from '@/hooks/game/useGameAnalysis';
import type { Session } from '@/logic/session/session';
import { PitchEditor } from './PitchEditor';

const SKELETON_HEIGHTS = [420, 44, 50];

/** Fills the screen while the track is loading or unavailable. */
function TrackFallback({ state, backButton }: { state: GameAnalysisState; backButton: ReactNode }) {
  if (state.status === 'ready' || state.status === 'loading') {
    return <AnalysisFallback state={state} skeletonHeights={SKELETON_HEIGHTS} />;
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
      message="The map needs to show where you ran. Please try again."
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
  const backButton = (
    <Button
      label="Back to the game"
      variant="secondary"
      onPress={() => router.dismissTo(`/game/${session.id}`)}
    />
  );
  return (
    <Screen>
      <ScreenHeader title={session.stats.pitchId === null ? 'Map pitch' : 'Edit pitch'} />
      <ScreenScroll>
        {session.stats.centroid === null ? (
          <EmptyState
            icon={MapPinOff}
            title="No GPS for this session."
            message="Map the pitch from another game that you played there."
          >
            {backButton}
          </EmptyState>
        ) : (
          <TrackFallback state={analysisState} backButton={backButton} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
