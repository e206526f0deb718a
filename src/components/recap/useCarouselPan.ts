import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import type { CarouselPanGesture } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

/** The pan activates only for a horizontal drag of this length, so that a page can scroll vertically. */
const ACTIVATION_OFFSET = 10;
/** In points per second. */
const MAX_SLOW_RELEASE_VELOCITY = 150;

/**
 * Returns the gesture props of a `Carousel` that is as wide as the window. The carousel changes page only on a
 * release with velocity, however long the drag, so a slow release snaps to the nearest page here.
 * `onSnapToItem` must keep its identity between renders.
 */
export function useCarouselPan(pageCount: number, onSnapToItem: (pageIndex: number) => void) {
  const { width } = useWindowDimensions();
  const scrollOffsetValue = useSharedValue(0);
  const onConfigurePanGesture = useCallback(
    (gesture: CarouselPanGesture) => {
      gesture.activeOffsetX([-ACTIVATION_OFFSET, ACTIVATION_OFFSET]);
      gesture.onEnd(({ translationX, velocityX }) => {
        'worklet';
        if (Math.abs(velocityX) > MAX_SLOW_RELEASE_VELOCITY || Math.abs(translationX) < width / 2) return;
        const pageIndex = Math.min(pageCount - 1, Math.max(0, Math.round(-scrollOffsetValue.get() / width)));
        scrollOffsetValue.set(withTiming(-pageIndex * width));
        scheduleOnRN(onSnapToItem, pageIndex);
      });
    },
    [onSnapToItem, pageCount, scrollOffsetValue, width],
  );
  return { scrollOffsetValue, onConfigurePanGesture, onSnapToItem };
}
