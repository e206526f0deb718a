import { createFrame, getFrameCorners } from './frame';
import type { Frame } from './frame';
import { PITCH_LENGTH_RANGE_M, PITCH_WIDTH_RANGE_M } from './pitchCorners';
import type { LatLon } from '@/logic/geo/latLon';
import { projectToLatLon } from '@/logic/geo/projection';
import { clamp } from '@/logic/math/statistics';
import type { TimeRange } from '@/logic/recording/timeRange';
import type { Track } from '@/logic/track/track';
import { computeExtent, computePrincipalAngleRad, samplePositions } from '@/logic/track/trackShape';
import type { PointColumns } from '@/logic/track/trackShape';

const UNMARKED_ASPECT_RATIO = 3 / 2;
const UNMARKED_MARGIN_RATIO = 1.15;
const MIN_UNMARKED_WIDTH_M = 24;

function fitRectangle(track: Track, points: PointColumns, angleRad: number, tailFraction: number): Frame {
  const along = computeExtent(points, angleRad, tailFraction);
  const across = computeExtent(points, angleRad + Math.PI / 2, tailFraction);
  const [cos, sin] = [Math.cos(angleRad), Math.sin(angleRad)];
  const center = projectToLatLon(track.projection, [
    along.middleM * cos - across.middleM * sin,
    along.middleM * sin + across.middleM * cos,
  ]);
  return createFrame(center, angleRad, along.sizeM, across.sizeM);
}

function samplePlayPositions(track: Track, playRanges: readonly TimeRange[]): PointColumns {
  const points = samplePositions(track, playRanges);
  return points.x.length > 0 ? points : { x: [0], y: [0] };
}

/** Returns a 3:2 frame around the play, with its long axis horizontal. */
export function fitUnmarkedFrame(track: Track, playRanges: readonly TimeRange[]): Frame {
  const points = samplePlayPositions(track, playRanges);
  const frame = fitRectangle(track, points, computePrincipalAngleRad(points), 0.01);
  const extentM = Math.max(frame.width, frame.height * UNMARKED_ASPECT_RATIO);
  const width = Math.max(MIN_UNMARKED_WIDTH_M, extentM * UNMARKED_MARGIN_RATIO);
  return { ...frame, width, height: width / UNMARKED_ASPECT_RATIO };
}

/** Returns a rectangle of a valid pitch size fitted to the play, or no corners without GPS. */
export function suggestPitchCorners({
  track,
  periods,
}: {
  track: Track;
  periods: readonly TimeRange[];
}): LatLon[] {
  if (track.t.length === 0) return [];
  const points = samplePlayPositions(track, periods);
  const frame = fitRectangle(track, points, computePrincipalAngleRad(points), 0.002);
  const width = clamp(frame.width, PITCH_LENGTH_RANGE_M.min + 1, PITCH_LENGTH_RANGE_M.max - 1);
  const height = clamp(
    frame.height,
    PITCH_WIDTH_RANGE_M.min + 1,
    Math.min(width, PITCH_WIDTH_RANGE_M.max) - 1,
  );
  return getFrameCorners({ ...frame, width, height });
}
