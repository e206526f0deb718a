import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { clamp } from '@/logic/math/statistics';
import type { ViewPoint } from '@/services/map/mapView';
import { ColorSchemeContext } from '@/theme/theme';
import { darkColors, radius } from '@/theme/tokens';

/** The grip's centre lies this far below the corner, so that the thumb on it leaves the corner in view. */
const GRIP_OFFSET = 42;
const TARGET_SIZE = 52;
const GRIP_SIZE = 32;
const RING_SIZE = 18;
const ACTIVATION_DISTANCE = 2;

interface CornerHandleProps {
  number: number;
  /** The position of the corner itself. */
  point: ViewPoint;
  /** The position of the corner before the current drag. */
  restingPoint: ViewPoint;
  mapSize: { width: number; height: number };
  isSelected: boolean;
  onSelect(): void;
  onDrag(point: ViewPoint): void;
  onDragEnd(): void;
}

/** A ring on a corner of the pitch, and the grip that moves it. */
export function CornerHandle(props: CornerHandleProps) {
  const { number, point, restingPoint, mapSize, isSelected, onSelect, onDrag, onDragEnd } = props;
  const dragGesture = Gesture.Pan()
    .withTestId(`corner-${number}`)
    .runOnJS(true)
    .minDistance(ACTIVATION_DISTANCE)
    .onStart(onSelect)
    .onUpdate(({ translationX, translationY }) =>
      onDrag({
        x: clamp(restingPoint.x + translationX, 0, mapSize.width),
        y: clamp(restingPoint.y + translationY, 0, Math.max(restingPoint.y, mapSize.height - GRIP_OFFSET)),
      }),
    )
    .onEnd(onDragEnd);

  const color = isSelected ? darkColors.accent : darkColors.textPrimary;
  const transform = [{ translateX: point.x }, { translateY: point.y }];
  return (
    <ColorSchemeContext value="dark">
      <View style={[styles.pointer, { transform }]}>
        <View testID={`corner-${number}-ring`} style={[styles.ring, { borderColor: color }]} />
        <View style={[styles.stem, { backgroundColor: color }]} />
      </View>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={[styles.anchor, { transform }]}>
          <Touchable
            role="radio"
            label={`Corner ${number}`}
            aria-checked={isSelected}
            onPress={onSelect}
            style={styles.target}
          >
            <View style={[styles.grip, { backgroundColor: color }]}>
              <AppText variant="figureSmall" color="onAccent">
                {number}
              </AppText>
            </View>
          </Touchable>
        </View>
      </GestureDetector>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  pointer: {
    position: 'absolute',
    left: -RING_SIZE / 2,
    top: -RING_SIZE / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  ring: { width: RING_SIZE, height: RING_SIZE, borderRadius: radius.pill, borderWidth: 2 },
  stem: { width: 2, height: GRIP_OFFSET - RING_SIZE },
  anchor: { position: 'absolute', left: -TARGET_SIZE / 2, top: GRIP_OFFSET - TARGET_SIZE / 2 },
  target: { width: TARGET_SIZE, height: TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  grip: {
    width: GRIP_SIZE,
    height: GRIP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    boxShadow: `0 1px 4px ${darkColors.scrim}`,
  },
});
