import Lock from 'lucide-react-native/icons/lock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';
import { TeammatesSection } from '@/components/teammates/TeammatesSection';
import { HeatmapThumbnail } from '@/components/turf/HeatmapThumbnail';
import { EmptyState } from '@/components/ui/EmptyState';
import { type Option, Pill, PillGroup } from '@/components/ui/Pill';
import type { MapMode, MapOptions } from '@/hooks/game/useMapOptions';
import { useHasSessionAccess } from '@/hooks/useAccess';
import { spacing } from '@/theme/tokens';
import { AnalysisFallback } from '../AnalysisFallback';
import type { GameTabProps } from '../gameTab';
import { LockedPitchView } from '../LockedSections';
import { MapPitchPrompt } from './MapPitchPrompt';
import { PitchView } from './PitchView';
import { RankingBanner } from './RankingBanner';
import { SatelliteView, useSatelliteHeight } from './SatelliteView';
import { SummaryCard } from './SummaryCard';

const PITCH_CONTROLS_SKELETON_HEIGHTS = [49, 122];
const LEGEND_SKELETON_HEIGHT = 13;

interface MapTabProps extends GameTabProps {
  options: MapOptions;
}

function MapToolbar({
  options,
  hasAccess,
  hasSprints,
}: {
  options: MapOptions;
  hasAccess: boolean;
  hasSprints: boolean;
}) {
  const { mode, showsSprints, updateOptions } = options;
  const modeOptions: Option<MapMode>[] = [
    { value: 'pitch', label: 'Pitch', icon: hasAccess ? undefined : Lock },
    { value: 'satellite', label: 'Satellite' },
  ];
  return (
    <View style={styles.toolbar}>
      <PillGroup
        label="Map view"
        options={modeOptions}
        value={mode}
        onChange={(value) => updateOptions({ mode: value })}
      />
      {hasSprints && (hasAccess || mode === 'satellite') && (
        <Pill
          label="Sprints"
          icon={Zap}
          isSelected={showsSprints}
          onPress={() => updateOptions({ showsSprints: !showsSprints })}
        />
      )}
    </View>
  );
}

function MapContent({ session, analysisState, options, hasAccess }: MapTabProps & { hasAccess: boolean }) {
  const satelliteHeight = useSatelliteHeight();
  const isPitchMode = options.mode === 'pitch';
  if (isPitchMode && !hasAccess) return <LockedPitchView />;
  if (isPitchMode && analysisState.status === 'ready') {
    return <PitchView session={session} analysis={analysisState.analysis} options={options} />;
  }
  return (
    <>
      {(isPitchMode || analysisState.status === 'failed') && (
        <HeatmapThumbnail thumbnail={session.stats.thumbnail} />
      )}
      {analysisState.status === 'ready' && (
        <SatelliteView analysis={analysisState.analysis} showsSprints={options.showsSprints} />
      )}
      <AnalysisFallback
        state={analysisState}
        skeletonHeights={
          isPitchMode ? PITCH_CONTROLS_SKELETON_HEIGHTS : [satelliteHeight, LEGEND_SKELETON_HEIGHT]
        }
      />
      <SummaryCard summary={session.stats} />
    </>
  );
}

export function MapTab(props: MapTabProps) {
  const { session, options } = props;
  const { centroid, pitchId, isPitchSized, sprintCount } = session.stats;
  const hasAccess = useHasSessionAccess(session);
  if (centroid === null) {
    return (
      <>
        <RankingBanner session={session} />
        <EmptyState
          icon={MapPinOff}
          title="No GPS for this session."
          message="To get a heatmap next time, allow location on your watch before you start."
        />
      </>
    );
  }
  return (
    <>
      <RankingBanner session={session} />
      <MapToolbar options={options} hasAccess={hasAccess} hasSprints={sprintCount > 0} />
      <MapContent {...props} hasAccess={hasAccess} />
      {pitchId === null && (isPitchSized || options.mode === 'pitch') && (
        <MapPitchPrompt sessionId={session.id} />
      )}
      <TeammatesSection session={session} />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
