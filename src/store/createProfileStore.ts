import { createStore, type StoreApi } from 'zustand/vanilla';
import { profileSettingsSchema } from '@/logic/profile/profile';
import { type AccountDatabase, PROFILE_ID } from '@/storage/AccountDatabase';
import type { ProfileState } from './accountState';
import { setChangedState } from './setChangedState';

const settingsChangesSchema = profileSettingsSchema.partial();

export function createProfileStore({ profile, storage }: AccountDatabase): StoreApi<ProfileState> {
  const selectState = () => ({ profile: profile.requireRecord(PROFILE_ID).value });
  const store = createStore<ProfileState>(() => ({
    ...selectState(),
    updateSettings: (changes) =>
      storage.runExclusive(() => profile.queueEdit(PROFILE_ID, settingsChangesSchema.parse(changes))),
  }));
  profile.subscribe(() => setChangedState(store, selectState()));
  return store;
}
