import { View } from 'react-native';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';
import { useTheme } from '@/theme/theme';
import { BARE_PLOT_PROPS } from './barePlotProps';
import { ChartFrame, type ChartProps, type Plot } from './ChartFrame';

const DEFAULT_HEIGHT = 64;
const BAR_WIDTH_RATIO = 0.74;
const MAX_BAR_WIDTH = 44;

interface BarChartProps extends ChartProps {
  /** The bar in the accent colour, until the player touches another. */
  highlightedIndex?: number;
}

/** Bars that start at zero. */
export function BarChart({ highlightedIndex, height = DEFAULT_HEIGHT, ...chart }: BarChartProps) {
  const { colors } = useTheme();
  const values = chart.points.map(({ value }) => value ?? 0);

  function renderPlot({ width, selectedIndex }: Plot) {
    const columnWidth = width / values.length;
    const barWidth = Math.min(MAX_BAR_WIDTH, BAR_WIDTH_RATIO * columnWidth);
    return (
      <View style={{ marginLeft: (columnWidth - barWidth) / 2 }}>
        <GiftedBarChart
          {...BARE_PLOT_PROPS}
          data={values.map((value, index) => ({
            value,
            frontColor: index === (selectedIndex ?? highlightedIndex) ? colors.accent : colors.accentMuted,
          }))}
          maxValue={Math.max(...values) || 1}
          width={width}
          height={height}
          minHeight={2}
          barWidth={barWidth}
          barBorderRadius={3}
          spacing={columnWidth - barWidth}
          initialSpacing={0}
          disablePress
        />
      </View>
    );
  }

  return (
    <ChartFrame {...chart} height={height}>
      {renderPlot}
    </ChartFrame>
  );
}
