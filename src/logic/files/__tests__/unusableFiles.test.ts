import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { FitEncoder } from 'fit-file-parser/encoder';
import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import { MAX_RECORDING_SIZE_BYTES } from '@/logic/recording/recording';
import { RecordingError } from '@/logic/recording/RecordingError';
import { buildFit, buildGpx, buildTcx, parseFileContent } from '@test/support/recordingFiles';
import { buildRecording } from '@test/support/recordings';
import { exportGpx } from '../exportGpx';

const recording = buildRecording({
  durationSec: 40,
  calories: 9,
  pauses: [{ startT: 10_000, endT: 20_000 }],
});
const longRecording = buildRecording({ durationSec: 5 * 3600, intervalSec: 600, bpm: null });
const fit = buildFit(recording);
const gpx = buildGpx(recording);
const tcx = buildTcx(recording);
const oversizedBytes = new Uint8Array(MAX_RECORDING_SIZE_BYTES + 1);
const oversizedGzip = gzipSync(oversizedBytes);
const zip = zipSync({ 'game.fit': fit });
const oversizedZip = zipSync({ 'game.fit': oversizedBytes }, { level: 1 });

function understateZipSize(zipBytes) {
  const bytes = Buffer.from(zipBytes);
  bytes.writeUInt32LE(1, bytes.lastIndexOf('PK\x01\x02') + 24);
  return bytes;
}

test.each([
  ['an empty file', '', /empty/],
  ['a photo', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), /isn't a FIT, GPX or TCX/],
  ['KML', '<?xml version="1.0"?><kml><Document/></kml>', /isn't a FIT, GPX or TCX/],
  ['a ZIP archive of two games', zipSync({ 'a.fit': fit, 'b.fit': fit }), /holds 2 files. Unzip it/],
  ['a ZIP archive without a game', zipSync({ 'photo.jpg': fit }), /has no FIT, GPX or TCX/],
  ['a truncated ZIP archive', zip.subarray(0, 200), /damaged or incomplete/],
  ['a ZIP entry of more than 25 MB', oversizedZip, /25 MB limit/],
  ['a ZIP entry that understates its size', understateZipSize(oversizedZip), /25 MB limit/],
  ['UTF-16 text', Buffer.from(`\ufeff${gpx}`, 'utf16le'), /UTF-16/],
  ['GPX without times', gpx.replace(/<time>.*?<\/time>/g, ''), /no points with a time/],
  [
    'an ambiguous date',
    gpx.replace('2026-09-06T10:00:00.000Z', '06/09/2026 10:00'),
    /time .*"06\/09\/2026 10:00"/,
  ],
  ['a decimal comma', gpx.replace(/lat="[^"]+"/, 'lat="51,55"'), /number .*"51,55"/],
  ['a TCX course', tcx.replaceAll('Activities', 'Courses'), /planned route/],
  ['a FIT course', buildFit(recording, { fileType: 6 }), /planned route/],
  ['FIT without an activity', new FitEncoder().close(), /no recorded activity/],
  ['truncated FIT', fit.subarray(0, 500), /damaged or incomplete/],
  ['FIT with a changed byte', fit.map((byte, index) => (index === 200 ? ~byte : byte)), /damaged/],
  ['GPX truncated between points', gpx.slice(0, gpx.lastIndexOf('<trkpt')), /damaged or incomplete/],
  ['truncated TCX', tcx.slice(0, 3000), /damaged or incomplete/],
  ['truncated JSON', JSON.stringify(recording).slice(0, 500), /damaged or incomplete/],
  ['truncated gzip', gzipSync(gpx).subarray(0, 400), /damaged or incomplete/],
  ['an unclosed script element', gpx.replace('<trk>', '<script><trk>'), /damaged/],
  ['100,000 nested elements', `<gpx>${'<a>'.repeat(100_000)}</gpx>`, /damaged/],
  [
    'an entity declaration',
    gpx.replace('?>', '?><!DOCTYPE gpx [<!ENTITY a "a"><!ENTITY b "&a;&a;">]>'),
    /entities/,
  ],
  ['more than 6 hours', buildGpx(longRecording).replace('T15:00', 'T16:01'), /6 hour limit/],
  ['more than 25 MB', oversizedBytes, /25 MB limit/],
  ['gzip of more than 25 MB', oversizedGzip, /25 MB limit/],
  [
    'gzip that understates its size',
    Buffer.concat([oversizedGzip.subarray(0, -4), Buffer.of(1, 0, 0, 0)]),
    /25 MB limit/,
  ],
])('%s is refused with its cause', (_, content, expectedMessage) => {
  expect(() => parseFileContent(content)).toThrow(
    expect.objectContaining({ userMessage: expect.stringMatching(expectedMessage) }),
  );
});

function expectFiniteStatsOrRecordingError(bytes) {
  let parsedRecording;
  try {
    parsedRecording = parseFileContent(bytes);
  } catch (error) {
    expect(error).toBeInstanceOf(RecordingError);
    return;
  }
  const nonFiniteKeys = [];
  JSON.stringify([parsedRecording, analyzeRecording(parsedRecording)], (key, value) => {
    if (typeof value === 'number' && !Number.isFinite(value)) nonFiniteKeys.push(key);
    return value;
  });
  expect(nonFiniteKeys).toEqual([]);
}

const PROPERTY_OPTIONS = { seed: 3, numRuns: 200 };
const insertedBytes = fc.oneof(
  fc.uint8Array({ maxLength: 6 }),
  fc
    .constantFrom('<', '"', '-', '9', 'e308', 'NaN', '<!--', '<![CDATA[', '<style>')
    .map((text) => Buffer.from(text)),
);

test.each([
  ['FIT', fit],
  ['GPX', gpx],
  ['exported GPX', exportGpx(recording, { title: 'Game', trim: null, calories: 9 })],
  ['TCX', tcx],
  ['JSON', JSON.stringify(recording)],
  ['gzip', gzipSync(tcx)],
  ['ZIP', zip],
])('%s with spliced bytes gives finite stats or a RecordingError', (_, content) => {
  const bytes = Buffer.from(content);
  const splice = fc.tuple(fc.noBias(fc.nat(bytes.length)), fc.nat(8), insertedBytes);
  fc.assert(
    fc.property(fc.array(splice, { minLength: 1, maxLength: 3 }), (splices) => {
      const damagedBytes = [...bytes];
      for (const [index, deleteCount, inserted] of splices)
        damagedBytes.splice(index, deleteCount, ...inserted);
      expectFiniteStatsOrRecordingError(Uint8Array.from(damagedBytes));
    }),
    PROPERTY_OPTIONS,
  );
});

test('FIT with changed bytes and a valid checksum gives finite stats or a RecordingError', () => {
  const change = fc.tuple(fc.noBias(fc.integer({ min: 14, max: fit.length - 3 })), fc.nat(255));
  fc.assert(
    fc.property(fc.array(change, { minLength: 1, maxLength: 5 }), (changes) => {
      const bytes = Buffer.from(fit);
      for (const [index, value] of changes) bytes[index] = value;
      bytes.writeUInt16LE(FitEncoder.calculateCRC(bytes.subarray(0, -2)), bytes.length - 2);
      expectFiniteStatsOrRecordingError(bytes);
    }),
    PROPERTY_OPTIONS,
  );
});
