import { parse, toContentString } from 'txml/txml';
import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import { parseRecording } from '@/logic/recording/parseRecording';
import { generateMatch } from '@dev/generator/generateMatch';
import { parseFileContent } from '@test/support/recordingFiles';
import { buildRecording } from '@test/support/recordings';
import { exportGpx } from '../exportGpx';

const match = parseRecording(
  generateMatch({ seed: 4, halfDurationSec: 600, breakDurationSec: 60 }).recording,
  'watch',
);
const pauses = [
  { startT: 200_400, endT: 320_700 },
  { startT: 1_200_000, endT: 1_260_000 },
];

function getStats(recording, trim = null) {
  const { inputKey, sprints, periods, ...stats } = analyzeRecording(recording, { trim }).stats;
  return stats;
}

const exportUntrimmed = (recording, title = 'Game') =>
  exportGpx(recording, { title, trim: null, calories: null });

test.each([
  ['a match', match, null],
  ['pauses', { ...match, pauses }, null],
  ['a trim', { ...match, pauses }, { startT: 62_500, endT: 1_000_300 }],
  ['a trim that starts in a pause', { ...match, pauses }, { startT: 250_000, endT: 900_000 }],
  [
    'device distance',
    {
      ...match,
      locations: match.locations.map((location, index) => ({ ...location, distanceM: index * 1.5 })),
    },
    null,
  ],
  [
    'inaccurate fixes',
    {
      ...match,
      locations: match.locations.map((location, index) => ({
        ...location,
        accuracyM: index % 100 < 40 ? 35 : 5,
      })),
    },
    null,
  ],
  ['positions only', buildRecording({ hasDeviceSpeed: false, bpm: null }), null],
  ['a game without GPS', buildRecording({ hasGps: false, calories: 80 }), null],
  ['a game without samples', buildRecording({ hasGps: false, bpm: null }), null],
])('importing the export of %s gives the same stats', (_, recording, trim) => {
  const expectedStats = getStats(recording, trim);
  const gpx = exportGpx(recording, { title: 'Game', trim, calories: expectedStats.deviceCalories });
  expect(getStats(parseFileContent(gpx))).toEqual(expectedStats);
});

test('keeps the time zone', () => {
  expect(parseFileContent(exportUntrimmed(buildRecording({ timeZone: 'Asia/Tokyo' }))).timeZone).toBe(
    'Asia/Tokyo',
  );
});

test('gives an app that ignores the game extension its heart rate and pauses', () => {
  const recording = buildRecording({ pauses: [{ startT: 100_000, endT: 200_000 }] });
  const plainGpx = exportUntrimmed(recording).replace(/<tp:turfprintGame.*<\/tp:turfprintGame>/s, '');
  expect(getStats(parseFileContent(plainGpx))).toMatchObject({ durationSec: 500, avgHr: 150 });
});

test('holds no position from outside the trim or from a pause', () => {
  const recording = buildRecording({ pauses: [{ startT: 100_000, endT: 200_000 }] });
  const gpx = exportGpx(recording, {
    title: 'Game',
    trim: { startT: 91_000, endT: 209_000 },
    calories: null,
  });
  expect(gpx.match(/<trkpt/g)).toHaveLength(20);
});

test('keeps the title as text', () => {
  const title = `</name><!ENTITY & "Fútbol" ]]> ⚽🥅`;
  const gpx = exportUntrimmed(match, `${title}\u0000`);
  const [nameElement] = parse(gpx, { decodeEntities: true, filter: (node) => node.tagName === 'name' });
  expect(toContentString(nameElement)).toBe(title);
  expect(parseFileContent(gpx).locations).toEqual(match.locations);
});
