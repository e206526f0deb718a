import type { Point } from '@/logic/geo/projection';
import { clamp } from '@/logic/math/statistics';

function getDistanceToSegment([x, y]: Point, [startX, startY]: Point, [endX, endY]: Point): number {
  const [dx, dy] = [endX - startX, endY - startY];
  const fraction = clamp(((x - startX) * dx + (y - startY) * dy) / (dx * dx + dy * dy || 1), 0, 1);
  return Math.hypot(x - startX - fraction * dx, y - startY - fraction * dy);
}

/** Returns the path that passes nearest to `point`, or undefined when none passes within `maxDistance`. */
export function findNearestPath<Path extends { points: readonly Point[] }>(
  paths: readonly Path[],
  point: Point,
  maxDistance: number,
): Path | undefined {
  const distances = paths.map(({ points }) =>
    Math.min(...points.map((start, index) => getDistanceToSegment(point, start, points[index + 1] ?? start))),
  );
  return paths[distances.indexOf(Math.min(maxDistance, ...distances))];
}
