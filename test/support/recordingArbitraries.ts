import fc from 'fast-check';
import { buildRecording, DEFAULT_CENTER } from './recordings';

const header = buildRecording({ hasGps: false, bpm: null });

const createDamagedNumber = (min: number, max: number) =>
  fc.oneof(
    {
      weight: 12,
      arbitrary: fc.integer({ min: 0, max: 1e6 }).map((step) => min + ((max - min) * step) / 1e6),
    },
    fc.double(),
    fc.constantFrom(undefined, null, 0, -0, -1, 90, -180, '7'),
  );

const time = createDamagedNumber(0, 60_000);

/** Inputs for `parseRecording` with a valid header, and samples that are unordered, extreme or wrongly typed. */
export const damagedRecordingArbitrary = fc
  .record({
    calories: createDamagedNumber(0, 2000),
    pauses: fc.array(fc.record({ startT: time, endT: time }), { maxLength: 3 }),
    locations: fc.array(
      fc.record({
        t: time,
        lat: createDamagedNumber(DEFAULT_CENTER.lat, DEFAULT_CENTER.lat + 0.0001),
        lon: createDamagedNumber(DEFAULT_CENTER.lon, DEFAULT_CENTER.lon + 0.0001),
        speedMps: createDamagedNumber(0, 13),
        accuracyM: createDamagedNumber(0, 22),
        distanceM: createDamagedNumber(0, 500),
      }),
      { maxLength: 80, size: 'max' },
    ),
    heartRates: fc.array(fc.record({ t: time, bpm: createDamagedNumber(0, 255) })),
    endedAt: fc.constantFrom(header.startedAt, header.endedAt, header.endedAt, header.endedAt),
  })
  .map((fields) => ({ ...header, ...fields }));
