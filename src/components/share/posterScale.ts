import { createContext, useContext } from 'react';
import type { TextStyle, ViewStyle } from 'react-native';

// A poster is the content of a share card or of a recap page. Its lengths are written for a width of 360.

const UNITLESS_PROPERTIES = new Set(['flex', 'flexGrow', 'flexShrink', 'opacity', 'aspectRatio']);

/** The points per poster unit inside a share card; null on a recap page, which follows the system text size. */
export const CardScaleContext = createContext<number | null>(null);

export function useIsInShareCard(): boolean {
  return useContext(CardScaleContext) !== null;
}

export function scaleStyle<Style extends TextStyle | ViewStyle>(style: Style, scale: number): Style {
  const entries = Object.entries(style).map(([property, value]) => [
    property,
    typeof value === 'number' && !UNITLESS_PROPERTIES.has(property) ? value * scale : value,
  ]);
  return Object.fromEntries(entries) as Style;
}

export function usePosterScale(): number {
  return useContext(CardScaleContext) ?? 1;
}

/** Returns a hook that gives `styles` at the scale of the enclosing card. Call it once, at module level. */
export function createPosterStylesHook<Name extends string>(styles: Record<Name, ViewStyle>) {
  return function usePosterStyles() {
    const scale = usePosterScale();
    const entries = Object.entries<ViewStyle>(styles).map(([name, style]) => [
      name,
      scaleStyle(style, scale),
    ]);
    return Object.fromEntries(entries) as Record<Name, ViewStyle>;
  };
}
