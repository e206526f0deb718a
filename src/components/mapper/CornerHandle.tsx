import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { MapProjection } from '@/hooks/mapper/useMapProjection';
import { clamp } from '@/logic/math/statistics';
import { darkColors, radius, spacing } from '@/theme/tokens';
import { type DraftStore, selectVisibleCorners } from './draftStore';

/** The grip's centre lies this far below the corner, so that the thumb on it leaves the corner in view. */
const GRIP_OFFSET = 42;
const TARGET_WIDTH = 48;
const GRIP_SIZE = 32;
const MAX_GRIP_FONT_SCALE = 1.3;
const RING_SIZE = 18;
const ACTIVATION_DISTANCE = 2;

interface CornerHandleProps {
  index: number;
  draftStore: DraftStore;
  projection: MapProjection;
  mapSize: { width: number; height: number };
}

/** The drag keeps the grip inside the map, where it can be dragged again. */
function createDragGesture({ index, draftStore, projection, mapSize }: CornerHandleProps) {
  const { selectCorner, dragCorner, endDrag } = draftStore.getState();
  return Gesture.Pan()
    .withTestId(`corner-${index + 1}`)
    .runOnJS(true)
    .minDistance(ACTIVATION_DISTANCE)
    .onStart(() => selectCorner(index))
    .onUpdate(({ translationX, translationY }) => {
      const start = projection.getPoint(draftStore.getState().corners[index]);
      const x = clamp(start.x + translationX, 0, mapSize.width);
      const y = clamp(start.y + translationY, 0, Math.max(start.y, mapSize.height - GRIP_OFFSET));
      dragCorner(index, projection.getCoordinate({ x, y }));
    })
    .onEnd(() => endDrag(index));
}

/** A ring on a corner of the pitch, and the grip that moves it. A drag renders only the handle that moves. */
export function CornerHandle({ index, draftStore, projection, mapSize }: CornerHandleProps) {
  const point = projection.getPoint(useStore(draftStore, (state) => selectVisibleCorners(state)[index]));
  const isSelected = useStore(draftStore, ({ selection }) => selection === 'all' || selection === index);
  const dragGesture = useMemo(
    () => createDragGesture({ index, draftStore, projection, mapSize }),
    [index, draftStore, projection, mapSize],
  );

  const cornerNumber = index + 1;
  const color = isSelected ? darkColors.accent : darkColors.textPrimary;
  const transform = [{ translateX: point.x }, { translateY: point.y }];
  return (
    <GestureDetector gesture={dragGesture}>
      <View
        testID={`corner-${cornerNumber}-handle`}
        collapsable={false}
        style={[styles.anchor, { transform }]}
      >
        <Touchable
          role="radio"
          label={`Corner ${cornerNumber}`}
          aria-checked={isSelected}
          onPress={() => draftStore.getState().selectCorner(index)}
          style={styles.target}
        >
          <View testID={`corner-${cornerNumber}-ring`} style={[styles.ring, { borderColor: color }]} />
          <View style={[styles.stem, { backgroundColor: color }]} />
          <View testID={`corner-${cornerNumber}-grip`} style={[styles.grip, { backgroundColor: color }]}>
            <AppText variant="figureSmall" maxFontSizeMultiplier={MAX_GRIP_FONT_SCALE} style={styles.number}>
              {cornerNumber}
            </AppText>
          </View>
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: -TARGET_WIDTH / 2, top: -RING_SIZE / 2 },
  target: { width: TARGET_WIDTH, alignItems: 'center', paddingBottom: spacing.sm },
  ring: { width: RING_SIZE, height: RING_SIZE, borderRadius: radius.pill, borderWidth: 2 },
  stem: { width: 2, height: GRIP_OFFSET - (RING_SIZE + GRIP_SIZE) / 2 },
  number: { color: darkColors.onAccent },
  grip: {
    width: GRIP_SIZE,
    height: GRIP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    boxShadow: `0 1px 4px ${darkColors.scrim}`,
  },
});
