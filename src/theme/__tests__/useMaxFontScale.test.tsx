import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useMaxFontScale } from '../useMaxFontScale';

// React Native ignores a maxFontSizeMultiplier under 1, and then scales without a limit.
test.each([
  ['headline', 280, 1],
  ['label', 320, 1.15],
  ['label', 375, 1.35],
  ['label', 700, 1.5],
])('a %s in a window of %d pt scales up to %d', (kind, width, expectedScale) => {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale: 2 } });
  expect(renderHook(() => useMaxFontScale(kind)).result.current).toBeCloseTo(expectedScale);
});
