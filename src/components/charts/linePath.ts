import type { Point } from '@/logic/geo/projection';

/**
 * Returns SVG path data through `points`, broken at each null. Each curve is level at both ends, so it never
 * passes a measured value. A point between two nulls is a zero-length line, which a round cap draws as a dot.
 */
export function createLinePath(points: readonly (Point | null)[]): string {
  return points
    .map((point, index) => {
      if (!point) return '';
      const previous = points[index - 1];
      const [x, y] = point.map((value) => value.toFixed(1));
      if (!previous) return `M${x},${y}h0`;
      const middleX = ((previous[0] + point[0]) / 2).toFixed(1);
      return `C${middleX},${previous[1].toFixed(1)} ${middleX},${y} ${x},${y}`;
    })
    .join('');
}
