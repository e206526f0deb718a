import { z } from 'zod';
import { MAX_RECORDING_DURATION_MS } from './recording';
import type { Recording, RecordingSource } from './recording';
import { RecordingError } from './RecordingError';
import { isNumberInRange, normalizeHeartRates, normalizeLocations } from './samples';
import type { TimeRange } from './timeRange';
import { clipRanges, getDurationMs, mergeRanges } from './timeRanges';

export const MAX_PAUSE_COUNT = 2000;

const MAX_CALORIES = 20_000;
const TIME_ZONE_PATTERN = /^[\w+\-/:]{1,64}$/;
const DAMAGED_MESSAGE = "This recording is damaged, so we couldn't read it.";

// z.array would copy and visit every sample, which is slow without a JIT.
const sampleArraySchema = z.custom<unknown[]>(Array.isArray, 'expected an array').nullish();

const headerSchema = z.object({
  version: z.literal(1),
  id: z.guid(),
  startedAt: z.iso.datetime({ offset: true }),
  endedAt: z.iso.datetime({ offset: true }),
  timeZone: z.string().regex(TIME_ZONE_PATTERN).catch('UTC'),
  calories: z.number().min(1).max(MAX_CALORIES).optional().catch(undefined),
  pauses: sampleArraySchema,
  locations: sampleArraySchema,
  heartRates: sampleArraySchema,
});

export function createDamagedRecordingError(message: string): RecordingError {
  return new RecordingError(message, DAMAGED_MESSAGE);
}

function parseHeader(input: unknown): z.infer<typeof headerSchema> {
  const result = headerSchema.safeParse(input);
  if (result.success) return result.data;
  const version = (input as { version?: unknown } | null | undefined)?.version;
  if (isNumberInRange(version, 2, Infinity)) {
    throw new RecordingError(
      `recording.version must be 1, received ${version}`,
      'This recording needs a newer version of Turfprint. Update the app and try again.',
    );
  }
  const [issue] = result.error.issues;
  throw createDamagedRecordingError(`${['recording', ...issue.path].join('.')}: ${issue.message}`);
}

/** Returns sorted, disjoint pauses inside the recording; past the count limit, the longest ones. */
function normalizePauses(inputs: readonly unknown[], durationMs: number): TimeRange[] {
  const pauses = inputs.flatMap((input) => {
    const { startT, endT } = (input ?? {}) as Record<string, unknown>;
    const isValid = typeof startT === 'number' && typeof endT === 'number';
    return isValid ? [{ startT: Math.round(startT), endT: Math.round(endT) }] : [];
  });
  return mergeRanges(clipRanges(pauses, { startT: 0, endT: durationMs }))
    .sort((a, b) => getDurationMs(b) - getDurationMs(a))
    .slice(0, MAX_PAUSE_COUNT)
    .sort((a, b) => a.startT - b.startT);
}

/** Validates and normalises a recording. Invalid samples are dropped; an invalid header throws `RecordingError`. */
export function parseRecording(input: unknown, source: RecordingSource): Recording {
  const header = parseHeader(input);
  const startMs = Date.parse(header.startedAt);
  const recordedMs = Date.parse(header.endedAt) - startMs;
  if (!(startMs >= 0 && recordedMs >= 0)) {
    throw new RecordingError(
      `recording times must satisfy 1970 <= startedAt <= endedAt, received ${header.startedAt} and ${header.endedAt}`,
      "This recording's start and end times don't make sense.",
    );
  }
  if (recordedMs > MAX_RECORDING_DURATION_MS && source !== 'watch') {
    throw new RecordingError(
      `recording duration must be at most 6 hours, received ${recordedMs} ms`,
      'This recording is longer than the 6 hour limit.',
    );
  }
  const durationMs = Math.min(recordedMs, MAX_RECORDING_DURATION_MS);
  const retainedFraction = recordedMs > durationMs ? durationMs / recordedMs : 1;
  const calories = Math.round((header.calories ?? 0) * retainedFraction);
  return {
    version: 1,
    id: header.id.toLowerCase(),
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(startMs + durationMs).toISOString(),
    timeZone: header.timeZone,
    ...(calories > 0 && { calories }),
    pauses: normalizePauses(header.pauses ?? [], durationMs),
    locations: normalizeLocations(header.locations ?? [], durationMs),
    heartRates: normalizeHeartRates(header.heartRates ?? [], durationMs),
  };
}

/** Unlike an import, a file from the watch has no size limit. */
export function parseWatchJson(text: string): Recording {
  let input: unknown;
  try {
    input = JSON.parse(text);
  } catch (error) {
    throw createDamagedRecordingError(`recording is not valid JSON: ${String(error)}`);
  }
  return parseRecording(input, 'watch');
}
