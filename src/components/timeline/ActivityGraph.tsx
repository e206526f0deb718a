import { memo, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { formatDuration } from '@/logic/format/time';
import type { ActivityLevels } from '@/logic/timeline/activityLevels';
import { type Boundary, clampToBoundary, findNearestBoundary } from '@/logic/timeline/timeline';
import { createStylesHook, useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { getBoundaryColor } from './getBoundaryColor';

const GRAPH_HEIGHT = 92;
/** Keeps the outermost handles inside the touch area and away from the system's edge gestures. */
const PLOT_INSET = spacing.md;
const GRIP_SIZE = { width: 14, height: 34 };
const MIN_BAR_LEVEL = 0.03;
const BAR_WIDTH_RATIO = 0.7;
const ACTIVATION_OFFSET = 4;
const SCROLL_OFFSET = 16;
const SOURCE_LABELS = {
  speed: 'Your pace through',
  heartRate: 'Your heart rate through',
  none: 'Timeline of',
};

interface ActivityGraphProps {
  activity: ActivityLevels;
  recordingEndT: number;
  boundaries: Boundary[];
  /** Called with the moved boundary during a drag, and with null when the drag ends or is cancelled. */
  onDrag(boundary: Boundary | null): void;
  onDrop(boundary: Boundary): void;
}

const ActivityBars = memo(function ActivityBars({ levels }: { levels: number[] }) {
  const { colors } = useTheme();
  const path = levels
    .map((level, index) => `M${index + 0.5},1 v${-Math.max(level, MIN_BAR_LEVEL)}`)
    .join(' ');
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${levels.length || 1} 1`} preserveAspectRatio="none">
      <Path d={path} stroke={colors.accent} strokeWidth={BAR_WIDTH_RATIO} />
    </Svg>
  );
});

/** The whole recording with a handle on each boundary. A drag moves the nearest one, so targets never overlap. */
export function ActivityGraph({ activity, recordingEndT, boundaries, onDrag, onDrop }: ActivityGraphProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [plotWidth, setPlotWidth] = useState(1);
  const [activeBoundary, setActiveBoundary] = useState<Boundary | null>(null);
  const msPerPoint = recordingEndT / plotWidth;
  const getPercent = (t: number) => `${(100 * t) / (recordingEndT || 1)}%` as const;
  const getSpanStyle = (startT: number, endT: number): ViewStyle => ({
    left: getPercent(startT),
    width: getPercent(Math.max(0, endT - startT)),
  });
  const translateBoundary = (boundary: Boundary, translationX: number): Boundary => ({
    ...boundary,
    t: clampToBoundary(boundary, boundary.t + translationX * msPerPoint),
  });

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET])
    .failOffsetY([-SCROLL_OFFSET, SCROLL_OFFSET])
    .onBegin(({ x }) => setActiveBoundary(findNearestBoundary(boundaries, (x - PLOT_INSET) * msPerPoint)))
    .onUpdate(({ translationX }) => activeBoundary && onDrag(translateBoundary(activeBoundary, translationX)))
    .onEnd(({ translationX }, isCompleted) => {
      if (activeBoundary && isCompleted) onDrop(translateBoundary(activeBoundary, translationX));
    })
    .onFinalize(() => {
      setActiveBoundary(null);
      onDrag(null);
    });

  // Consecutive pairs of these times enclose the masked ranges: before the start, the break, after the end.
  const times = [0, ...boundaries.map(({ t }) => t), recordingEndT];
  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        role="img"
        aria-label={`${SOURCE_LABELS[activity.source]} the whole recording, ${formatDuration(recordingEndT / 1000)}.`}
        collapsable={false}
        style={styles.graph}
      >
        <View style={styles.plot} onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width || 1)}>
          <ActivityBars levels={activity.levels} />
          {times.map(
            (t, index) =>
              index % 2 === 0 && (
                <View key={index} style={[styles.mask, getSpanStyle(t, times[index + 1])]} />
              ),
          )}
          {boundaries.map(({ name, t }) => {
            const colorStyle = { backgroundColor: colors[getBoundaryColor(name)] };
            return (
              <View
                key={name}
                testID={`timeline-${name}`}
                style={[styles.handle, colorStyle, { left: getPercent(t) }]}
              >
                <View style={[styles.grip, colorStyle, name === activeBoundary?.name && styles.activeGrip]}>
                  <View style={styles.notch} />
                </View>
              </View>
            );
          })}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  graph: {
    paddingHorizontal: PLOT_INSET,
    paddingVertical: 12,
    borderRadius: radius.picture,
    backgroundColor: colors.background,
  },
  plot: { height: GRAPH_HEIGHT, pointerEvents: 'none' },
  mask: { position: 'absolute', top: 0, bottom: 0, opacity: 0.75, backgroundColor: colors.background },
  handle: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: 2,
    marginLeft: -1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { ...GRIP_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  activeGrip: { transform: [{ scale: 1.25 }] },
  notch: { width: 2, height: 14, borderRadius: 1, backgroundColor: colors.background },
}));
