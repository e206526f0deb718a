import { z } from 'zod';
import { latLonSchema } from '@/logic/geo/latLon';

export const MAX_MAPPED_SESSION_COUNT = 50;

export const pitchSchema = z.object({
  id: z.string(),
  corners: z.array(latLonSchema).length(4),
  lengthM: z.number(),
  widthM: z.number(),
  venueId: z.string().nullable(),
  /** The sessions from which the player saved this pitch. It applies to them wherever their track lies. */
  mappedSessionIds: z.array(z.string()).max(MAX_MAPPED_SESSION_COUNT),
});

export type Pitch = z.infer<typeof pitchSchema>;
