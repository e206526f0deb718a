import { randomUUID } from 'node:crypto';
import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';
import { parseRecordingFile } from '@/logic/files/parseRecordingFile';
import type { Recording } from '@/logic/recording/recording';
import { getRecordingRange, subtractRanges } from '@/logic/recording/timeRanges';

/** Returns the locations of each interval between pauses, with their time and heart rate. */
function getSegments(recording: Recording) {
  const bpmByT = new Map(recording.heartRates.map(({ t, bpm }) => [t, bpm]));
  return subtractRanges(getRecordingRange(recording), recording.pauses).map(({ startT, endT }) =>
    recording.locations
      .filter(({ t }) => t >= startT && t <= endT)
      .map((location) => ({
        ...location,
        time: new Date(Date.parse(recording.startedAt) + location.t).toISOString(),
        bpm: bpmByT.get(location.t),
      })),
  );
}

type TimedLocation = ReturnType<typeof getSegments>[number][number];

const formatOptional = (value: number | undefined, format: (value: number) => string) =>
  value === undefined ? '' : format(value);

/** GPX as Strava writes it: positions, times and heart rates. */
export function buildGpx(recording: Recording): string {
  const formatPoint = ({ lat, lon, time, bpm }: TimedLocation) =>
    `<trkpt lat="${lat}" lon="${lon}"><ele>12</ele><time>${time}</time>${formatOptional(
      bpm,
      () =>
        `<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>${bpm}</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>`,
    )}</trkpt>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
<metadata><link href="example.com"><text>Example</text></link><time>2030-01-01T00:00:00Z</time></metadata>
<trk><name>Game</name><type>running</type>
${getSegments(recording)
  .map((points) => `<trkseg>\n${points.map(formatPoint).join('\n')}\n</trkseg>`)
  .join('\n')}
</trk>
</gpx>
`;
}

/** TCX as a Garmin watch writes it: one lap, with a new Track after each pause. */
export function buildTcx(recording: Recording): string {
  const formatPoint = ({ lat, lon, time, bpm, distanceM, speedMps }: TimedLocation) =>
    [
      `<Trackpoint><Time>${time}</Time>`,
      `<Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position>`,
      formatOptional(distanceM, () => `<DistanceMeters>${distanceM}</DistanceMeters>`),
      formatOptional(bpm, () => `<HeartRateBpm><Value>${bpm}</Value></HeartRateBpm>`),
      formatOptional(
        speedMps,
        () => `<Extensions><ns3:TPX><ns3:Speed>${speedMps}</ns3:Speed></ns3:TPX></Extensions>`,
      ),
      '</Trackpoint>',
    ].join('');
  const segments = getSegments(recording);
  const timerSec = segments.reduce(
    (total, points) => total + (points[points.length - 1].t - points[0].t) / 1000,
    0,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2" xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2">
<Activities><Activity Sport="Other"><Id>${recording.startedAt}</Id><Lap StartTime="${recording.startedAt}">
<TotalTimeSeconds>${timerSec}</TotalTimeSeconds><Calories>${recording.calories ?? 0}</Calories>
${segments.map((points) => `<Track>\n${points.map(formatPoint).join('\n')}\n</Track>`).join('\n')}
</Lap><Notes>Game</Notes></Activity></Activities>
</TrainingCenterDatabase>
`;
}

const createField =
  (baseType: FitBaseType, size: number, invalidValue: number) => (number: number, value?: number) => ({
    number,
    size,
    baseType,
    value: value === undefined || Number.isNaN(value) ? invalidValue : Math.round(value),
  });
const uint8 = createField(FitBaseType.Uint8, 1, 0xff);
const uint16 = createField(FitBaseType.Uint16, 2, 0xffff);
const uint32 = createField(FitBaseType.Uint32, 4, 0xffffffff);
const sint32 = createField(FitBaseType.Sint32, 4, 0x7fffffff);

/** A FIT activity with timer events and a session. Times are rounded down to seconds. */
export function buildFit(
  recording: Recording,
  { fileType = 4, hasSession = true, saveDelayMs = 0 } = {},
): Uint8Array {
  const encoder = new FitEncoder();
  const toTimestamp = (t: number) => FitEncoder.toFitTimestamp(new Date(Date.parse(recording.startedAt) + t));
  const writeTimerEvent = (t: number, eventType: number) =>
    encoder.writeMessage(21, [uint32(253, toTimestamp(t)), uint8(0, 0), uint8(1, eventType)], 1);
  const locationsByT = new Map(recording.locations.map((location) => [location.t, location]));
  const bpmByT = new Map(recording.heartRates.map(({ t, bpm }) => [t, bpm]));
  const sampleTimes = [...new Set([...locationsByT.keys(), ...bpmByT.keys()])].sort(
    (first, second) => first - second,
  );
  const range = getRecordingRange(recording);

  encoder.writeMessage(0, [uint8(0, fileType)]);
  for (const { startT, endT } of subtractRanges(range, recording.pauses)) {
    writeTimerEvent(startT, 0);
    for (const t of sampleTimes.filter((sampleT) => sampleT >= startT && sampleT <= endT)) {
      const { lat = NaN, lon = NaN, distanceM = NaN, speedMps = NaN, accuracyM } = locationsByT.get(t) ?? {};
      const position = [sint32(0, (lat * 2 ** 31) / 180), sint32(1, (lon * 2 ** 31) / 180)];
      const motion = [uint32(5, distanceM * 100), uint32(73, speedMps * 1000), uint8(31, accuracyM)];
      encoder.writeMessage(
        20,
        [uint32(253, toTimestamp(t)), ...position, ...motion, uint8(3, bpmByT.get(t))],
        2,
      );
    }
    writeTimerEvent(endT, 4);
  }
  if (hasSession) {
    encoder.writeMessage(18, [
      uint32(2, toTimestamp(0)),
      uint32(7, range.endT + saveDelayMs),
      uint16(11, recording.calories),
    ]);
  }
  return encoder.close();
}

export function parseFileContent(
  content: string | Uint8Array,
  { name = 'game', id = randomUUID() } = {},
): Recording {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return parseRecordingFile({ name, bytes }, { createId: () => id, timeZone: 'Europe/London' });
}
