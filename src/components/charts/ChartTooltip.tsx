import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { createStylesHook } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';

interface ChartTooltipProps {
  valueText: string;
  label: string;
  /** The horizontal position, from 0 to 1. */
  fraction: number;
}

/** Sits above its parent. The spacers share the free width, so it follows `fraction` and never leaves the chart. */
export function ChartTooltip({ valueText, label, fraction }: ChartTooltipProps) {
  const styles = useStyles();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: useMaxFontScale('tooltip') };
  return (
    <View style={styles.row}>
      <View style={{ flex: fraction }} />
      <View testID="chart-tooltip" style={styles.tooltip}>
        <AppText {...textProps} variant="labelStrong" style={styles.value}>
          {valueText}
        </AppText>
        <AppText {...textProps} variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
      </View>
      <View style={{ flex: 1 - fraction }} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    marginBottom: 2,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  tooltip: {
    minHeight: 24,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.accentMuted,
    backgroundColor: colors.surfaceRaised,
  },
  value: { flexShrink: 0 },
  label: { flexShrink: 1 },
}));
