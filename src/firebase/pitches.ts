import { serverTimestamp } from 'firebase/firestore';
import { z } from 'zod';
import { pitchSchema } from '@/logic/pitch/pitch';
import type { AccountClient } from './AccountClient';
import type { PitchRemote } from './accountRemote';
import { createChangeFeed } from './createChangeFeed';

const pitchFieldsSchema = pitchSchema.omit({ id: true });

const pitchDocumentSchema = z.union([
  z.object({ id: z.string(), isRemoved: z.literal(true) }).transform(({ id }) => ({ id, pitch: null })),
  pitchSchema.transform((pitch) => ({ id: pitch.id, pitch })),
]);

export function createPitchRemote(client: AccountClient): PitchRemote {
  return {
    ...createChangeFeed(client, 'pitches', pitchDocumentSchema),

    writePitch: (id, pitch) =>
      client.commitBatch((batch) => {
        // A removed pitch keeps its document, because a pull cannot see a deleted one.
        const fields = pitch === null ? { isRemoved: true } : pitchFieldsSchema.parse(pitch);
        batch.set(client.getReference('pitches', id), { ...fields, updatedAt: serverTimestamp() });
      }),
  };
}
