import type { Activity } from './activity';
import {
  createNoTimedPointsError,
  findSegmentGaps,
  getTimeRange,
  splitTrackPoints,
  type TrackPoint,
} from './trackPoints';
import { collectFields, findElements, parseNumber, parseTime, parseXmlRoot, type XmlElement } from './xml';

function readSegment(segment: XmlElement): TrackPoint[] {
  const points: TrackPoint[] = [];
  for (const element of findElements(segment, 'trkpt')) {
    const fields = collectFields(element);
    if (!fields.time) continue;
    points.push({
      t: parseTime(fields.time),
      lat: parseNumber(element.attributes.lat),
      lon: parseNumber(element.attributes.lon),
      speedMps: parseNumber(fields.speed),
      accuracyM: parseNumber(fields.hAcc),
      distanceM: parseNumber(fields.distance),
      bpm: parseNumber(fields.hr ?? fields.heartrate),
    });
  }
  return points;
}

/** Reads the element in which `exportGpx` writes the fields that GPX lacks. */
function readGameExtension(game: XmlElement): Omit<Activity, 'locations'> {
  const readTime = (element: XmlElement, name: string) => parseTime(element.attributes[name] ?? '');
  const readRange = (element: XmlElement) => ({
    startT: readTime(element, 'start'),
    endT: readTime(element, 'end'),
  });
  return {
    ...readRange(game),
    timeZone: game.attributes.timeZone ?? undefined,
    calories: parseNumber(game.attributes.calories),
    pauses: findElements(game, 'pause').map(readRange),
    heartRates: findElements(game, 'heartRate').map((element) => ({
      t: readTime(element, 'time'),
      bpm: parseNumber(element.attributes.bpm) ?? 0,
    })),
  };
}

export function parseGpx(text: string): Activity {
  const root = parseXmlRoot(text);
  const segments = findElements(root, 'trk', 'trkseg').map(readSegment);
  const points = segments.flat();
  const samples = splitTrackPoints(points);
  const [game] = findElements(root, 'extensions', 'turfprintGame');
  if (game) return { ...samples, ...readGameExtension(game) };
  if (points.length === 0) throw createNoTimedPointsError();
  return { ...samples, ...getTimeRange(points), pauses: findSegmentGaps(segments) };
}
