import type { Point } from '@/logic/geo/projection';

export interface PitchSize {
  lengthM: number;
  widthM: number;
}

// Law 1 of the IFAB Laws of the Game, for a 105 × 68 m pitch. Smaller pitches scale them down.
const FULL_SIZE = { lengthM: 105, widthM: 68 };
const PENALTY_AREA_M = { depth: 16.5, width: 40.32 };
const GOAL_AREA_M = { depth: 5.5, width: 18.32 };
const PENALTY_MARK_M = 11;
const CIRCLE_RADIUS_M = 9.15;
const ARC_SEGMENT_COUNT = 40;

function createArc([centerX, centerY]: Point, radius: number, halfAngleRad: number): Point[] {
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const angleRad = halfAngleRad * ((2 * index) / ARC_SEGMENT_COUNT - 1);
    return [centerX + radius * Math.cos(angleRad), centerY + radius * Math.sin(angleRad)];
  });
}

/** Returns the lines of a pitch as polylines, in metres from its top left corner. */
export function createPitchMarkings({ lengthM, widthM }: PitchSize): Point[][] {
  const scale = Math.min(1, lengthM / FULL_SIZE.lengthM, widthM / FULL_SIZE.widthM);
  const middleY = widthM / 2;
  const createArea = ({ depth, width }: typeof GOAL_AREA_M): Point[] => [
    [0, middleY - (width * scale) / 2],
    [depth * scale, middleY - (width * scale) / 2],
    [depth * scale, middleY + (width * scale) / 2],
    [0, middleY + (width * scale) / 2],
  ];
  const penaltyArcHalfAngleRad = Math.acos((PENALTY_AREA_M.depth - PENALTY_MARK_M) / CIRCLE_RADIUS_M);
  const leftEnd = [
    createArea(PENALTY_AREA_M),
    createArea(GOAL_AREA_M),
    createArc([PENALTY_MARK_M * scale, middleY], CIRCLE_RADIUS_M * scale, penaltyArcHalfAngleRad),
  ];
  return [
    [
      [0, 0],
      [lengthM, 0],
      [lengthM, widthM],
      [0, widthM],
      [0, 0],
    ],
    [
      [lengthM / 2, 0],
      [lengthM / 2, widthM],
    ],
    createArc([lengthM / 2, middleY], CIRCLE_RADIUS_M * scale, Math.PI),
    ...leftEnd,
    ...leftEnd.map((line) => line.map(([x, y]): Point => [lengthM - x, y])),
  ];
}
