import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { darkColors, turfColors } from '@/theme/tokens';

const CENTER_COLOR = '#1B3C2A';

/** The green radial gradient behind recap pages and share cards. It fills its parent. */
export function PosterBackdrop() {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} cx={50} cy={38} r={78} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={CENTER_COLOR} />
            <Stop offset={0.5} stopColor={turfColors.turf} />
            <Stop offset={1} stopColor={darkColors.background} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
