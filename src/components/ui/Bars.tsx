import { View } from 'react-native';
import { clamp } from '@/logic/math/statistics';
import { createStylesHook, useTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { AppText } from './AppText';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

export function ProgressBar({ fraction, color }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const widthPercent = clamp(fraction || 0, 0, 1) * 100;
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${widthPercent}%`, backgroundColor: color ?? colors.accent }]} />
    </View>
  );
}

/** A label, a bar and a value on one line. */
export function BarRow({ label, value, ...bar }: ProgressBarProps & { label: string; value: string }) {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText variant="label" numberOfLines={2} style={styles.rowLabel}>
        {label}
      </AppText>
      <View style={styles.rowBar}>
        <ProgressBar {...bar} />
      </View>
      <AppText variant="figureSmall" align="right" numberOfLines={1} style={styles.rowValue}>
        {value}
      </AppText>
    </View>
  );
}

/** Shows shares of a whole. It is decorative: the values must also appear as text. */
export function StackedBar({
  segments,
  height = 12,
}: {
  segments: { value: number; color: string }[];
  height?: number;
}) {
  const styles = useStyles();
  const total = segments.reduce((sum, { value }) => sum + value, 0);
  return (
    <View aria-hidden style={[styles.stack, { height }]}>
      {segments.map(
        ({ value, color }, index) =>
          value > 0 && (
            <View key={index} style={[styles.segment, { flex: value / total, backgroundColor: color }]} />
          ),
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.surfaceRaised },
  fill: { height: '100%', borderRadius: radius.pill },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  rowLabel: { width: '34%', fontVariant: ['tabular-nums'] },
  rowBar: { flex: 1 },
  rowValue: { minWidth: '20%', fontSize: 14 },
  stack: { flexDirection: 'row', gap: 2 },
  segment: { minWidth: 3, borderRadius: 4 },
}));
