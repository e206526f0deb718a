import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from '@/logic/math/statistics';

const ACTIVATION_DISTANCE = 6;
const SCROLL_DISTANCE = 12;

interface HorizontalTouchAreaProps extends ViewProps {
  /** Called on a tap and during a horizontal drag, with the position from 0 (left) to 1 (right). */
  onTouchFraction(fraction: number): void;
}

/** Reports horizontal touch positions, and leaves vertical drags to the enclosing ScrollView. */
export function HorizontalTouchArea({ onTouchFraction, onLayout, ...viewProps }: HorizontalTouchAreaProps) {
  const [width, setWidth] = useState(1);
  const reportTouch = ({ x }: { x: number }) => onTouchFraction(clamp(x / width, 0, 1));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
      .onStart(reportTouch)
      .onUpdate(reportTouch),
    Gesture.Tap().runOnJS(true).maxDistance(SCROLL_DISTANCE).onStart(reportTouch),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={(event) => {
          setWidth(Math.max(1, event.nativeEvent.layout.width));
          onLayout?.(event);
        }}
        {...viewProps}
      />
    </GestureDetector>
  );
}
