import { useId } from 'react';
import { Circle, Defs, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';
import type { Point } from '@/logic/geo/projection';

/** More dots than this would merge into a thick line. */
const MAX_DOT_COUNT = 16;

interface AreaMarksProps {
  positions: readonly Point[];
  /** The y of the area's bottom edge. */
  baselineY: number;
  color: string;
}

/** Joins separate measurements with straight segments, above an area that fades out. */
export function AreaMarks({ positions, baselineY, color }: AreaMarksProps) {
  const gradientId = useId();
  if (positions.length === 0) return null;
  const outline = [
    ...positions,
    [positions[positions.length - 1][0], baselineY],
    [positions[0][0], baselineY],
  ];
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.22} />
          <Stop offset={1} stopColor={color} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Polygon points={outline.join(' ')} fill={`url(#${gradientId})`} />
      <Polyline
        points={positions.join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {positions.length <= MAX_DOT_COUNT &&
        positions.map(([x, y], index) => <Circle key={index} cx={x} cy={y} r={2.5} fill={color} />)}
    </>
  );
}
