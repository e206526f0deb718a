import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import type { Point } from '@/logic/geo/projection';
import { clamp } from '@/logic/math/statistics';
import { useTheme } from '@/theme/theme';
import { AreaMarks } from './AreaMarks';
import { ChartFrame, type ChartProps, getPointFraction, type Plot } from './ChartFrame';
import { createLinePath } from './linePath';

const DEFAULT_HEIGHT = 140;
const VERTICAL_PADDING = 7;
const GRID_FRACTIONS = [0.1, 0.5, 0.9];

interface LineChartProps extends ChartProps {
  /** 'curve' suits a continuous signal, and 'area' separate measurements without gaps. */
  variant?: 'curve' | 'area';
  /** Defaults to the accent colour. */
  color?: string;
  /** Colours the line by its value in place of `color`. In ascending order of `value`. */
  colorStops?: readonly { value: number; color: string }[];
  /** The least difference between the top and the bottom, so that a steady series looks steady. */
  minValueSpan?: number;
  /** The point with a dot, until the player touches another. */
  highlightedIndex?: number;
}

function createYScale(values: readonly number[], minValueSpan: number, height: number) {
  const [min, max] = values.length > 0 ? [Math.min(...values), Math.max(...values)] : [0, 0];
  const span = Math.max(max - min, minValueSpan) || 1;
  return (value: number) => height / 2 - ((value - (min + max) / 2) / span) * (height - 2 * VERTICAL_PADDING);
}

/** A line that fills the height with the range of its values, and breaks where a value is null. */
export function LineChart({
  variant = 'curve',
  color,
  colorStops,
  minValueSpan = 0,
  highlightedIndex,
  height = DEFAULT_HEIGHT,
  ...chart
}: LineChartProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const values = chart.points.map(({ value }) => value);
  const getY = createYScale(
    values.filter((value) => value !== null),
    minValueSpan,
    height,
  );
  const lineColor = color ?? colors.accent;

  function renderPlot({ width, selectedIndex }: Plot) {
    const getX = (index: number) => getPointFraction(index, values.length) * width;
    const positions = values.map((value, index): Point | null =>
      value === null ? null : [getX(index), getY(value)],
    );
    const dot = positions[selectedIndex ?? highlightedIndex ?? -1];
    return (
      <>
        {variant === 'area' && (
          <AreaMarks
            pointHeights={positions.map((position) => height - (position?.[1] ?? height))}
            width={width}
            height={height}
            color={lineColor}
          />
        )}
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {colorStops && (
            <Defs>
              <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={0} y1={height} x2={0} y2={0}>
                {colorStops.map((stop) => (
                  <Stop
                    key={stop.value}
                    offset={clamp(1 - getY(stop.value) / height, 0, 1)}
                    stopColor={stop.color}
                  />
                ))}
              </LinearGradient>
            </Defs>
          )}
          {GRID_FRACTIONS.map((fraction) => (
            <Line
              key={fraction}
              x2={width}
              y1={fraction * height}
              y2={fraction * height}
              stroke={colors.border}
            />
          ))}
          {selectedIndex !== null && (
            <Line x1={getX(selectedIndex)} x2={getX(selectedIndex)} y2={height} stroke={colors.accentMuted} />
          )}
          {variant === 'curve' && (
            <Path
              d={createLinePath(positions)}
              fill="none"
              stroke={colorStops ? `url(#${gradientId})` : lineColor}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
          {dot && (
            <Circle cx={dot[0]} cy={dot[1]} r={5} fill={lineColor} stroke={colors.surface} strokeWidth={2} />
          )}
        </Svg>
      </>
    );
  }

  return (
    <ChartFrame {...chart} height={height}>
      {renderPlot}
    </ChartFrame>
  );
}
