import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { AnalysisFallback } from '@/components/game/AnalysisFallback';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useGameAnalysis } from '@/hooks/game/useGameAnalysis';
import type { Session } from '@/logic/session/session';
import { PitchEditor } from './PitchEditor';

const SKELETON_HEIGHTS = [420, 44, 50];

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
      <ScreenScroll>
        {session.stats.centroid === null ? (
          <EmptyState
            icon={MapPinOff}
            title="No GPS for this session."
            message="Map the pitch from another game that you played there."
          >
            <Button label="Back to the game" variant="secondary" onPress={navigateBack} />
          </EmptyState>
        ) : (
          <AnalysisFallback state={analysisState} skeletonHeights={SKELETON_HEIGHTS} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
