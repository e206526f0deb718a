import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Pitch } from '@/logic/pitch/pitch';
import type { AccountDatabase } from '@/storage/AccountDatabase';
import type { PitchState } from './accountState';
import { setChangedState } from './setChangedState';

export function createPitchStore(database: AccountDatabase): StoreApi<PitchState> {
  const writePitch = (id: string, pitch: Pitch | null) =>
    database.storage.runExclusive(() => database.pitches.queueEdit(id, { pitch }, { id, pitch }));

  const store = createStore<PitchState>(() => ({
    pitches: database.getPitches(),
    savePitch: (pitch) => writePitch(pitch.id, pitch),
    removePitch: (pitchId) => writePitch(pitchId, null),
  }));
  database.pitches.subscribe(() => setChangedState(store, { pitches: database.getPitches() }));
  return store;
}
