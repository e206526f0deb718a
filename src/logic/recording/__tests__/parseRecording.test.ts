import { buildRecording } from '@test/support/recordings';
import { parseRecording, parseWatchJson } from '../parseRecording';
import { MAX_RECORDING_SIZE_BYTES } from '../recording';
import { RecordingError } from '../RecordingError';

const HOUR_MS = 3_600_000;
const header = { ...buildRecording({ hasGps: false, bpm: null }), startedAt: '2026-09-06T10:00:00.000Z' };
const parseWithOverrides = (overrides, source = 'file') =>
  parseRecording({ ...header, ...overrides }, source);
const createLocation = (t, fields = {}) => ({ t, lat: 51.55, lon: -0.03, ...fields });
const getTimes = (samples) => samples.map(({ t }) => t);

describe('the header', () => {
  test('is normalised, and unknown fields are ignored', () => {
    const recording = parseWithOverrides({
      id: header.id.toUpperCase(),
      startedAt: '2026-09-06T11:00:00+01:00',
      device: 'x',
    });
    expect(recording).toStrictEqual(header);
  });

  test.each([null, 42, [], {}, { ...header, id: '../other' }, { ...header, locations: 'none' }])(
    'is refused when it is malformed: %#',
    (input) => expect(() => parseRecording(input, 'watch')).toThrow(RecordingError),
  );

  test('names the invalid field', () => {
    expect(() => parseWithOverrides({ startedAt: 'yesterday' })).toThrow('recording.startedAt');
  });

  test('is refused when it ends before it starts', () => {
    expect(() => parseWithOverrides({ endedAt: '2026-09-06T09:00:00Z' })).toThrow('startedAt <= endedAt');
  });

  test('asks for an update when its version is newer', () => {
    expect(() => parseWithOverrides({ version: 2 })).toThrow(
      expect.objectContaining({ userMessage: expect.stringContaining('Update') }),
    );
  });

  test('falls back to UTC for a malformed time zone', () => {
    expect(parseWithOverrides({ timeZone: null }, 'watch').timeZone).toBe('UTC');
  });

  test.each([0, -5, null, 'many'])('treats calories of %p as missing', (calories) => {
    expect(parseWithOverrides({ calories })).not.toHaveProperty('calories');
  });

  test('is refused when the JSON is truncated', () => {
    expect(() => parseWatchJson(JSON.stringify(header).slice(0, -9))).toThrow(RecordingError);
  });
});

describe('samples', () => {
  test('are sorted and de-duplicated', () => {
    const locations = [2000, 0, 1000, 1000].map((t) => createLocation(t));
    expect(getTimes(parseWithOverrides({ locations }).locations)).toEqual([0, 1000, 2000]);
  });

  test('are thinned to 2 Hz', () => {
    const locations = Array.from({ length: 1000 }, (_, index) => createLocation(index * 100));
    expect(parseWithOverrides({ locations }).locations).toHaveLength(201);
  });

  test('are all kept at 2 Hz with jitter', () => {
    const times = [0, 600, 1000, 1450, 2100, 2500];
    expect(
      getTimes(parseWithOverrides({ locations: times.map((t) => createLocation(t)) }).locations),
    ).toEqual(times);
  });

  test('are dropped when invalid, without losing the recording', () => {
    const locations = [
      null,
      7,
      createLocation(-1),
      createLocation(0, { lat: 91 }),
      createLocation(1000, { lon: '1' }),
      createLocation(2000),
    ];
    expect(getTimes(parseWithOverrides({ locations }).locations)).toEqual([2000]);
  });

  test('lose a negative speed and accuracy', () => {
    const locations = [createLocation(0, { speedMps: -1, accuracyM: -1 })];
    expect(parseWithOverrides({ locations }).locations).toStrictEqual([createLocation(0)]);
  });

  test('keep only heart rates from 30 to 230', () => {
    const heartRates = [0, 29, 30, 230, 231, 255].map((bpm, index) => ({ t: index * 1000, bpm }));
    expect(parseWithOverrides({ heartRates }).heartRates.map(({ bpm }) => bpm)).toEqual([30, 230]);
  });
});

test('pauses are sorted, merged and clipped', () => {
  const pauses = [
    { startT: 590_000, endT: 700_000 },
    { startT: 10, endT: 30 },
    { startT: 20, endT: 40 },
    { startT: 9, endT: 1 },
    null,
  ];
  expect(parseWithOverrides({ pauses }).pauses).toEqual([
    { startT: 10, endT: 40 },
    { startT: 590_000, endT: 600_000 },
  ]);
});

describe('limits', () => {
  const eightHours = {
    endedAt: '2026-09-06T18:00:00.000Z',
    calories: 800,
    locations: [createLocation(0), createLocation(7 * HOUR_MS)],
  };
  const oversizedJson = JSON.stringify(header) + ' '.repeat(MAX_RECORDING_SIZE_BYTES);

  test.each(['file', 'health'])('refuse a %s import over 6 hours', (source) => {
    expect(() => parseWithOverrides(eightHours, source)).toThrow('6 hours');
  });

  test('truncate a watch recording over 6 hours', () => {
    expect(parseWithOverrides(eightHours, 'watch')).toMatchObject({
      endedAt: '2026-09-06T16:00:00.000Z',
      calories: 600,
      locations: [{ t: 0 }],
    });
  });

  test('keep a watch recording over 25 MB', () => {
    expect(parseWatchJson(oversizedJson).id).toBe(header.id);
  });
});
