import { z } from 'zod';
import { latLonSchema } from '@/logic/geo/latLon';

export const MIN_RANKED_DURATION_SEC = 5 * 60;

export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

/** The session document's `ranked` field, which the server computes from the points and the trim. */
export const rankedValuesSchema = z.object({
  /** The month of the start, in the owner's time zone. */
  month: monthSchema,
  /** Epoch milliseconds of the trimmed start and end. */
  startMs: z.number(),
  endMs: z.number(),
  durationSec: z.number(),
  distanceM: z.number(),
  peakSpeedMps: z.number(),
  sprintCount: z.int(),
  centroid: latLonSchema.nullable(),
  isPitchSized: z.boolean(),
});

/** `users/{uid}/monthlyStats/{month}`. Each `...AttainedAtMs` is the end of the game that attained the value. */
export const monthlyStatSchema = z.object({
  month: monthSchema,
  distanceM: z.number(),
  distanceAttainedAtMs: z.number().nullable(),
  peakSpeedMps: z.number(),
  peakSpeedAttainedAtMs: z.number().nullable(),
  sessions: z.int(),
  sessionsAttainedAtMs: z.number().nullable(),
});

export type RankedValues = z.infer<typeof rankedValuesSchema>;
export type MonthlyStat = z.infer<typeof monthlyStatSchema>;
