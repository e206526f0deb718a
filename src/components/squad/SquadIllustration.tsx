import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle } from 'react-native-svg';
import { ILLUSTRATION_FRAME } from '@/components/turf/illustration';
import { TurfView } from '@/components/turf/TurfView';
import { turfColors } from '@/theme/tokens';

/** A 4-3-3 formation, as fractions of the pitch's length and width. The last position is the player's. */
const POSITIONS = [
  [0.05, 0.5],
  [0.27, 0.15],
  [0.23, 0.38],
  [0.23, 0.62],
  [0.27, 0.85],
  [0.53, 0.27],
  [0.45, 0.5],
  [0.53, 0.73],
  [0.74, 0.17],
  [0.74, 0.83],
  [0.78, 0.5],
];

/** Limits the width by the window's height, so that the content below stays visible on a short screen. */
const MAX_WIDTH_TO_WINDOW_HEIGHT_RATIO = 0.27;

export function SquadIllustration() {
  const maxWidth = useWindowDimensions().height * MAX_WIDTH_TO_WINDOW_HEIGHT_RATIO;
  return (
    <View style={[styles.container, { maxWidth }]}>
      <TurfView frame={ILLUSTRATION_FRAME}>
        {POSITIONS.map(([lengthFraction, widthFraction], index) => (
          <Circle
            key={index}
            cx={lengthFraction * ILLUSTRATION_FRAME.width}
            cy={widthFraction * ILLUSTRATION_FRAME.height}
            r={2.3}
            fill={index === POSITIONS.length - 1 ? turfColors.player : turfColors.teammate}
          />
        ))}
      </TurfView>
    </View>
  );
}

const styles = StyleSheet.create({ container: { width: '100%', alignSelf: 'center' } });
