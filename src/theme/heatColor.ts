import { interpolateRgbBasis } from 'd3-interpolate';
import { heatRamp } from './tokens';

const OPAQUE_LEVEL = 0.38;
const MIN_OPACITY = 0.07;

const interpolateRamp = interpolateRgbBasis(heatRamp);

/** Returns the fill of the contour at `level`, from 0 to 1. Contours stack, so the low levels fade out. */
export function getHeatFill(level: number): { color: string; opacity: number } {
  return { color: interpolateRamp(level), opacity: Math.min(1, MIN_OPACITY + (level / OPAQUE_LEVEL) ** 2) };
}

/** Returns `getHeatFill(level)` as one `rgba()` string, with the opacity scaled by `opacityScale`. */
export function getHeatRgba(level: number, opacityScale = 1): string {
  const { color, opacity } = getHeatFill(level);
  return color.replace('rgb(', 'rgba(').replace(')', `, ${(opacity * opacityScale).toFixed(3)})`);
}
