import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type {
  Account,
  PitchState,
  ProfileState,
  SessionState,
  SyncStatusState,
  VenueState,
} from '@/store/accountState';
import { type FeatureStoreFactory, getFeatureStore } from '@/store/getFeatureStore';

type Selector<State, Selection> = (state: State) => Selection;

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount requires a SignedInBoundary ancestor.');
  return account;
}

export function useProfileStore<Selection>(selector: Selector<ProfileState, Selection>): Selection {
  return useStore(useAccount().profileStore, selector);
}

export function useSessionStore<Selection>(selector: Selector<SessionState, Selection>): Selection {
  return useStore(useAccount().sessionStore, selector);
}

export function usePitchStore<Selection>(selector: Selector<PitchState, Selection>): Selection {
  return useStore(useAccount().pitchStore, selector);
}

export function useVenueStore<Selection>(selector: Selector<VenueState, Selection>): Selection {
  return useStore(useAccount().venueStore, selector);
}

export function useSyncStatusStore<Selection>(selector: Selector<SyncStatusState, Selection>): Selection {
  return useStore(useAccount().syncStatusStore, selector);
}

export function useFeatureStore<State, Selection>(
  createFeatureStore: FeatureStoreFactory<State>,
  selector: Selector<State, Selection>,
): Selection {
  return useStore(getFeatureStore(useAccount(), createFeatureStore), selector);
}

export function useUnits() {
  return useProfileStore((state) => state.profile.units);
}

export function useIsOnline(): boolean {
  return useSyncStatusStore((state) => state.isOnline);
}

/** Returns true while a screen should wait for the account's games: not offline, and not after a failed attempt. */
export function useIsFirstPullRunning(): boolean {
  return useSyncStatusStore(
    (state) => state.isOnline && !state.hasCompletedFirstPull && !state.hasFirstPullFailed,
  );
}
