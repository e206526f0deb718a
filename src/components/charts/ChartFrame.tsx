import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { clamp } from '@/logic/math/statistics';
import { ChartTooltip } from './ChartTooltip';
import { HorizontalTouchArea } from './HorizontalTouchArea';

const SELECTION_TIMEOUT_MS = 5000;
/** The tooltip sits above the plot, in this padding and the gap that a `Card` leaves between its children. */
const TOP_PADDING = 18;
const MIDDLE_LABEL_WIDTH = 120;
/** Keeps the middle label clear of the labels at the ends. */
const MIDDLE_FRACTION_RANGE = { min: 0.3, max: 0.7 };

export interface ChartPoint {
  /** Null where nothing was measured. */
  value: number | null;
  /** `valueText` and `label` are shown on touch, for example "612 m" and "40–45'". */
  valueText: string;
  label: string;
}

export interface ChartAxis {
  start: string;
  end: string;
  /** `fraction` is the position from 0 to 1. */
  middle?: { text: string; fraction: number };
}

export interface ChartProps {
  /** What a screen reader says in place of the chart. State its main finding. */
  label: string;
  /** Evenly spaced, from left to right. */
  points: readonly ChartPoint[];
  axis?: ChartAxis;
  height?: number;
}

export interface Plot {
  width: number;
  selectedIndex: number | null;
}

interface ChartFrameProps extends ChartProps {
  children(plot: Plot): ReactNode;
}

/** Returns the horizontal centre of a point's column, from 0 to 1. */
export function getPointFraction(index: number, pointCount: number): number {
  return (index + 0.5) / pointCount;
}

function AxisLabels({ start, middle, end }: ChartAxis) {
  const middleFraction = clamp(middle?.fraction ?? 0, MIDDLE_FRACTION_RANGE.min, MIDDLE_FRACTION_RANGE.max);
  const textProps = { variant: 'caption', color: 'textSecondary' } as const;
  return (
    <View aria-hidden style={styles.axis}>
      <AppText {...textProps}>{start}</AppText>
      {middle && (
        <AppText
          {...textProps}
          align="center"
          style={[styles.middleLabel, { left: `${middleFraction * 100}%` }]}
        >
          {middle.text}
        </AppText>
      )}
      <AppText {...textProps}>{end}</AppText>
    </View>
  );
}

/** The parts that all charts share: the spoken label, the value on touch and the axis labels. */
export function ChartFrame({ label, points, axis, height, children }: ChartFrameProps) {
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const selectedIndex = touchedIndex !== null && points[touchedIndex] ? touchedIndex : null;

  useEffect(() => {
    if (touchedIndex === null) return;
    const timer = setTimeout(() => setTouchedIndex(null), SELECTION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [touchedIndex]);

  return (
    <View style={styles.chart}>
      <HorizontalTouchArea
        accessible
        role="img"
        aria-label={label}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onTouchFraction={(fraction) =>
          setTouchedIndex(Math.min(points.length - 1, Math.floor(fraction * points.length)))
        }
        style={{ height }}
      >
        <View aria-hidden style={styles.plot}>
          {width > 0 && children({ width, selectedIndex })}
        </View>
        {selectedIndex !== null && (
          <ChartTooltip
            {...points[selectedIndex]}
            fraction={getPointFraction(selectedIndex, points.length)}
          />
        )}
      </HorizontalTouchArea>
      {axis && <AxisLabels {...axis} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6, paddingTop: TOP_PADDING },
  plot: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  middleLabel: { position: 'absolute', width: MIDDLE_LABEL_WIDTH, marginLeft: -MIDDLE_LABEL_WIDTH / 2 },
});
