import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { darkColors, radius, turfColors } from '@/theme/tokens';
import { createPosterStylesHook } from './posterScale';

export const POSTER_TURF_ASPECT_RATIO = 3 / 2;

/** A rounded border that separates a `TurfView` from the poster's green background. */
export function PosterFrame({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.frame, style]}>{children}</View>;
}

const useStyles = createPosterStylesHook({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.picture,
    borderWidth: 1,
    borderColor: darkColors.border,
    backgroundColor: turfColors.turf,
  },
});
