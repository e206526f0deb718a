import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useUnits } from '@/hooks/useAccount';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { joinDetails } from '@/logic/format/details';
import { darkColors, radius, spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { formatSprint } from '../formatSprint';
import type { SprintPath } from './layers';

/** Labels a sprint on the pitch itself, as `SprintStepper` is outside the viewport on a small phone. */
export function SprintCallout({ analysis, path }: { analysis: GameAnalysis; path: SprintPath }) {
  const { time, summary } = formatSprint(analysis, path.sprint, useUnits());
  const maxFontScale = useMaxFontScale('label');
  const [, middleY] = path.points[Math.floor(path.points.length / 2)];
  const oppositeEdge = middleY < analysis.frame.height / 2 ? styles.bottom : styles.top;
  return (
    <View aria-hidden style={[styles.callout, oppositeEdge]}>
      <AppText
        variant="labelStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.text}
      >
        {joinDetails([time, summary])}
      </AppText>
    </View>
  );
}

// Turf is dark in both themes.
const styles = StyleSheet.create({
  callout: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: darkColors.accent,
  },
  top: { top: spacing.md },
  bottom: { bottom: spacing.md },
  text: { color: darkColors.onAccent },
});
