import { View } from 'react-native';
import { createStylesHook } from '@/theme/theme';
import { ChartFrame, type ChartProps } from './ChartFrame';

const DEFAULT_HEIGHT = 64;

interface BarChartProps extends ChartProps {
  /** The bar in the accent colour, until the player touches another. */
  highlightedIndex?: number;
}

/** Bars that start at zero. */
export function BarChart({ highlightedIndex, height = DEFAULT_HEIGHT, ...chart }: BarChartProps) {
  const styles = useStyles();
  const maxValue = Math.max(...chart.points.map(({ value }) => value ?? 0)) || 1;
  return (
    <ChartFrame {...chart} height={height}>
      {({ selectedIndex }) => (
        <View style={styles.row}>
          {chart.points.map(({ value }, index) => (
            <View key={index} style={styles.column}>
              <View
                style={[
                  styles.bar,
                  index === (selectedIndex ?? highlightedIndex) && styles.highlightedBar,
                  { height: ((value ?? 0) / maxValue) * height },
                ]}
              />
            </View>
          ))}
        </View>
      )}
    </ChartFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center' },
  bar: { width: '74%', maxWidth: 44, minHeight: 2, borderRadius: 3, backgroundColor: colors.accentMuted },
  highlightedBar: { backgroundColor: colors.accent },
}));
