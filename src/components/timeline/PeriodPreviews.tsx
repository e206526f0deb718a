import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTurfFrame } from '@/components/replay/getTurfFrame';
import { TurfView } from '@/components/turf/TurfView';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { computeFrameContours } from '@/logic/heatmap/trackContours';
import { computeAveragePosition } from '@/logic/pitch/paths';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

const ASPECT_RATIO = 3 / 2;
const HALF_NAMES = ['1st half', '2nd half'];

interface PeriodPreviewsProps {
  analysis: GameAnalysis;
  /** The source of the heatmaps. It can lag behind `analysis`, and is null on the first render. */
  previewAnalysis: GameAnalysis | null;
  onSwapEnds(periodIndex: number): void;
}

interface PeriodHeatmapProps {
  analysis: GameAnalysis;
  periodIndex: number;
  name: string;
}

const PeriodHeatmap = memo(function PeriodHeatmap({ analysis, periodIndex, name }: PeriodHeatmapProps) {
  const period = analysis.periods[periodIndex];
  const contours = useMemo(() => computeFrameContours(analysis, period), [analysis, period]);
  const position = computeAveragePosition(analysis, period);
  const side = position && position[0] > analysis.frame.width / 2 ? "the other team's" : 'your own';
  return (
    <TurfView
      label={position ? `${name}: you played mostly in ${side} half.` : `${name}: no GPS.`}
      frame={getTurfFrame(analysis)}
      contours={contours}
      aspectRatio={ASPECT_RATIO}
    />
  );
});

export function PeriodPreviews({ analysis, previewAnalysis, onSwapEnds }: PeriodPreviewsProps) {
  const { colors } = useTheme();
  const names = analysis.periods.length > 1 ? HALF_NAMES : ['Full game'];
  return (
    <View style={styles.row}>
      {names.map((name, periodIndex) => (
        <View key={name} style={styles.period}>
          <AppText variant="caption" color="textSecondary" style={styles.caption}>
            {`${name} · attacking →`}
          </AppText>
          {previewAnalysis?.periods.length === names.length ? (
            <PeriodHeatmap analysis={previewAnalysis} periodIndex={periodIndex} name={name} />
          ) : (
            <TurfView frame={getTurfFrame(analysis)} aspectRatio={ASPECT_RATIO} />
          )}
          <Touchable
            label={`Swap ends, ${name}`}
            onPress={() => onSwapEnds(periodIndex)}
            style={styles.swapButton}
          >
            <ArrowLeftRight size={16} color={colors.accent} />
            <AppText variant="labelStrong" color="accent">
              Swap ends
            </AppText>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, marginBottom: -spacing.sm },
  period: { flex: 1, maxWidth: '60%' },
  caption: { flexGrow: 1, marginBottom: spacing.xs },
  swapButton: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
