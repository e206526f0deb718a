import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { Figure } from '@/components/ui/Stat';
import { useTheme } from '@/theme/theme';
import { useMaxFontScale } from '@/theme/useMaxFontScale';

const SIZE = 102;
/** The ring shrinks to this width before the figures beside it wrap. */
const MIN_WIDTH = 80;
const STROKE_WIDTH = 9;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** `score` is from 0 to 100, or null without heart rate. */
export function EffortRing({ score }: { score: number | null }) {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale('label');
  const circleProps = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View
      accessible
      role="img"
      aria-label={`Effort: ${score === null ? 'not recorded' : `${score} out of 100`}`}
      style={styles.ring}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE} ${SIZE}`} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.surfaceRaised} />
        {score !== null && score > 0 && (
          <Circle
            {...circleProps}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Figure value={score?.toString() ?? null} size="large" />
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        Effort
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    flexGrow: 1,
    width: MIN_WIDTH,
    maxWidth: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { marginTop: -4 },
});
