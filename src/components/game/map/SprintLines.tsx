import { Circle, G, Path } from 'react-native-svg';
import { createPathData } from '@/components/turf/turfScene';
import { turfColors } from '@/theme/tokens';
import type { SprintPath } from './layers';

/** Only this many of the longest sprints are drawn at full weight, so that the heatmap shows through 40. */
const PROMINENT_SPRINT_COUNT = 10;

/** Sizes are in hundredths of the frame's width. */
const APPEARANCES = {
  dimmed: { color: turfColors.sprint, opacity: 0.3, lineWidth: 0.3, dotRadius: 0.55 },
  minor: { color: turfColors.sprint, opacity: 0.6, lineWidth: 0.3, dotRadius: 0.6 },
  prominent: { color: turfColors.sprint, opacity: 1, lineWidth: 0.52, dotRadius: 0.95 },
  selected: { color: turfColors.player, opacity: 1, lineWidth: 1, dotRadius: 1.6 },
};
const OUTLINE_WIDTH = 0.4;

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
      <Path {...line} {...outline} strokeWidth={(lineWidth + 2 * OUTLINE_WIDTH * lineWidth) * unitM} />
      <Path {...line} stroke={color} strokeOpacity={opacity} strokeWidth={lineWidth * unitM} />
      <Circle
        {...outline}
        cx={endX}
        cy={endY}
        r={dotRadius * unitM}
        fill={color}
        fillOpacity={opacity}
        strokeWidth={OUTLINE_WIDTH * lineWidth * unitM}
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
  function getAppearance(index: number) {
    if (selectedPath) return 'dimmed';
    return index >= paths.length - PROMINENT_SPRINT_COUNT ? 'prominent' : 'minor';
  }
  return (
    <>
      {otherPaths.map((path, index) => (
        <SprintLine key={path.sprint.startT} path={path} appearance={getAppearance(index)} unitM={unitM} />
      ))}
      {selectedPath && <SprintLine path={selectedPath} appearance="selected" unitM={unitM} />}
    </>
  );
}
