import { createStore, type StoreApi } from 'zustand/vanilla';
import { normalizeTitle } from '@/logic/session/normalizeTitle';
import type { VenuesById } from '@/logic/session/sessionName';
import type { AccountDatabase } from '@/storage/AccountDatabase';
import type { VenueState } from './accountState';
import { setChangedState } from './setChangedState';

export function createVenueStore({ venues, sessions, storage }: AccountDatabase): StoreApi<VenueState> {
  /** A pull cannot see that the server deleted a venue with its last session, so unused venues are left out. */
  function selectVenuesById(): VenuesById {
    const usedIds = new Set(sessions.getValues().map((session) => session.venueId));
    const usedVenues = venues.getValues().filter((venue) => usedIds.has(venue.id));
    return Object.fromEntries(usedVenues.map((venue) => [venue.id, venue]));
  }

  const store = createStore<VenueState>(() => ({
    venuesById: selectVenuesById(),
    renameVenue: (venueId, name) =>
      storage.runExclusive(() => venues.queueEdit(venueId, { name: normalizeTitle(name ?? '') })),
  }));
  const publishState = () => setChangedState(store, { venuesById: selectVenuesById() });
  venues.subscribe(publishState);
  sessions.subscribe(publishState);
  return store;
}
