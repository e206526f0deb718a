import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { TurfOverlayProps } from '@/components/replay/TurfOverlay';
import { getTurfViewBox } from '@/components/turf/turfScene';
import type { Point } from '@/logic/geo/projection';
import { MIN_TARGET_SIZE, radius } from '@/theme/tokens';

interface TurfTapAreaProps extends TurfOverlayProps {
  /** `point` is in the coordinates of `frame`, and `touchRadiusM` is half a touch target. */
  onTap(point: Point, touchRadiusM: number): void;
  children: ReactNode;
}

/** Holds a `TurfView` and its overlays. It owns the measured width, so a layout does not render them again. */
export function TurfTapArea({ frame, aspectRatio, onTap, children }: TurfTapAreaProps) {
  const [viewWidth, setViewWidth] = useState(1);
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MIN_TARGET_SIZE / 4)
    .onStart(({ x, y }) => {
      const viewBox = getTurfViewBox(frame, aspectRatio);
      const metersPerPoint = viewBox.width / viewWidth;
      onTap(
        [viewBox.x + x * metersPerPoint, viewBox.y + y * metersPerPoint],
        (MIN_TARGET_SIZE / 2) * metersPerPoint,
      );
    });
  return (
    <GestureDetector gesture={tapGesture}>
      <View
        collapsable={false}
        onLayout={(event) => setViewWidth(event.nativeEvent.layout.width)}
        style={styles.area}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { overflow: 'hidden', borderRadius: radius.picture } });
