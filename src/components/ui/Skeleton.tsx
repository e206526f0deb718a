import { useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';

interface SkeletonProps {
  height?: number;
  width?: DimensionValue;
  aspectRatio?: number;
}

/** A pulsing block that replaces loading content. Reanimated stops the pulse under reduced motion. */
export function Skeleton({ height, width = '100%', aspectRatio }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[
        styles.block,
        { height, width, aspectRatio, backgroundColor: colors.surfaceRaised },
        pulseStyle,
      ]}
    />
  );
}

/** A column of skeletons, which a screen reader announces as `label`. */
export function SkeletonList({ label, heights }: { label: string; heights: number[] }) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ block: { borderRadius: radius.picture }, list: { gap: 12 } });
