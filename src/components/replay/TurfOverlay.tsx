import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { formatViewBox, getTurfViewBox, type TurfFrame } from '@/components/turf/turfScene';

export interface TurfOverlayProps {
  /** `frame` and `aspectRatio` must equal those of the `TurfView` beneath. */
  frame: TurfFrame;
  aspectRatio?: number;
}

/**
 * An SVG layer in metres, to follow a `TurfView` in a View that holds only the two. On a phone, a change
 * inside an Svg rasterizes all of it again, so whatever moves belongs here and not beside the heatmap.
 */
export function TurfOverlay({ frame, aspectRatio, children }: TurfOverlayProps & { children: ReactNode }) {
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width="100%" height="100%" viewBox={formatViewBox(getTurfViewBox(frame, aspectRatio))}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
