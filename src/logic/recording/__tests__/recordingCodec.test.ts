import fc from 'fast-check';
import { generateMatch } from '@dev/generator/generateMatch';
import { damagedRecordingArbitrary } from '@test/support/recordingArbitraries';
import { buildRecording } from '@test/support/recordings';
import { MAX_PAUSE_COUNT, parseRecording } from '../parseRecording';
import { decodeRecording, encodeRecording, MAX_ENCODED_RECORDING_LENGTH } from '../recordingCodec';
import { RecordingError } from '../RecordingError';

const encodedBytes = Buffer.from(encodeRecording(buildRecording({ durationSec: 20 })), 'base64');

test('any parsed recording survives a round trip', () => {
  fc.assert(
    fc.property(damagedRecordingArbitrary, (input) => {
      const recording = parseRecording(input, 'watch');
      expect(decodeRecording(encodeRecording(recording))).toStrictEqual(recording);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('90 minutes at 1 Hz with speed, accuracy and heart rate take at most 64 KB', () => {
  const { recording } = generateMatch({ seed: 1, halfDurationSec: 2400, breakDurationSec: 600 });
  const heartRates = recording.locations.map(({ t }, index) => ({ t, bpm: 140 + (index % 9) }));
  expect(encodeRecording(parseRecording({ ...recording, heartRates }, 'watch')).length).toBeLessThanOrEqual(
    64_000,
  );
});

test.each([3, 6])('the least compressible recording of %i hours fits the length limit', (hourCount) => {
  const samples = Array.from({ length: hourCount * 36_000 }, (_, index) => ({ t: index * 100 }));
  const thinned = parseRecording(
    {
      ...buildRecording({ durationSec: hourCount * 3600, hasGps: false, bpm: null }),
      pauses: Array.from({ length: 2 * MAX_PAUSE_COUNT }, (_, index) => ({
        startT: 1e7 + index * 20,
        endT: 1e7 + index * 20 + 9,
      })),
      heartRates: samples.map(({ t }) => ({ t, bpm: 100 })),
    },
    'watch',
  );
  const extremes = [
    { lat: -90, lon: -90, speedMps: 0, accuracyM: 0, distanceM: 0, bpm: 30 },
    { lat: 90, lon: 90, speedMps: 80, accuracyM: 800, distanceM: 1e6, bpm: 230 },
  ];
  const alternating = thinned.heartRates.map(({ t }, index) => ({
    t: t - (index % 2) * 90,
    ...extremes[index % 2],
  }));
  const recording = parseRecording({ ...thinned, locations: alternating, heartRates: alternating }, 'watch');

  expect(recording.locations.length).toBeGreaterThan(21_000);
  expect(encodeRecording(recording).length).toBeLessThan(MAX_ENCODED_RECORDING_LENGTH);
});

test.each(['', 'abc', 'not base64 at all!!!', 'A'.repeat(MAX_ENCODED_RECORDING_LENGTH + 4)])(
  'a string that is not a recording is refused: %#',
  (track) => expect(() => decodeRecording(track)).toThrow(RecordingError),
);

test('a column that declares more bytes than the track holds is refused', () => {
  const forgedColumn = Buffer.from([0x1a, 0xff, 0xff, 0xff, 0xff, 0x07]);
  expect(() => decodeRecording(Buffer.concat([encodedBytes, forgedColumn]).toString('base64'))).toThrow(
    'exceeds byte length',
  );
});

test('corrupted bytes give a valid recording or a RecordingError', () => {
  const corruption = fc.tuple(fc.nat(encodedBytes.length - 1), fc.nat(255));
  fc.assert(
    fc.property(fc.array(corruption, { minLength: 1, maxLength: 3 }), (corruptions) => {
      const bytes = Buffer.from(encodedBytes);
      for (const [index, byte] of corruptions) bytes[index] = byte;
      let recording;
      try {
        recording = decodeRecording(bytes.toString('base64'));
      } catch (error) {
        return error instanceof RecordingError;
      }
      expect(parseRecording(recording, 'file')).toStrictEqual(recording);
    }),
    { seed: 2, numRuns: 500 },
  );
});
