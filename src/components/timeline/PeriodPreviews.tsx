import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { FULL_GAME_NAME, HALF_NAMES } from '@/components/game/periodNames';
import { getTurfFrame } from '@/components/replay/getTurfFrame';
import { TurfView } from '@/components/turf/TurfView';
import { AppText } from '@/components/ui/AppText';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { computeFrameContours } from '@/logic/heatmap/trackContours';
import { computeAveragePosition } from '@/logic/pitch/paths';
import type { TimeRange } from '@/logic/recording/timeRange';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { InlineButton } from './InlineButton';

const ASPECT_RATIO = 3 / 2;
const FULL_GAME_NAMES = [FULL_GAME_NAME];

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

function PeriodCaption({ name }: { name: string }) {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale('label');
  return (
    <View accessible role="group" aria-label={`${name}, attacking to the right`} style={styles.caption}>
      <AppText variant="caption" maxFontSizeMultiplier={maxFontScale}>
        {name}
      </AppText>
      <View style={styles.direction}>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
          Attacking
        </AppText>
        <ArrowRight size={14} color={colors.textSecondary} />
      </View>
    </View>
  );
}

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
            <PeriodCaption name={name} />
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
  caption: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
  direction: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  buttonRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: spacing.sm,
  },
});
