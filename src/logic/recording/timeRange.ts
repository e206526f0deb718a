import { z } from 'zod';

/** A half-open interval in milliseconds since the recording's `startedAt`. */
export const timeRangeSchema = z.object({ startT: z.number().min(0), endT: z.number().min(0) });

export type TimeRange = z.infer<typeof timeRangeSchema>;
