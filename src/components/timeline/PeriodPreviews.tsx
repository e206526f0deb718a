import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTurfFrame } from '@/components/replay/getTurfFrame';
import { TurfView } from '@/components/turf/TurfView';
import { AppText } from '@/components/ui/AppText';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { computeFrameContours } from '@/logic/heatmap/trackContours';
import { computeAveragePosition } from '@/logic/pitch/paths';
import type { TimeRange } from '@/logic/recording/timeRange';
import { spacing } from '@/theme/tokens';
import { InlineButton } from './InlineButton';

const ASPECT_RATIO = 3 / 2;
const HALF_NAMES = ['1st half', '2nd half'];
const FULL_GAME_NAMES = ['Full game'];

interface PeriodHeatmapProps {
  analysis: GameAnalysis;
  /** Undefined selects the full game. */
  period: TimeRange | undefined;
  name: string;
}

const PeriodHeatmap = memo(function PeriodHeatmap({ analysis, period, name }: PeriodHeatmapProps) {
  const position = computeAveragePosition(analysis, period);
  const side = position && position[0] > analysis.frame.width / 2 ? "the other team's" : 'your own';
  return (
    <TurfView
      label={position ? `${name}: you played mostly in ${side} half.` : `${name}: no GPS.`}
      frame={getTurfFrame(analysis)}
      contours={computeFrameContours(analysis, period)}
      aspectRatio={ASPECT_RATIO}
    />
  );
});

interface PeriodPreviewsProps {
  analysis: GameAnalysis;
  /** False in a locked game: a heatmap of one half is part of Pro, and that of the full game is free. */
  previewsEachHalf: boolean;
  onSwapEnds(periodIndex: number): void;
}

/** The heatmaps are drawn in a later render than the controls, which therefore respond first. */
export function PeriodPreviews({ analysis, previewsEachHalf, onSwapEnds }: PeriodPreviewsProps) {
  const drawnAnalysis = useDeferredValue<GameAnalysis | null>(analysis, null);
  const hasBreak = analysis.periods.length > 1;
  const isSplit = hasBreak && previewsEachHalf;
  const periodNames = hasBreak ? HALF_NAMES : FULL_GAME_NAMES;
  return (
    <View style={styles.previews}>
      <View style={styles.row}>
        {(isSplit ? HALF_NAMES : FULL_GAME_NAMES).map((name, index) => (
          <View key={name} style={styles.period}>
            <AppText variant="caption" color="textSecondary" align="center" style={styles.caption}>
              {`${name} · attacking\u00A0→`}
            </AppText>
            {drawnAnalysis?.periods.length === analysis.periods.length ? (
              <PeriodHeatmap
                analysis={drawnAnalysis}
                period={isSplit ? drawnAnalysis.periods[index] : undefined}
                name={name}
              />
            ) : (
              <TurfView frame={getTurfFrame(analysis)} aspectRatio={ASPECT_RATIO} />
            )}
          </View>
        ))}
      </View>
      <View style={styles.buttonRow}>
        {periodNames.map((name, index) => (
          <InlineButton
            key={name}
            icon={ArrowLeftRight}
            text={hasBreak && !isSplit ? `Swap ${name}` : 'Swap ends'}
            label={`Swap ends, ${name}`}
            onPress={() => onSwapEnds(index)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  previews: { marginBottom: -spacing.sm },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  period: { flex: 1, maxWidth: '60%' },
  caption: { flexGrow: 1, marginBottom: spacing.xs },
  buttonRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.sm,
  },
});
