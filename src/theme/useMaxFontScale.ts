import { useWindowDimensions } from 'react-native';
import { clamp } from '@/logic/math/statistics';
import { MAX_FONT_SCALE } from './typography';

const MIN_WINDOW_WIDTH = 320;

/** The largest font scale at which a row of each kind of text fits in `MIN_WINDOW_WIDTH`. */
const SCALES_AT_MIN_WIDTH = { label: 1.15, tooltip: 1.05, tab: 1.05, headline: 1 };

/**
 * Returns the `maxFontSizeMultiplier` for text in a row that does not wrap. It grows with the window's width.
 * A 'headline' is 24 pt or more, so it is larger than scaled body text even at a scale of 1.
 */
export function useMaxFontScale(kind: keyof typeof SCALES_AT_MIN_WIDTH): number {
  const { width } = useWindowDimensions();
  return clamp((SCALES_AT_MIN_WIDTH[kind] * width) / MIN_WINDOW_WIDTH, 1, MAX_FONT_SCALE);
}
