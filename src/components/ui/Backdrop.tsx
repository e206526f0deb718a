import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/theme/theme';
import { darkColors } from '@/theme/tokens';

const WIDTH = 430;
const HEIGHT = 280;

/** The glow and centre-circle arc behind the top of each screen. */
export function Backdrop() {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMaxYMin slice"
      >
        <Defs>
          <RadialGradient id={gradientId} cx={WIDTH / 2} cy={0} r={HEIGHT} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={darkColors.accent} stopOpacity={0.12} />
            <Stop offset={1} stopColor={darkColors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
        <Circle
          cx={WIDTH}
          cy={0}
          r={150}
          fill="none"
          stroke={colors.accent}
          strokeOpacity={0.08}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
