import { LineChart as GiftedLineChart } from 'react-native-gifted-charts';
import { BARE_PLOT_PROPS } from './barePlotProps';

/** More dots than this would merge into a thick line. */
const MAX_DOT_COUNT = 16;

interface AreaMarksProps {
  /** Each point's distance from the bottom edge. */
  pointHeights: readonly number[];
  width: number;
  height: number;
  color: string;
}

/** Joins evenly spaced measurements with straight segments, above an area that fades out. */
export function AreaMarks({ pointHeights, width, height, color }: AreaMarksProps) {
  const columnWidth = width / pointHeights.length;
  return (
    <GiftedLineChart
      {...BARE_PLOT_PROPS}
      areaChart
      data={pointHeights.map((value) => ({ value }))}
      maxValue={height}
      width={width}
      height={height}
      spacing={columnWidth}
      initialSpacing={columnWidth / 2}
      color={color}
      thickness={2}
      startFillColor={color}
      endFillColor={color}
      startOpacity={0.22}
      endOpacity={0.02}
      hideDataPoints={pointHeights.length > MAX_DOT_COUNT}
      dataPointsColor={color}
      dataPointsRadius={2.5}
    />
  );
}
