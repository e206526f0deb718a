import HeartOff from 'lucide-react-native/icons/heart-off';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Stat } from '@/components/ui/Stat';
import { useCardioStats } from '@/hooks/game/useCardioStats';
import { useHasSessionAccess } from '@/hooks/useAccess';
import { spacing } from '@/theme/tokens';
import { AnalysisFallback } from '../AnalysisFallback';
import type { GameTabProps } from '../gameTab';
import { LockedCardio } from '../LockedSections';
import { HEART_RATE_CHART_HEIGHT, HeartRateChart } from './HeartRateChart';
import { HeartRateZonesCard } from './HeartRateZonesCard';
import { RecoveryCard } from './RecoveryCard';

export function CardioTab({ session, analysisState }: GameTabProps) {
  const hasAccess = useHasSessionAccess(session);
  const { hrZoneSec, maxHrSetting } = useCardioStats(session);
  const { avgHr, maxHr, durationSec } = session.stats;
  if (hrZoneSec === null) {
    return (
      <EmptyState
        icon={HeartOff}
        title="No heart rate for this game."
        message="Next time, wear your watch snugly and let Turfprint read your heart rate."
      />
    );
  }

  const figures = (
    <View style={styles.figures}>
      <Stat label="Average" value={avgHr?.toString() ?? null} unit="bpm" size="large" />
      <Stat label="Max" value={maxHr?.toString() ?? null} unit="bpm" size="large" />
    </View>
  );
  if (!hasAccess) {
    return (
      <>
        <Card>{figures}</Card>
        <LockedCardio />
      </>
    );
  }

  const analysis = analysisState.status === 'ready' ? analysisState.analysis : null;
  return (
    <>
      <Card>
        {figures}
        {analysis && <HeartRateChart analysis={analysis} maxHrSetting={maxHrSetting} />}
        {analysisState.status === 'loading' && (
          <AnalysisFallback state={analysisState} skeletonHeights={[HEART_RATE_CHART_HEIGHT]} />
        )}
      </Card>
      {analysisState.status === 'failed' && <AnalysisFallback state={analysisState} />}
      <HeartRateZonesCard hrZoneSec={hrZoneSec} durationSec={durationSec} maxHrSetting={maxHrSetting} />
      {analysis && <RecoveryCard analysis={analysis} />}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
