import type { LatLon } from '@/logic/geo/latLon';
import type { Recording } from '@/logic/recording/recording';
import { createGameDocuments } from '@dev/seed/createGameDocuments';
import { storeGameDocuments, storePitch } from '@dev/seed/storeDocuments';

export interface StoredGameOptions {
  title?: string;
  /** Also stores a pitch with these corners. */
  corners?: LatLon[];
  /** Replaces the encoded track. */
  track?: string;
}

/** Writes a game to the account as if another phone had uploaded it, and returns its route. */
export async function storeGame(
  uid: string,
  recording: Recording,
  { title, corners, track }: StoredGameOptions = {},
) {
  const pitches = corners ? [await storePitch(uid, `pitch-${recording.id}`, corners, [recording.id])] : [];
  const { session, points } = createGameDocuments(recording, { title, pitches });
  await storeGameDocuments(uid, recording.id, {
    session,
    points: { ...points, track: track ?? points.track },
  });
  return `/game/${recording.id}`;
}
