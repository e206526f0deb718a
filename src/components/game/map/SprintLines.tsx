import { Circle, G, Path } from 'react-native-svg';
import { createPathData } from '@/components/turf/turfScene';
import { turfColors } from '@/theme/tokens';
import type { SprintPath } from './layers';

/** Sizes are in hundredths of the frame's width. */
const APPEARANCES = {
  dimmed: { color: turfColors.sprint, opacity: 0.3, lineWidth: 0.3, dotRadius: 0.55 },
  minor: { color: turfColors.sprint, opacity: 0.6, lineWidth: 0.3, dotRadius: 0.6 },
  prominent: { color: turfColors.sprint, opacity: 1, lineWidth: 0.52, dotRadius: 0.95 },
  selected: { color: turfColors.player, opacity: 1, lineWidth: 1, dotRadius: 1.6 },
};
/** The dark outline, as a share of the line's width, keeps a sprint visible on the pale part of the heatmap. */
const OUTLINE_RATIO = 0.4;

interface SprintLineProps {
  path: SprintPath;
  appearance: keyof typeof APPEARANCES;
  unitM: number;
}

function SprintLine({ path: { points }, appearance, unitM }: SprintLineProps) {
  const { color, opacity, lineWidth, dotRadius } = APPEARANCES[appearance];
  const [endX, endY] = points[points.length - 1];
  const line = {
    d: createPathData(points),
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const outline = { stroke: turfColors.turf, strokeOpacity: appearance === 'selected' ? 1 : 0.3 * opacity };
  return (
    <G testID="sprint-line">
      <Path {...line} {...outline} strokeWidth={(1 + 2 * OUTLINE_RATIO) * lineWidth * unitM} />
      <Path {...line} stroke={color} strokeOpacity={opacity} strokeWidth={lineWidth * unitM} />
      <Circle
        {...outline}
        cx={endX}
        cy={endY}
        r={dotRadius * unitM}
        fill={color}
        fillOpacity={opacity}
        strokeWidth={OUTLINE_RATIO * lineWidth * unitM}
      />
    </G>
  );
}

interface SprintLinesProps {
  paths: readonly SprintPath[];
  selectedPath?: SprintPath;
  /** A hundredth of the frame's width. */
  unitM: number;
}

/** SVG lines that end in a dot. The longest sprints, then the selected one, are drawn on top. */
export function SprintLines({ paths, selectedPath, unitM }: SprintLinesProps) {
  const otherPaths = paths
    .filter((path) => path !== selectedPath)
    .sort((a, b) => a.sprint.distanceM - b.sprint.distanceM);
  return (
    <>
      {otherPaths.map((path) => (
        <SprintLine
          key={path.sprint.startT}
          path={path}
          appearance={selectedPath ? 'dimmed' : path.weight}
          unitM={unitM}
        />
      ))}
      {selectedPath && <SprintLine path={selectedPath} appearance="selected" unitM={unitM} />}
    </>
  );
}
