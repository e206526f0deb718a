import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Banner } from '@/components/ui/Banner';
import { SkeletonList } from '@/components/ui/Skeleton';
import type { GameAnalysisState } from '@/hooks/game/useGameAnalysis';

interface AnalysisFallbackProps {
  state: GameAnalysisState;
  skeletonHeights?: number[];
}

/** The loading, offline or error state of content that needs the track. It renders nothing once `state` is ready. */
export function AnalysisFallback({ state, skeletonHeights = [240] }: AnalysisFallbackProps) {
  if (state.status === 'ready') return null;
  if (state.status === 'loading')
    return <SkeletonList label="Loading game details" heights={skeletonHeights} />;
  if (state.isOffline) {
    return <Banner icon={CloudOff} message="The rest of this game will download when you're back online." />;
  }
  return (
    <Banner
      icon={TriangleAlert}
      tone="negative"
      message="Couldn't load the rest of this game."
      action={{ label: 'Retry', onPress: state.retry }}
    />
  );
}
