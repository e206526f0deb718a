import { z } from 'zod';
import { latLonSchema } from '@/logic/geo/latLon';
import { timeRangeSchema } from '@/logic/recording/timeRange';

/** `isRotated` is true when the period is turned by 180° in the pitch frame, so that the attack is to the right. */
export const periodSchema = timeRangeSchema.extend({ isRotated: z.boolean() });

/** An `isRotated` of null is detected from the positions. */
export const editedPeriodSchema = periodSchema.extend({ isRotated: z.boolean().nullable() });

export const sprintSchema = timeRangeSchema.extend({ distanceM: z.number(), peakSpeedMps: z.number() });

/** A time-weighted density grid: row-major, one byte per cell, base64-encoded. */
export const thumbnailSchema = z.object({
  columnCount: z.int(),
  rowCount: z.int(),
  cells: z.string(),
  /** Null when the grid covers unmarked turf. */
  pitchSize: z.object({ lengthM: z.number(), widthM: z.number() }).nullable(),
});

/** Everything computed from a track that a list needs. No value depends on the player's profile. */
export const sessionStatsSchema = z.object({
  analysisVersion: z.int(),
  /** Identifies the trim, periods and pitches that produced these values; see `getAnalysisInputKey`. */
  inputKey: z.string(),
  durationSec: z.number(),
  distanceM: z.number(),
  peakSpeedMps: z.number(),
  sprintCount: z.int(),
  sprints: z.array(sprintSchema),
  isSprintCountReliable: z.boolean(),
  /** The median position; null without GPS. */
  centroid: latLonSchema.nullable(),
  /** False for a track much larger than a pitch, and without GPS. */
  isPitchSized: z.boolean(),
  avgHr: z.int().nullable(),
  maxHr: z.int().nullable(),
  /** `seconds[index]` is the time spent at `minBpm + index`; null without heart rate. */
  heartRateHistogram: z.object({ minBpm: z.int(), seconds: z.array(z.number()) }).nullable(),
  /** The recording's own calories, scaled to the trim. */
  deviceCalories: z.int().nullable(),
  pitchId: z.string().nullable(),
  zoneDistanceM: z.object({ def: z.number(), mid: z.number(), att: z.number() }).nullable(),
  periods: z.array(periodSchema.extend({ distanceM: z.number(), durationSec: z.number() })),
  thumbnail: thumbnailSchema.nullable(),
});

export type Period = z.infer<typeof periodSchema>;
export type EditedPeriod = z.infer<typeof editedPeriodSchema>;
export type Sprint = z.infer<typeof sprintSchema>;
export type Thumbnail = z.infer<typeof thumbnailSchema>;
export type SessionStats = z.infer<typeof sessionStatsSchema>;
