import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { TurfFrame } from '@/components/turf/turfScene';
import { AppText } from '@/components/ui/AppText';
import type { Point } from '@/logic/geo/projection';
import { darkColors, radius, spacing, turfColors } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';

const LEGEND_MARKER_SIZE = 14;

/** SVG circles at `position`. Their outer diameter is 4.7 times `unit`. */
export function AveragePositionMarker({ position: [cx, cy], unit }: { position: Point; unit: number }) {
  return (
    <>
      <Circle
        cx={cx}
        cy={cy}
        r={2.1 * unit}
        fill={turfColors.turf}
        stroke={turfColors.line}
        strokeWidth={0.5 * unit}
      />
      <Circle cx={cx} cy={cy} r={0.9 * unit} fill={turfColors.player} />
    </>
  );
}

/** Names the marker, in the corner of the turf that is farthest from `position`. */
export function AveragePositionLegend({ position: [x, y], frame }: { position: Point; frame: TurfFrame }) {
  const maxFontScale = useMaxFontScale('label');
  const cornerStyle = [
    x < frame.width / 2 ? styles.right : styles.left,
    y < frame.height / 2 ? styles.bottom : styles.top,
  ];
  return (
    <View aria-hidden style={[styles.legend, cornerStyle]}>
      <Svg width={LEGEND_MARKER_SIZE} height={LEGEND_MARKER_SIZE} viewBox="-2.5 -2.5 5 5">
        <AveragePositionMarker position={[0, 0]} unit={1} />
      </Svg>
      <AppText variant="caption" maxFontSizeMultiplier={maxFontScale} style={styles.text}>
        Avg position
      </AppText>
    </View>
  );
}

// Turf is dark in both themes.
const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingVertical: 2,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: darkColors.scrim,
  },
  top: { top: 6 },
  bottom: { bottom: 6 },
  left: { left: 6 },
  right: { right: 6 },
  text: { color: darkColors.textPrimary },
});
