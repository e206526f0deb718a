import { fromByteArray, toByteArray } from 'base64-js';
import { PbfReader, PbfWriter } from 'pbf';
import { createDamagedRecordingError, parseRecording } from './parseRecording';
import type { Recording } from './recording';
import { MAX_SAMPLE_COUNT, SAMPLE_SCALES } from './samples';

export const MAX_ENCODED_RECORDING_LENGTH = 900_000;

/** Protocol buffer field numbers. The header is JSON; every other field is a packed column of deltas. */
const FIELDS = {
  header: 1,
  locationIntervals: 2,
  lat: 3,
  lon: 4,
  speedMps: 5,
  accuracyM: 6,
  distanceM: 7,
  heartRateIntervals: 8,
  bpm: 9,
};
const OPTIONAL_COLUMNS = ['speedMps', 'accuracyM', 'distanceM'] as const;
const MISSING_VALUE = -1;

function computeDeltas(values: readonly number[]): number[] {
  return values.map((value, index) => (index === 0 ? value : value - values[index - 1]));
}

function accumulateDeltasInPlace(deltas: number[]): number[] {
  for (let index = 1; index < deltas.length; index++) deltas[index] += deltas[index - 1];
  return deltas;
}

/** Encodes a recording from `parseRecording` without loss, as base64. */
export function encodeRecording({ locations, heartRates, ...header }: Recording): string {
  const writer = new PbfWriter();
  const writeColumn = (field: number, values: number[]) =>
    writer.writePackedSVarint(field, computeDeltas(values));

  writer.writeStringField(FIELDS.header, JSON.stringify(header));
  writeColumn(FIELDS.locationIntervals, computeDeltas(locations.map(({ t }) => t)));
  for (const name of ['lat', 'lon'] as const) {
    writeColumn(
      FIELDS[name],
      locations.map((sample) => Math.round(sample[name] * SAMPLE_SCALES.degrees)),
    );
  }
  for (const name of OPTIONAL_COLUMNS) {
    const values = locations.map(({ [name]: value }) =>
      value === undefined ? MISSING_VALUE : Math.round(value * SAMPLE_SCALES[name]),
    );
    if (values.some((value) => value !== MISSING_VALUE)) writeColumn(FIELDS[name], values);
  }
  writeColumn(FIELDS.heartRateIntervals, computeDeltas(heartRates.map(({ t }) => t)));
  writeColumn(
    FIELDS.bpm,
    heartRates.map(({ bpm }) => bpm),
  );
  return fromByteArray(writer.finish());
}

/** Checks the declared length first: pbf would read a forged one past the end of the buffer. */
function readColumn(reader: PbfReader): number[] {
  const end = reader.readPackedEnd();
  if (end > reader.length) throw new RangeError(`column end ${end} exceeds byte length ${reader.length}`);
  const deltas: number[] = [];
  while (reader.pos < end) deltas.push(reader.readSVarint());
  if (deltas.length > MAX_SAMPLE_COUNT) {
    throw new RangeError(`column length must be at most ${MAX_SAMPLE_COUNT}, received ${deltas.length}`);
  }
  return accumulateDeltasInPlace(deltas);
}

function readUnvalidatedRecording(bytes: Uint8Array): unknown {
  const reader = new PbfReader(bytes);
  const columns = new Map<number, number[]>();
  if (reader.nextField() !== FIELDS.header) throw new RangeError('first field must be the header');
  const header: unknown = JSON.parse(reader.readString());
  for (let field = reader.nextField(); field > 0; field = reader.nextField()) {
    if (field <= FIELDS.bpm) columns.set(field, readColumn(reader));
  }

  const getColumn = (field: number) => columns.get(field) ?? [];
  const [lats, lons, bpms] = [FIELDS.lat, FIELDS.lon, FIELDS.bpm].map(getColumn);
  const [speeds, accuracies, distances] = OPTIONAL_COLUMNS.map((name) => getColumn(FIELDS[name]));
  // A missing value becomes negative or NaN, and parseRecording drops both.
  const locations = accumulateDeltasInPlace(getColumn(FIELDS.locationIntervals)).map((t, index) => ({
    t,
    lat: lats[index] / SAMPLE_SCALES.degrees,
    lon: lons[index] / SAMPLE_SCALES.degrees,
    speedMps: speeds[index] / SAMPLE_SCALES.speedMps,
    accuracyM: accuracies[index] / SAMPLE_SCALES.accuracyM,
    distanceM: distances[index] / SAMPLE_SCALES.distanceM,
  }));
  const heartRates = accumulateDeltasInPlace(getColumn(FIELDS.heartRateIntervals)).map((t, index) => ({
    t,
    bpm: bpms[index],
  }));
  return { ...(header as object), locations, heartRates };
}

/** Decodes and validates an untrusted string in time linear in its length, or throws `RecordingError`. */
export function decodeRecording(track: string): Recording {
  if (track.length > MAX_ENCODED_RECORDING_LENGTH) {
    throw createDamagedRecordingError(
      `track.length must be at most ${MAX_ENCODED_RECORDING_LENGTH}, received ${track.length}`,
    );
  }
  let input: unknown;
  try {
    input = readUnvalidatedRecording(toByteArray(track));
  } catch (error) {
    throw createDamagedRecordingError(`track is not an encoded recording: ${String(error)}`);
  }
  return parseRecording(input, 'file');
}
