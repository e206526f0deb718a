import { z } from 'zod';

export const MAX_VENUE_NAME_LENGTH = 60;

/** Games within this distance of a venue share it. */
export const VENUE_RADIUS_M = 300;

/** `users/{uid}/venues/{id}`, beside a server-timestamp `updatedAt`. */
export const venueSchema = z.object({
  id: z.string(),
  /** The player's name for the venue, and the only field that the player writes. */
  name: z.string().min(1).max(MAX_VENUE_NAME_LENGTH).nullable(),
  /** The name from the bundled venue and locality lists. */
  defaultName: z.string(),
  centroidLat: z.number(),
  centroidLon: z.number(),
  sessionCount: z.int(),
});

export type Venue = z.infer<typeof venueSchema>;
