import { format } from 'date-fns';
import { computeHeartRateSpans } from '@/logic/cardio/heartRateSpans';
import type { HeartRateSample, LocationSample, Recording } from '@/logic/recording/recording';
import type { TimeRange } from '@/logic/recording/timeRange';
import { clipRanges, getTrimmedRange } from '@/logic/recording/timeRanges';

export interface GpxExportOptions {
  title: string;
  /** Samples outside it are left out of the file. */
  trim: TimeRange | null;
  /** The device's calories within `trim`. */
  calories: number | null;
}

const NAMESPACES = [
  'xmlns="http://www.topografix.com/GPX/1/1"',
  'xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"',
  'xmlns:tp="urn:turfprint:gpx:1"',
].join(' ');

/** Other apps read heart rate only from track points, so each point repeats a sample up to this old. */
const MAX_HEART_RATE_AGE_MS = 15_000;

/** Also removes the control characters that XML 1.0 cannot represent. */
function escapeXml(text: string): string {
  return text
    .replace(/[^\t\n\r\x20-\ufffd]/g, '')
    .replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatElement(name: string, content: string | number | undefined): string {
  return content === undefined || content === '' ? '' : `<${name}>${content}</${name}>`;
}

/** An earlier sample that still holds at the start of `range` moves to that start. */
function cropHeartRates(heartRates: HeartRateSample[], range: TimeRange): HeartRateSample[] {
  return computeHeartRateSpans(heartRates, [range]).map(({ startT, bpm }) => ({ t: startT, bpm }));
}

function formatTrackPoint(location: LocationSample, time: string, bpm: number | undefined): string {
  const garminFields = formatElement('gpxtpx:hr', bpm) + formatElement('gpxtpx:speed', location.speedMps);
  const extensions =
    formatElement('gpxtpx:TrackPointExtension', garminFields) +
    formatElement('tp:hAcc', location.accuracyM) +
    formatElement('tp:distance', location.distanceM);
  return `<trkpt lat="${location.lat}" lon="${location.lon}"><time>${time}</time>${formatElement('extensions', extensions)}</trkpt>`;
}

/** Starts a new segment after each pause. */
function formatTrackSegments(
  { locations, heartRates, pauses }: Pick<Recording, 'locations' | 'heartRates' | 'pauses'>,
  formatTime: (t: number) => string,
): string[] {
  const segments: string[][] = [[]];
  let pauseIndex = 0;
  let heartRateIndex = -1;
  for (const location of locations) {
    for (; location.t > pauses[pauseIndex]?.startT; pauseIndex++) segments.push([]);
    while (heartRates[heartRateIndex + 1]?.t <= location.t) heartRateIndex++;
    const heartRate = heartRates[heartRateIndex];
    const bpm = heartRate && location.t - heartRate.t <= MAX_HEART_RATE_AGE_MS ? heartRate.bpm : undefined;
    segments[segments.length - 1].push(formatTrackPoint(location, formatTime(location.t), bpm));
  }
  return segments
    .filter((points) => points.length > 0)
    .map((points) => `<trkseg>\n${points.join('\n')}\n</trkseg>`);
}

/**
 * Writes GPX 1.1. The `turfprintGame` extension holds what GPX cannot: the exact bounds and pauses, the calories,
 * and heart rates at their own times, also for a game without GPS.
 */
export function exportGpx(recording: Recording, { title, trim, calories }: GpxExportOptions): string {
  const range = getTrimmedRange(recording, trim);
  const recordingStartMs = Date.parse(recording.startedAt);
  const formatTime = (t: number) => new Date(recordingStartMs + t).toISOString();
  const formatRange = ({ startT, endT }: TimeRange) =>
    `start="${formatTime(startT)}" end="${formatTime(endT)}"`;
  const pauses = clipRanges(recording.pauses, range);
  const heartRates = cropHeartRates(recording.heartRates, range);
  // A fix taken during a pause counts toward nothing, and can show where the player went.
  const isInPause = (t: number) => pauses.some((pause) => t > pause.startT && t < pause.endT);
  const locations = recording.locations.filter(
    ({ t }) => t >= range.startT && t <= range.endT && !isInPause(t),
  );
  const caloriesAttribute = calories === null ? '' : ` calories="${calories}"`;

  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="Turfprint" ${NAMESPACES}>`,
    `<metadata><time>${formatTime(range.startT)}</time></metadata>`,
    `<trk><name>${escapeXml(title)}</name><type>soccer</type>`,
    ...formatTrackSegments({ locations, heartRates, pauses }, formatTime),
    '</trk>',
    '<extensions>',
    `<tp:turfprintGame ${formatRange(range)} timeZone="${escapeXml(recording.timeZone)}"${caloriesAttribute}>`,
    ...pauses.map((pause) => `<tp:pause ${formatRange(pause)}/>`),
    ...heartRates.map(({ t, bpm }) => `<tp:heartRate time="${formatTime(t)}" bpm="${bpm}"/>`),
    '</tp:turfprintGame>',
    '</extensions>',
    '</gpx>\n',
  ].join('\n');
}

export function getGpxFileName(startedAt: string): string {
  return `turfprint-${format(startedAt, 'yyyy-MM-dd-HHmm')}.gpx`;
}
