import type { Point } from '@/logic/geo/projection';
import { CONTOUR_LEVEL_COUNT } from '@/logic/heatmap/contours';
import type { HeatmapContours } from '@/logic/heatmap/thumbnailContours';
import { getHeatFill } from '@/theme/heatColor';
import { turfColors } from '@/theme/tokens';
import { createPitchMarkings } from './pitchMarkings';

const MARGIN_FRACTION = 0.04;
const STRIPE_COUNT = 13;
const LINE_WIDTH_FRACTION = 0.0035;

/** The area to show, in metres. With `isPitch`, it is the pitch and its lines are drawn. */
export interface TurfFrame {
  width: number;
  height: number;
  isPitch: boolean;
}

export interface TurfShape {
  d: string;
  fill: string;
  opacity: number;
  stroke?: string;
  strokeWidth?: number;
}

/** A drawing that renders either as react-native-svg elements or as an SVG document. */
export interface TurfScene {
  viewBox: { x: number; y: number; width: number; height: number };
  shapes: TurfShape[];
}

export function createPathData(points: readonly (readonly number[])[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(2)},${y.toFixed(2)}`).join(' L')}`;
}

/** Returns the box around `frame`, with a margin, widened to `aspectRatio` when one is given. */
export function getTurfViewBox(frame: TurfFrame, aspectRatio?: number): TurfScene['viewBox'] {
  const margin = frame.isPitch ? frame.width * MARGIN_FRACTION : 0;
  const minWidth = frame.width + 2 * margin;
  const minHeight = frame.height + 2 * margin;
  const width = aspectRatio ? Math.max(minWidth, minHeight * aspectRatio) : minWidth;
  const height = aspectRatio ? width / aspectRatio : minHeight;
  return { x: (frame.width - width) / 2, y: (frame.height - height) / 2, width, height };
}

function createGrassShapes({ x, y, width, height }: TurfScene['viewBox']): TurfShape[] {
  const createBand = (left: number, right: number): Point[] => [
    [left, y],
    [right, y],
    [right, y + height],
    [left, y + height],
  ];
  const stripeWidth = width / STRIPE_COUNT;
  const stripes = Array.from({ length: Math.floor(STRIPE_COUNT / 2) }, (_, index) =>
    createBand(x + (2 * index + 1) * stripeWidth, x + (2 * index + 2) * stripeWidth),
  );
  return [
    { d: createPathData(createBand(x, x + width)), fill: turfColors.turf, opacity: 1 },
    { d: stripes.map(createPathData).join(' '), fill: turfColors.stripe, opacity: 1 },
  ];
}

function createHeatShapes(contours: HeatmapContours): TurfShape[] {
  // With fewer levels, each shape is as opaque as the stack of default levels that it replaces.
  const stackSize = (contours.levels[0]?.level ?? 0) * (CONTOUR_LEVEL_COUNT + 1);
  return contours.levels
    .filter(({ polygons }) => polygons.length > 0)
    .map(({ level, polygons }) => {
      const { color, opacity } = getHeatFill(level);
      return {
        d: polygons.flat().map(createPathData).join(' '),
        fill: color,
        opacity: 1 - (1 - opacity) ** stackSize,
      };
    });
}

function createMarkingsShape(frame: TurfFrame): TurfShape {
  return {
    d: createPitchMarkings({ lengthM: frame.width, widthM: frame.height }).map(createPathData).join(' '),
    fill: 'none',
    opacity: turfColors.lineOpacity,
    stroke: turfColors.line,
    strokeWidth: frame.width * LINE_WIDTH_FRACTION,
  };
}

export function createTurfScene(
  frame: TurfFrame,
  contours?: HeatmapContours | null,
  aspectRatio?: number,
): TurfScene {
  const viewBox = getTurfViewBox(frame, aspectRatio);
  const heatShapes = contours ? createHeatShapes(contours) : [];
  const markingShapes = frame.isPitch ? [createMarkingsShape(frame)] : [];
  return { viewBox, shapes: [...createGrassShapes(viewBox), ...heatShapes, ...markingShapes] };
}

export function formatViewBox({ x, y, width, height }: TurfScene['viewBox']): string {
  return `${x} ${y} ${width} ${height}`;
}

export function createSvgDocument({ viewBox, shapes }: TurfScene): string {
  const paths = shapes.map(
    ({ d, fill, opacity, stroke = 'none', strokeWidth = 0 }) =>
      `<path d="${d}" fill="${fill}" fill-rule="evenodd" opacity="${opacity}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${formatViewBox(viewBox)}">${paths.join('')}</svg>`;
}
