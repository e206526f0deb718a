import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { clamp } from '@/logic/math/statistics';
import { replaceBreak } from '@/logic/periods/editPeriods';
import { getBreak } from '@/logic/periods/periods';
import type { TimeRange } from '@/logic/recording/timeRange';
import type { SessionEdits } from '@/logic/session/session';

/** The shortest game or period that moving a boundary can leave. */
const MIN_PLAY_MS = 60_000;
const NEW_BREAK_MS = 5 * 60_000;
const MAX_NEW_BREAK_RATIO = 0.1;

export type TimelineEdits = Pick<SessionEdits, 'trim' | 'periods'>;
export type BoundaryName = 'start' | 'breakStart' | 'breakEnd' | 'end';

export interface Boundary {
  name: BoundaryName;
  t: number;
  minT: number;
  maxT: number;
}

export const AUTOMATIC_EDITS: TimelineEdits = { trim: null, periods: null };

export function areEditsEqual(first: TimelineEdits, second: TimelineEdits): boolean {
  const serializeEdits = ({ trim, periods }: TimelineEdits) =>
    JSON.stringify([trim, periods], ['startT', 'endT', 'isRotated']);
  return serializeEdits(first) === serializeEdits(second);
}

/** The limits always include `t`, which can lie outside them in a game shorter than `MIN_PLAY_MS`. */
function createBoundary(name: BoundaryName, t: number, minT: number, maxT: number): Boundary {
  return { name, t, minT: Math.min(t, minT), maxT: Math.max(t, maxT) };
}

/** Returns the boundaries in time order. The start and the end can move past the break, which drops it. */
export function getBoundaries({ range, periods }: GameAnalysis, recordingEndT: number): Boundary[] {
  const earliestT = range.startT + MIN_PLAY_MS;
  const latestT = range.endT - MIN_PLAY_MS;
  const start = createBoundary('start', range.startT, 0, latestT);
  const end = createBoundary('end', range.endT, earliestT, recordingEndT);
  const breakRange = getBreak(periods);
  if (!breakRange) return [start, end];
  return [
    start,
    createBoundary('breakStart', breakRange.startT, earliestT, breakRange.endT),
    createBoundary('breakEnd', breakRange.endT, breakRange.startT, latestT),
    end,
  ];
}

/** Of boundaries at the same time, returns the one on the side of `t`. */
export function findNearestBoundary(boundaries: readonly Boundary[], t: number): Boundary {
  return boundaries.reduce((nearest, boundary) => (t > (nearest.t + boundary.t) / 2 ? boundary : nearest));
}

export function clampToBoundary({ minT, maxT }: Boundary, t: number): number {
  return clamp(Math.round(t / 1000) * 1000, minT, maxT);
}

/** Returns the edits that change when the boundary `name` moves to `t`, which must be within its limits. */
export function moveBoundary(
  analysis: GameAnalysis,
  recordingEndT: number,
  name: BoundaryName,
  t: number,
): Partial<TimelineEdits> {
  const rangeChange = name === 'start' || name === 'breakStart' ? { startT: t } : { endT: t };
  if (name === 'start' || name === 'end') {
    const trim = { ...analysis.range, ...rangeChange };
    return { trim: trim.startT === 0 && trim.endT === recordingEndT ? null : trim };
  }
  const breakRange = getBreak(analysis.periods);
  return breakRange ? { periods: replaceBreak(analysis, { ...breakRange, ...rangeChange }) } : {};
}

/** Returns a break in the middle of `range`, or null when that would leave a period under `MIN_PLAY_MS`. */
export function createDefaultBreak({ startT, endT }: TimeRange): TimeRange | null {
  const breakMs = Math.min(NEW_BREAK_MS, (endT - startT) * MAX_NEW_BREAK_RATIO);
  const periodMs = Math.round((endT - startT - breakMs) / 2000) * 1000;
  return periodMs < MIN_PLAY_MS ? null : { startT: startT + periodMs, endT: endT - periodMs };
}
