import type { TimeRange } from '@/logic/recording/timeRange';
import { getDurationMs } from '@/logic/recording/timeRanges';
import type { Activity } from './activity';
import { createPlannedRouteError } from './fileErrors';
import {
  createNoTimedPointsError,
  findSegmentGaps,
  getTimeRange,
  splitTrackPoints,
  type TrackPoint,
} from './trackPoints';
import {
  deferElementContent,
  findElements,
  parseNumber,
  parseTime,
  parseXmlRoot,
  scanFields,
  type XmlElement,
} from './xml';

/** Watches write a point at least this often while their timer runs. */
const MAX_SAMPLE_INTERVAL_MS = 15_000;

interface Lap {
  tracks: TrackPoint[][];
  timerDurationMs: number;
  calories: number;
}

function readTrack(track: XmlElement): TrackPoint[] {
  const points: TrackPoint[] = [];
  for (const element of findElements(track, 'Trackpoint')) {
    const fields = scanFields(element);
    if (!fields.Time) continue;
    points.push({
      t: parseTime(fields.Time),
      lat: parseNumber(fields.LatitudeDegrees),
      lon: parseNumber(fields.LongitudeDegrees),
      speedMps: parseNumber(fields.Speed),
      distanceM: parseNumber(fields.DistanceMeters),
      // HeartRateBpm is the only child of Trackpoint that has a Value element.
      bpm: parseNumber(fields.Value ?? fields.HeartRateBpm),
    });
  }
  return points;
}

function readLap(lap: XmlElement): Lap {
  const readTotal = (name: string) => parseNumber(findElements(lap, name)[0]?.children.join('')) ?? 0;
  return {
    tracks: findElements(lap, 'Track').map(readTrack),
    timerDurationMs: readTotal('TotalTimeSeconds') * 1000,
    calories: readTotal('Calories'),
  };
}

/**
 * A watch starts a new Track within a lap after a pause. Garmin Connect writes one Track instead, so that a pause
 * shows only as a gap between points that the laps' timer durations leave out. A loss of signal is timed.
 */
function findPauses(laps: Lap[]): TimeRange[] {
  const pauses = laps.flatMap((lap) => findSegmentGaps(lap.tracks));
  const points = laps.flatMap((lap) => lap.tracks.flat()).sort((first, second) => first.t - second.t);
  if (laps.some((lap) => lap.timerDurationMs <= 0)) return pauses;

  let untimedMs = getDurationMs(getTimeRange(points));
  for (const lap of laps) untimedMs -= lap.timerDurationMs;
  for (const pause of pauses) untimedMs -= getDurationMs(pause);
  const pauseStartTimes = new Set(pauses.map((pause) => pause.startT));
  const gaps: TimeRange[] = [];
  for (let index = 1; index < points.length; index++) {
    const startT = points[index - 1].t;
    const endT = points[index].t;
    if (endT - startT > MAX_SAMPLE_INTERVAL_MS && !pauseStartTimes.has(startT)) gaps.push({ startT, endT });
  }
  for (const gap of gaps.sort((first, second) => getDurationMs(second) - getDurationMs(first))) {
    if (getDurationMs(gap) > untimedMs + MAX_SAMPLE_INTERVAL_MS) continue;
    pauses.push(gap);
    untimedMs -= getDurationMs(gap);
  }
  return pauses;
}

export function parseTcx(text: string): Activity {
  const root = parseXmlRoot(deferElementContent(text, 'Trackpoint'));
  const lapsByActivity = findElements(root, 'Activities', 'Activity').map((activity) =>
    findElements(activity, 'Lap').map(readLap),
  );
  if (lapsByActivity.length === 0) throw createPlannedRouteError('TCX must contain an Activity element');
  const pointsByActivity = lapsByActivity.map((laps) => laps.flatMap((lap) => lap.tracks.flat()));
  const points = pointsByActivity.flat();
  if (points.length === 0) throw createNoTimedPointsError();
  return {
    ...getTimeRange(points),
    ...splitTrackPoints(points),
    calories: lapsByActivity.flat().reduce((total, lap) => total + lap.calories, 0),
    pauses: [...findSegmentGaps(pointsByActivity), ...lapsByActivity.flatMap(findPauses)],
  };
}
