import { z } from 'zod';

export const HEALTH_SCAN_RECORD_NAME = 'healthScan';

const workoutEntrySchema = z.object({
  firstSeenT: z.number(),
  /** 'pending': a scan imports it once its route is readable. 'manual': only the player imports it. */
  state: z.enum(['pending', 'manual', 'handled']),
  /** Set once the player has opened the workout list from the banner that announced it. */
  isReviewed: z.literal(true).optional(),
});

/** What this phone's scans have seen. Times are in epoch milliseconds. */
export const healthScanRecordSchema = z.object({
  version: z.literal(1),
  lastScanT: z.number(),
  entriesByWorkoutId: z.record(z.string(), workoutEntrySchema),
});

export type WorkoutEntry = z.infer<typeof workoutEntrySchema>;
