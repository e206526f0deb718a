import { type ReactNode, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { HeatmapContours } from '@/logic/heatmap/thumbnailContours';
import { radius, turfColors } from '@/theme/tokens';
import { createTurfScene, formatViewBox, getTurfViewBox, type TurfFrame } from './turfScene';

interface TurfViewProps {
  /** What a screen reader says; omit it for a decoration. */
  label?: string;
  frame: TurfFrame;
  contours?: HeatmapContours | null;
  /** Defaults to the proportions of `frame`. */
  aspectRatio?: number;
  style?: StyleProp<ViewStyle>;
  /** SVG elements in the coordinates of `frame`, drawn on top. */
  children?: ReactNode;
}

/** Turf with optional pitch lines and heatmap, as wide as its parent. */
export function TurfView({ label, frame, contours, aspectRatio, style, children }: TurfViewProps) {
  const { width, height, isPitch } = frame;
  const viewBox = getTurfViewBox(frame, aspectRatio);
  const paths = useMemo(
    () =>
      createTurfScene({ width, height, isPitch }, contours, aspectRatio).shapes.map((shape, index) => (
        <Path key={index} fillRule="evenodd" {...shape} />
      )),
    [width, height, isPitch, contours, aspectRatio],
  );
  const accessibility =
    label === undefined
      ? { 'aria-hidden': true }
      : ({ accessible: true, role: 'img', 'aria-label': label } as const);
  return (
    <View {...accessibility} style={[styles.turf, { aspectRatio: viewBox.width / viewBox.height }, style]}>
      <Svg width="100%" height="100%" viewBox={formatViewBox(viewBox)} style={StyleSheet.absoluteFill}>
        {paths}
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  turf: { width: '100%', overflow: 'hidden', borderRadius: radius.picture, backgroundColor: turfColors.turf },
});
